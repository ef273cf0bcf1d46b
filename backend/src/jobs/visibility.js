// The one policy that decides what a user sees of a job, over REST, SignalR and photo downloads.
import { isInPool, isTerminal, isUnderway, Role } from '@kerbline/domain';
import { PUBLIC_JOB_FIELDS } from './jobResponses.js';

export const Relation = Object.freeze({
  POSTER: 'poster',
  ASSIGNED_DRIVER: 'assigned driver',
  FORMER_DRIVER: 'former driver',
  POOL_DRIVER: 'pool driver',
});

const PROGRESS_FIELDS = [
  'assignmentId',
  'previousStatus',
  'problemReasonCode',
  'mismatchEventType',
  'waitingSince',
  'termsChangedAt',
];

function pickFields(job, fields) {
  const view = {};
  for (const field of fields) {
    view[field] = job[field];
  }
  return view;
}

/** Returns the Relation of `user` to `job`, or null if the job is hidden. `assignment` is the user's latest one. */
export function getRelation({ job, user, assignment, now }) {
  if (job.posterId === user.id) {
    return Relation.POSTER;
  }
  if (job.driverId === user.id) {
    return Relation.ASSIGNED_DRIVER;
  }
  if (assignment) {
    return Relation.FORMER_DRIVER;
  }
  return user.role === Role.DRIVER && isInPool(job, now, user.id) ? Relation.POOL_DRIVER : null;
}

function isParticipant(relation) {
  return relation === Relation.POSTER || relation === Relation.ASSIGNED_DRIVER;
}

function getConvertedFields(job) {
  return {
    isDistanceApproximate: Boolean(job.isDistanceApproximate),
    poster: { displayName: job.posterName, companyName: job.posterCompanyName },
  };
}

export function toPoolView(job) {
  return Object.assign(pickFields(job, PUBLIC_JOB_FIELDS), getConvertedFields(job));
}

/** Turns a row of fetchPoolPage into its view. That row has public columns only, so it needs no copy. */
export function convertPoolRow(row) {
  return Object.assign(row, getConvertedFields(row));
}

function toParticipantView(job, isPoster) {
  const view = { ...toPoolView(job), ...pickFields(job, PROGRESS_FIELDS) };
  if (isPoster || !isTerminal(job)) {
    view.passengerName = job.passengerName;
    view.passengerPhone = job.passengerPhone;
    view.poster.phone = job.posterPhone;
  }
  if (job.driverId) {
    const phone = isPoster && isTerminal(job) ? undefined : job.driverPhone;
    view.driver = {
      displayName: job.driverName,
      plate: job.finalPlate ?? job.plate,
      vehicleModel: job.finalVehicleModel ?? job.vehicleModel,
      phone,
    };
  }
  if (isPoster) {
    view.offeredDriverName = job.offeredDriverName;
  }
  return view;
}

/** `job` is a row of selectJobsWithParties. */
export function toJobView(job, relation) {
  if (isParticipant(relation)) {
    return toParticipantView(job, relation === Relation.POSTER);
  }
  return { ...toPoolView(job), driverId: null, takenAt: null, arrivalConfirmedAt: null };
}

/** `record` is an event or an evidence row of the job. */
export function canSeeRecord({ relation, assignment }, record) {
  return relation === Relation.POSTER || (assignment !== null && record.assignmentId === assignment.id);
}

export function canSeeDriverLocation({ job, relation }) {
  return isParticipant(relation) && isUnderway(job);
}

import {
  Actor,
  checkEventLocation,
  getDelayErrors,
  getMinutesBetween,
  isActorPermitted,
  isEvidenceRequired,
  JobEventType,
  ReasonCode,
} from '@kerbline/domain';
import { runTransaction } from '../database/transaction.js';
import { countEvidence } from '../evidence/evidenceRepository.js';
import { assertNoFieldErrors, ConflictError, ForbiddenError, IdConflictError } from '../http/errors.js';
import { getJobDetail } from '../jobs/getJobDetail.js';
import {
  acceptsLateRecords,
  assertDriverMayReport,
  getAssignmentAccess,
  getJobAccessForUpdate,
} from '../jobs/jobAccess.js';
import { publishDriverActivity } from '../jobs/publishJobChange.js';
import { findEvent, insertEvent, listEvents } from '../jobs/timelineRepository.js';
import { assertTransitionAllowed } from '../jobs/transitionJob.js';
import { Relation } from '../jobs/visibility.js';
import { applyEvent } from './applyEvent.js';

const EVENT_TYPES_WITH_REASON_CODE = [JobEventType.PROBLEM, JobEventType.RELEASED_MANUAL, JobEventType.CANCELLED];

// No transition guard bounds late events.
const MAX_LATE_EVENTS_PER_ASSIGNMENT = 50;

function getWaitedMinutes(job, { at, reasonCode }) {
  if (reasonCode !== ReasonCode.PASSENGER_NO_SHOW || !job.waitingSince) {
    return null;
  }
  return Math.max(0, Math.floor(getMinutesBetween(job.waitingSince, at)));
}

function buildEvent({ job, relation }, user, fields) {
  return {
    ...fields,
    ...checkEventLocation(job, fields),
    actor: relation === Relation.POSTER ? Actor.POSTER : Actor.DRIVER,
    actorId: user.id,
    reasonCode: EVENT_TYPES_WITH_REASON_CODE.includes(fields.type) ? fields.reasonCode : null,
    pickupAt: fields.type === JobEventType.DELAYED ? fields.pickupAt : null,
    waitedMinutes: relation === Relation.ASSIGNED_DRIVER ? getWaitedMinutes(job, fields) : null,
  };
}

async function isAlreadyRecorded(database, job, event) {
  const storedEvent = await findEvent(database, event.id);
  if (storedEvent && (storedEvent.jobId !== job.id || storedEvent.actorId !== event.actorId)) {
    throw new IdConflictError('Event', event.id);
  }
  return Boolean(storedEvent);
}

async function assertEvidenceUploaded(database, assignment, { id, type }) {
  if (isEvidenceRequired(type) && (await countEvidence(database, { assignmentId: assignment.id, eventId: id })) === 0) {
    throw new ConflictError('evidence_required', `Event "${type}" requires an uploaded photo with eventId "${id}"`);
  }
}

function isLateEvent({ assignment }, { actor, type }) {
  return actor === Actor.DRIVER && type !== JobEventType.RELEASED_MANUAL && acceptsLateRecords(assignment);
}

async function storeLateEvent({ database, now }, { job, assignment }, event) {
  const events = await listEvents(database, job.id);
  const lateEvents = events.filter(({ isLate, assignmentId }) => isLate && assignmentId === assignment.id);
  if (lateEvents.length >= MAX_LATE_EVENTS_PER_ASSIGNMENT) {
    throw new ConflictError(
      'invalid_transition',
      `An ended assignment accepts at most ${MAX_LATE_EVENTS_PER_ASSIGNMENT} events`,
    );
  }
  await insertEvent(database, { ...event, jobId: job.id, assignmentId: assignment.id, receivedAt: now, isLate: true });
}

async function applyGuardedEvent(transaction, { job, assignment }, event) {
  const { database, now } = transaction;
  assertTransitionAllowed(job, event, now);
  if (event.type === JobEventType.DELAYED) {
    assertNoFieldErrors(getDelayErrors(job, event.pickupAt, now));
  }
  await assertEvidenceUploaded(database, assignment, event);
  await applyEvent(transaction, job, event);
}

/** Returns true if the event was stored as late. */
async function storeEvent(transaction, user, jobId, { assignmentId, ...fields }) {
  const access = getAssignmentAccess(await getJobAccessForUpdate(transaction, user, jobId), assignmentId);
  const event = buildEvent(access, user, fields);
  if (await isAlreadyRecorded(transaction.database, access.job, event)) {
    return false;
  }
  if (!isActorPermitted(event)) {
    throw new ForbiddenError(`Actor "${event.actor}" may not record event "${event.type}"`);
  }
  if (event.actor === Actor.DRIVER) {
    assertDriverMayReport(access, event.type);
  }
  if (isLateEvent(access, event)) {
    await storeLateEvent(transaction, access, event);
    return true;
  }
  await applyGuardedEvent(transaction, access, event);
  return false;
}

/** Records a driver's or a poster's event and returns the job. A repeated `fields.id` changes nothing. */
export async function recordEvent(context, user, jobId, fields) {
  const isLate = await runTransaction(context, (transaction) => storeEvent(transaction, user, jobId, fields));
  if (isLate) {
    await publishDriverActivity(context, jobId, user.id);
  }
  return getJobDetail(context, user, jobId);
}

import { getTransitionChanges, getTransitionError } from '@kerbline/domain';
import { ConflictError } from '../http/errors.js';
import { getDerivedColumns, updateJob } from './jobRepository.js';
import { publishJobChange } from './publishJobChange.js';
import { insertEvent } from './timelineRepository.js';

const UNSENT_DRIVER_ALERTS = { remindedThresholdMinutes: null, isAtRiskAlertSent: false };

/** Reminders and alerts are sent once per assignment and pickup time. */
function getDependentChanges(changes) {
  if (changes.driverId === null) {
    return { ...UNSENT_DRIVER_ALERTS, assignmentId: null };
  }
  return changes.pickupAt ? { ...UNSENT_DRIVER_ALERTS, isStillOpenAlertSent: false } : {};
}

/** Stores `changes` as the next version of the locked `job`, publishes that version and returns it. */
export async function saveJobVersion(transaction, job, changes) {
  const columns = {
    ...changes,
    ...getDependentChanges(changes),
    ...getDerivedColumns({ ...job, ...changes }),
    version: job.version + 1,
    updatedAt: transaction.now,
  };
  await updateJob(transaction.database, job.id, columns);
  const updatedJob = { ...job, ...columns };
  await publishJobChange(transaction, updatedJob, job);
  return updatedJob;
}

export function assertTransitionAllowed(job, event, now) {
  const errorCode = getTransitionError(job, event, now);
  if (errorCode) {
    const state = `in status "${job.status}" at ${now.toISOString()}, with pickupAt ${job.pickupAt.toISOString()}`;
    throw new ConflictError(errorCode, `Event "${event.type}" is not allowed ${state}`);
  }
}

/** Applies an allowed `event` to the locked `job`, with any `extraChanges`, and returns the updated job. */
export async function transitionJob(transaction, job, event, extraChanges = {}) {
  const { database, now } = transaction;
  const changes = { ...getTransitionChanges(job, event, now), ...extraChanges };
  const updatedJob = await saveJobVersion(transaction, job, changes);
  const assignmentId = updatedJob.assignmentId ?? job.assignmentId;
  await insertEvent(database, { ...event, jobId: job.id, assignmentId, receivedAt: now });
  return updatedJob;
}

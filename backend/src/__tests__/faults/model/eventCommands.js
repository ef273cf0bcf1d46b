import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addMinutes, isEvidenceRequired, ReasonCode } from '@kerbline/domain';
import * as fc from 'fast-check';
import { sendEvent, uploadPhoto } from '../../support/jobRequests.js';
import { getExpectedFeeOutcome, getNextStatus, hasTransition, isAssigned, isEventAllowed } from '../referenceRules.js';
import { defineCommand, findById, isSuccess } from './defineCommand.js';

const STAGE_TYPES = ['arriving', 'en_route', 'at_pickup', 'picked_up', 'dropped_off'];
const DRIVER_EVENT_TYPES = [...STAGE_TYPES, 'problem', 'resumed', 'released_manual'];
const CLIENT_EVENT_TYPES = [...DRIVER_EVENT_TYPES, 'delayed', 'cancelled'];

const reasonCodeArbitrary = fc.constantFrom(...Object.values(ReasonCode));

/** Like the app's queue, sends the event also after its photo was rejected. */
async function sendDriverEvent(system, job, { driverId, assignmentId }, fields) {
  const driver = findById(system.users, driverId);
  const id = randomUUID();
  if (isEvidenceRequired(fields.type)) {
    await uploadPhoto(system, driver, job, { eventId: id, assignmentId });
  }
  return sendEvent(system, driver, job, { ...fields, id, assignmentId });
}

function sendActorEvent(system, job, { actor, type, reasonCode }) {
  if (actor === 'driver') {
    return sendDriverEvent(system, job, job, { type, reasonCode });
  }
  return sendEvent(system, findById(system.users, job.posterId), job, {
    type,
    pickupAt: getDelayedPickup(system, job),
  });
}

function getDelayedPickup({ clock }, job) {
  return addMinutes(Math.max(job.pickupAt, clock.now()), 45);
}

function verifyEvent({ before, after, result }, job, event) {
  const isAllowed = isEventAllowed(job, event, before.now);
  assert.equal(isSuccess(result), isAllowed, `"${event.type}" in status "${job.status}" responded ${result.status}`);
  if (!isAllowed) {
    assert.deepEqual(after.jobs, before.jobs);
    return false;
  }
  assert.equal(findById(after.jobs, job.id).status, getNextStatus(job, event));
  if (isAssigned(job) && ['released_manual', 'cancelled'].includes(event.type)) {
    const { feeOutcome } = findById(after.assignments, job.assignmentId);
    assert.equal(feeOutcome, getExpectedFeeOutcome(job, event.actor, before.now));
  }
  return true;
}

/** Sends the event to a job in one of the statuses that it can follow. */
export function defineEventCommand(actor, type) {
  return defineCommand(`${actor} ${type}`, {
    parameters: { reasonCode: reasonCodeArbitrary },
    listTargets: ({ jobs }) => jobs.filter((job) => hasTransition(job, { actor, type })),
    execute: (system, { target: job, reasonCode }) => sendActorEvent(system, job, { actor, type, reasonCode }),
    verify: (step, { target: job }) => verifyEvent(step, job, { actor, type }),
  });
}

export const arbitraryEventCommand = defineCommand('any event in any status', {
  parameters: { actor: fc.constantFrom('driver', 'poster'), type: fc.constantFrom(...CLIENT_EVENT_TYPES) },
  listTargets: ({ jobs }) => jobs.filter(isAssigned),
  execute: (system, { target: job, ...event }) => sendActorEvent(system, job, event),
  verify: (step, { target: job, ...event }) => verifyEvent(step, job, event),
});

export const repeatEventCommand = defineCommand('repeat an event id', {
  parameters: { changedType: fc.option(fc.constantFrom(...CLIENT_EVENT_TYPES), { freq: 2 }) },
  listTargets: ({ jobs, jobEvents }) =>
    jobEvents
      .filter(({ type }) => CLIENT_EVENT_TYPES.includes(type))
      .map((event) => ({ event, job: findById(jobs, event.jobId) })),
  execute(system, { target: { event, job }, changedType }) {
    const fields = { id: event.id, type: changedType ?? event.type, pickupAt: getDelayedPickup(system, job) };
    return sendEvent(system, findById(system.users, event.actorId), job, fields);
  },
  verify({ before, after, result }) {
    assert.equal(result.status, 200, `A repeated event id responded ${result.status} ${result.body.code}`);
    assert.deepEqual([after.jobs, after.jobEvents], [before.jobs, before.jobEvents]);
    return true;
  },
});

/** Sends an event that a phone queued before its assignment ended. It succeeds if it is stored as late. */
function defineQueuedEventCommand(name, { isRetaken }) {
  return defineCommand(name, {
    parameters: { type: fc.constantFrom(...DRIVER_EVENT_TYPES) },
    listTargets: ({ jobs, assignments }) =>
      assignments
        .filter(({ endedAt }) => endedAt !== null)
        .map((assignment) => ({ assignment, job: findById(jobs, assignment.jobId) }))
        .filter(({ assignment, job }) => (isAssigned(job) && job.driverId === assignment.driverId) === isRetaken),
    execute: (system, { target: { assignment, job }, type }) =>
      sendDriverEvent(system, job, { driverId: assignment.driverId, assignmentId: assignment.id }, { type }),
    verify({ before, after, result }, { target: { assignment }, type }) {
      const isAfterCancellation = assignment.endEventType === 'cancelled';
      const isRecordable = type !== 'released_manual' && (type !== 'arriving' || isAfterCancellation);
      assert.equal(result.status, assignment.endedBy === 'poster' && isRecordable ? 200 : 409);
      assert.deepEqual(after.jobs, before.jobs);
      return isSuccess(result);
    },
  });
}

export const lateEventCommand = defineQueuedEventCommand('queued event of an ended assignment', { isRetaken: false });
export const staleEventCommand = defineQueuedEventCommand('queued event after a retake', { isRetaken: true });

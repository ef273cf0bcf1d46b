import assert from 'node:assert/strict';
import { addMinutes, subtractMinutes } from '@kerbline/domain';
import * as fc from 'fast-check';
import { editJob, postJob } from '../../support/jobRequests.js';
import { hasTransition, isAssigned, isEventAllowed } from '../referenceRules.js';
import { defineCommand, findById, isSuccess } from './defineCommand.js';

const AUTOMATIC_RELEASE = { actor: 'monitor', type: 'released_auto' };

export const postCommand = defineCommand('post', {
  parameters: {
    // Jobs are read in the order of their ids, so a random id would change the targets of later commands.
    id: fc.uuid({ version: 4 }),
    posterIndex: fc.nat(2),
    leadMinutes: fc.constantFrom(119, 120, 150, 180, 240, 300, 420, 1500),
    fee: fc.constantFrom(0, 900, 1500, 2500),
    paymentMethod: fc.constantFrom('card', 'cash'),
  },
  execute(system, { posterIndex, leadMinutes, id, fee, paymentMethod }) {
    const pickupAt = addMinutes(system.clock.now(), leadMinutes);
    return postJob(system, system.posters[posterIndex], { id, pickupAt, fee, paymentMethod });
  },
  verify({ result }, { leadMinutes }) {
    assert.equal(result.status, leadMinutes >= 120 ? 201 : 400);
    return isSuccess(result);
  },
});

function buildChanges(job, field) {
  const values = { pickupAt: addMinutes(job.pickupAt, 25), earnings: job.earnings + 100, fee: job.fee + 100 };
  return { [field]: values[field] };
}

export const editCommand = defineCommand('edit', {
  parameters: { field: fc.constantFrom('pickupAt', 'earnings', 'fee') },
  listTargets: ({ jobs, now }) => jobs.filter(({ pickupAt }) => pickupAt > now),
  execute: (system, { target: job, field }) =>
    editJob(system, findById(system.users, job.posterId), job, buildChanges(job, field)),
  verify({ after, result }, { target: job, field }) {
    const isLocked = field === 'fee' && job.status === 'taken';
    const isAllowed = hasTransition(job, { actor: 'poster', type: 'edited' }) && !isLocked;
    assert.equal(isSuccess(result), isAllowed);
    assert.partialDeepStrictEqual(findById(after.jobs, job.id), isAllowed ? buildChanges(job, field) : job);
    return isAllowed;
  },
});

/** Two runs at once stand for two instances. */
function runMonitorTwice(system, instant) {
  return Promise.all([system.runMonitorAt(instant), system.runMonitorAt(instant)]);
}

function verifyReleases({ before, after }) {
  for (const job of before.jobs.filter(isAssigned)) {
    const isDue = isEventAllowed(job, AUTOMATIC_RELEASE, after.now);
    const { endEventType, feeOutcome } = findById(after.assignments, job.assignmentId);
    assert.deepEqual([endEventType, feeOutcome], isDue ? ['released_auto', 'forfeited'] : [null, null]);
  }
  return true;
}

export const stepClockCommand = defineCommand('step the clock', {
  parameters: { minutes: fc.constantFrom(1, 5, 30) },
  execute: (system, { minutes }) => runMonitorTwice(system, addMinutes(system.clock.now(), minutes)),
  verify: verifyReleases,
});

function listNextDeadlines({ jobs, now }) {
  const deadlines = jobs
    .filter(isAssigned)
    .flatMap(({ pickupAt }) => [90, 70, 60, 30, 0].map((minutes) => subtractMinutes(pickupAt, minutes)));
  return deadlines
    .filter((deadline) => deadline > now)
    .sort((a, b) => a - b)
    .slice(0, 3);
}

export const reachDeadlineCommand = defineCommand('reach a deadline', {
  listTargets: listNextDeadlines,
  execute: (system, { target: deadline }) => runMonitorTwice(system, deadline),
  verify: verifyReleases,
});

import assert from 'node:assert/strict';
import { addMinutes, subtractMinutes } from '@kerbline/domain';
import { sendEvent } from '../../support/jobRequests.js';
import { getExpectedFeeOutcome, hasTransition } from '../referenceRules.js';
import { defineCommand, findById, isSuccess } from './defineCommand.js';

/** Succeeds if the driver's confirmation wins. */
export const raceMonitorCommand = defineCommand('race arriving and the monitor', {
  listTargets: ({ jobs, now }) =>
    jobs.filter(({ status, pickupAt }) => status === 'taken' && pickupAt <= addMinutes(now, 120)),
  async execute(system, { target: job }) {
    const [, response] = await Promise.all([
      system.runMonitorAt(new Date(Math.max(subtractMinutes(job.pickupAt, 60), system.clock.now()))),
      sendEvent(system, findById(system.users, job.driverId), job, { type: 'arriving' }),
    ]);
    return response;
  },
  verify({ after, result }, { target: job }) {
    assert.deepEqual(
      [findById(after.jobs, job.id).status, findById(after.assignments, job.assignmentId).endEventType],
      isSuccess(result) ? ['arriving', null] : ['open', 'released_auto'],
    );
    return isSuccess(result);
  },
});

/** Succeeds if the driver's release comes first. */
export const raceReleaseCommand = defineCommand('race a release and a cancellation', {
  listTargets: ({ jobs }) => jobs.filter((job) => hasTransition(job, { actor: 'driver', type: 'released_manual' })),
  async execute(system, { target: job }) {
    const [releaseResponse] = await Promise.all([
      sendEvent(system, findById(system.users, job.driverId), job, { type: 'released_manual' }),
      sendEvent(system, findById(system.users, job.posterId), job, { type: 'cancelled' }),
    ]);
    return releaseResponse;
  },
  verify({ before, after, result }, { target: job }) {
    const endedBy = isSuccess(result) ? 'driver' : 'poster';
    const feeOutcome = getExpectedFeeOutcome(job, endedBy, before.now);
    assert.equal(findById(after.jobs, job.id).status, 'cancelled');
    assert.partialDeepStrictEqual(findById(after.assignments, job.assignmentId), { endedBy, feeOutcome });
    return isSuccess(result);
  },
});

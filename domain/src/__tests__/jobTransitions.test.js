import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JobStatus } from '../enums.js';
import { canTransition, getNextStageType, getTransitionChanges, getTransitionError } from '../jobTransitions.js';
import { buildJob, getTimeBeforePickup } from './builders.js';

const ARRIVING = { type: 'arriving', actor: 'driver' };
const REPLACEMENT = { type: 'released_manual', actor: 'poster' };
const AUTOMATIC_RELEASE = { type: 'released_auto', actor: 'monitor' };

const ALLOWED_STATUSES = [
  ['edited', 'poster', ['open', 'taken']],
  ['taken', 'driver', ['open']],
  ['arriving', 'driver', ['taken']],
  ['en_route', 'driver', ['arriving']],
  ['at_pickup', 'driver', ['en_route']],
  ['picked_up', 'driver', ['en_route']],
  ['dropped_off', 'driver', ['picked_up']],
  ['problem', 'driver', ['taken', 'arriving', 'en_route', 'picked_up']],
  ['resumed', 'driver', ['problem']],
  ['delayed', 'poster', ['arriving', 'en_route']],
  ['released_auto', 'monitor', ['taken', 'problem']],
  ['released_manual', 'driver', ['taken', 'arriving', 'en_route']],
  ['released_manual', 'poster', ['arriving', 'problem']],
  ['cancelled', 'poster', ['open', 'taken', 'arriving', 'en_route', 'problem']],
  ['cancelled', 'driver', []],
  ['picked_up', 'poster', []],
];

for (const [type, actor, expectedStatuses] of ALLOWED_STATUSES) {
  test(`allows ${type} by the ${actor} only in [${expectedStatuses}]`, () => {
    const statuses = Object.values(JobStatus).filter((status) =>
      canTransition(buildJob({ status }), { type, actor }, getTimeBeforePickup(20)),
    );

    assert.deepEqual(statuses, expectedStatuses);
  });
}

test('opens the confirmation exactly 24 hours before pickup', () => {
  const errorCodes = [1441, 1440].map((minutes) =>
    getTransitionError(buildJob({ status: 'taken' }), ARRIVING, getTimeBeforePickup(minutes)),
  );

  assert.deepEqual(errorCodes, ['confirm_too_early', null]);
});

test('lets the monitor release exactly 60 minutes before pickup', () => {
  const results = [61, 60].map((minutes) =>
    canTransition(buildJob({ status: 'taken' }), AUTOMATIC_RELEASE, getTimeBeforePickup(minutes)),
  );

  assert.deepEqual(results, [false, true]);
});

test('keeps the monitor from releasing a confirmed job with a problem', () => {
  const job = buildJob({ status: 'problem', arrivalConfirmedAt: getTimeBeforePickup(180) });

  assert.equal(canTransition(job, AUTOMATIC_RELEASE, getTimeBeforePickup(30)), false);
});

test('lets the poster replace a confirmed driver only from 30 minutes before pickup until pickup', () => {
  const results = [31, 30, 1, 0].map((minutes) =>
    canTransition(buildJob({ status: 'arriving' }), REPLACEMENT, getTimeBeforePickup(minutes)),
  );

  assert.deepEqual(results, [false, true, true, false]);
});

test('keeps the poster from replacing a driver who has the passenger on board', () => {
  const job = buildJob({ status: 'problem', previousStatus: 'picked_up' });

  assert.equal(canTransition(job, REPLACEMENT, getTimeBeforePickup(5)), false);
});

test('accepts at_pickup only once', () => {
  const job = buildJob({ status: 'en_route', waitingSince: getTimeBeforePickup(10) });

  assert.equal(canTransition(job, { type: 'at_pickup', actor: 'driver' }, getTimeBeforePickup(5)), false);
});

test('resumes to the status that the problem interrupted', () => {
  const job = buildJob({ status: 'en_route' });
  const problemJob = { ...job, ...getTransitionChanges(job, { type: 'problem', actor: 'driver' }) };

  const changes = getTransitionChanges(problemJob, { type: 'resumed', actor: 'driver' });

  assert.equal(changes.status, 'en_route');
});

test('clears the driver and counts a release', () => {
  const job = buildJob({ status: 'taken', driverId: 'driver', releaseCount: 1 });

  const { status, driverId, releaseCount } = getTransitionChanges(job, AUTOMATIC_RELEASE, getTimeBeforePickup(60));

  assert.deepEqual({ status, driverId, releaseCount }, { status: 'open', driverId: null, releaseCount: 2 });
});

test('offers the stages in order', () => {
  const stageTypes = ['taken', 'arriving', 'en_route', 'picked_up', 'completed'].map((status) =>
    getNextStageType({ status }),
  );

  assert.deepEqual(stageTypes, ['arriving', 'en_route', 'picked_up', 'dropped_off', null]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDelayErrors, getEditErrors, getJobChanges, getPostingErrors } from '../jobEditing.js';
import { buildJob, getTimeBeforePickup, PICKUP_AT } from './builders.js';

const POSTING_CASES = [
  ['a pickup in exactly 2 hours', {}, 120, {}],
  ['a pickup in under 2 hours', {}, 119, { pickupAt: 'pickup_too_soon' }],
  ['a pickup in over 366 days', {}, 366 * 1440 + 1, { pickupAt: 'pickup_too_far' }],
  ['a fee of 0', { fee: 0 }, 180, {}],
  ['a fee equal to the earnings', { fee: 6500 }, 180, { fee: 'fee_not_below_earnings' }],
  ['a fee under the minimum charge', { fee: 49 }, 180, { fee: 'fee_below_minimum' }],
];

for (const [description, fields, minutesUntilPickup, expectedErrors] of POSTING_CASES) {
  test(`posting ${description} gives ${JSON.stringify(expectedErrors)}`, () => {
    assert.deepEqual(getPostingErrors(buildJob(fields), getTimeBeforePickup(minutesUntilPickup)), expectedErrors);
  });
}

const EDIT_CASES = [
  ['lowering the earnings of an open job', 'open', { earnings: 6000 }, {}],
  ['lowering the earnings of a taken job', 'taken', { earnings: 6000 }, { earnings: 'earnings_reduced' }],
  ['changing the fee of a taken job', 'taken', { fee: 1000 }, { fee: 'locked_while_taken' }],
  ["exceeding the driver's seats", 'taken', { passengers: 8 }, { passengers: 'exceeds_driver_seats' }],
  ['postponing a pickup to under 2 hours from now', 'taken', { pickupAt: getTimeBeforePickup(-10) }, {}],
  [
    'advancing a pickup to under 2 hours from now',
    'taken',
    { pickupAt: getTimeBeforePickup(10) },
    { pickupAt: 'pickup_too_soon' },
  ],
];

for (const [description, status, changes, expectedErrors] of EDIT_CASES) {
  test(`${description} gives ${JSON.stringify(expectedErrors)}`, () => {
    const errors = getEditErrors({ job: buildJob({ status }), changes, seatCount: 7, now: getTimeBeforePickup(90) });

    assert.deepEqual(errors, expectedErrors);
  });
}

test('does not count unchanged fields as changes', () => {
  const changes = getJobChanges(buildJob(), { pickupAt: new Date(PICKUP_AT), fee: 1500, notes: null, passengers: 4 });

  assert.deepEqual(changes, { passengers: 4 });
});

test('rejects a delay to the same time', () => {
  assert.deepEqual(getDelayErrors(buildJob(), PICKUP_AT, getTimeBeforePickup(30)), { pickupAt: 'pickup_not_later' });
});

test('rejects a delay to a time that has passed', () => {
  assert.deepEqual(getDelayErrors(buildJob(), getTimeBeforePickup(-10), getTimeBeforePickup(-20)), {
    pickupAt: 'pickup_in_past',
  });
});

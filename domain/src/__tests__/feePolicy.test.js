import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFeeOutcome } from '../feePolicy.js';
import { buildJob, getTimeBeforePickup } from './builders.js';

const CASES = [
  ['the monitor releases', 'monitor', { status: 'taken' }, 60, 'forfeited'],
  ['the driver releases 24 hours before pickup', 'driver', { status: 'taken' }, 1440, 'refunded'],
  ['the driver releases under 24 hours before pickup', 'driver', { status: 'taken' }, 1439, 'forfeited'],
  [
    'the driver releases after the terms changed',
    'driver',
    { status: 'arriving', termsChangedAt: getTimeBeforePickup(40) },
    30,
    'refunded',
  ],
  ['the poster cancels before pickup', 'poster', { status: 'arriving' }, 1, 'refunded'],
  ['the poster cancels and the driver had not left by pickup time', 'poster', { status: 'arriving' }, 0, 'forfeited'],
  [
    'the poster cancels after a vehicle problem',
    'poster',
    { status: 'problem', previousStatus: 'en_route', problemReasonCode: 'vehicle_problem' },
    20,
    'forfeited',
  ],
  [
    'the poster cancels after a no-show',
    'poster',
    { status: 'problem', previousStatus: 'en_route', problemReasonCode: 'passenger_no_show' },
    -45,
    'refunded',
  ],
];

for (const [description, actor, jobFields, minutesUntilPickup, expectedOutcome] of CASES) {
  test(`the fee is ${expectedOutcome} when ${description}`, () => {
    assert.equal(getFeeOutcome(buildJob(jobFields), actor, getTimeBeforePickup(minutesUntilPickup)), expectedOutcome);
  });
}

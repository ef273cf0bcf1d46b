import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDueReminderThreshold } from '../confirmation.js';
import { buildJob, getTimeBeforePickup } from './builders.js';

for (const [minutesUntilPickup, expectedThreshold] of [
  [91, null],
  [90, 90],
  [71, 90],
  [70, 70],
  [61, 70],
  [60, null],
]) {
  test(`the due reminder ${minutesUntilPickup} minutes before pickup is ${expectedThreshold}`, () => {
    assert.equal(
      getDueReminderThreshold(buildJob({ status: 'taken' }), getTimeBeforePickup(minutesUntilPickup)),
      expectedThreshold,
    );
  });
}

test('no reminder is due for a confirmed job', () => {
  const job = buildJob({ status: 'arriving', arrivalConfirmedAt: getTimeBeforePickup(120) });

  assert.equal(getDueReminderThreshold(job, getTimeBeforePickup(90)), null);
});

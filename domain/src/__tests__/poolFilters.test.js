import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesPoolFilters } from '../poolFilters.js';
import { buildJob, getPointNorthOfPickup } from './builders.js';

const job = buildJob();

test('filters the pool by the distance to the pickup', () => {
  const results = [9_900, 10_100].map((meters) =>
    matchesPoolFilters(job, { ...getPointNorthOfPickup(meters), maxDistanceKm: 10 }),
  );

  assert.deepEqual(results, [true, false]);
});

test("filters the pool by the date in the job's zone", () => {
  const lateJob = buildJob({ pickupAt: '2027-01-12T21:30:00Z', tz: 'Europe/Istanbul' });

  assert.deepEqual(
    ['2027-01-12', '2027-01-13'].map((date) => matchesPoolFilters(lateJob, { date })),
    [false, true],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkEventLocation, estimateRoute } from '../geo.js';
import { matchesPoolFilters } from '../poolFilters.js';
import { buildJob } from './builders.js';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const job = buildJob();

function getPointNorthOfPickup(meters) {
  return { lat: job.pickupLat + meters / METERS_PER_LATITUDE_DEGREE, lng: job.pickupLng };
}

test('estimates a route as 1.3 times the straight line at 50 km/h', () => {
  const route = estimateRoute(getPointNorthOfPickup(0), getPointNorthOfPickup(50_000));

  assert.deepEqual(route, { distanceKm: 65, durationMinutes: 78, routePolyline: null, isDistanceApproximate: true });
});

test('accepts a pickup 500 m from the pickup point', () => {
  assert.equal(
    checkEventLocation(job, { type: 'picked_up', ...getPointNorthOfPickup(500) }).hasLocationMismatch,
    false,
  );
});

test('flags a pickup 501 m from the pickup point with its distance', () => {
  assert.deepEqual(checkEventLocation(job, { type: 'picked_up', ...getPointNorthOfPickup(501) }), {
    hasLocationMismatch: true,
    distanceMeters: 501,
  });
});

test('flags a drop-off without coordinates', () => {
  assert.deepEqual(checkEventLocation(job, { type: 'dropped_off' }), {
    hasLocationMismatch: true,
    distanceMeters: null,
  });
});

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

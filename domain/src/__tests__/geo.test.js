import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkEventLocation, estimateRoute } from '../geo.js';
import { buildJob, getPointNorthOfPickup } from './builders.js';

const job = buildJob();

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

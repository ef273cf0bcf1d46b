import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTakeError } from '../takeEligibility.js';
import { buildDriver, buildJob, getTimeBeforePickup } from './builders.js';

function buildOtherJob(minutesEarlier, overrides) {
  return buildJob({ id: 'other', status: 'taken', pickupAt: getTimeBeforePickup(minutesEarlier), ...overrides });
}

const CASES = [
  ['an eligible driver', {}, null],
  ['a job that has a driver', { job: { status: 'taken', version: 2 } }, 'job_already_taken'],
  ['a cancelled job', { job: { status: 'cancelled', version: 2 } }, 'job_unavailable'],
  ['a job offered to another driver', { job: { offeredDriverId: 'other' } }, 'job_unavailable'],
  ['a job offered to this driver', { job: { offeredDriverId: 'driver' } }, null],
  ['a job that changed', { job: { version: 2 } }, 'job_changed'],
  ["the driver's own posting", { job: { posterId: 'driver' } }, 'driver_is_poster'],
  ['a pickup in 60 minutes', { minutesUntilPickup: 60 }, null],
  ['a pickup in 59 minutes', { minutesUntilPickup: 59 }, 'pickup_too_soon'],
  ['an urgent job in its last minute', { job: { releasedAt: getTimeBeforePickup(120) }, minutesUntilPickup: 1 }, null],
  [
    'an urgent job at its pickup time',
    { job: { releasedAt: getTimeBeforePickup(60) }, minutesUntilPickup: 0 },
    'job_unavailable',
  ],
  [
    'a job released over 2 hours before pickup',
    { job: { releasedAt: getTimeBeforePickup(121) }, minutesUntilPickup: 30 },
    'pickup_too_soon',
  ],
  ['a driver without a vehicle', { driver: { vehicle: null } }, 'vehicle_required'],
  ['another vehicle class', { job: { vehicleClass: 'sedan' } }, 'vehicle_class_mismatch'],
  ['more passengers than seats', { job: { passengers: 8 } }, 'insufficient_seats'],
  ['another pickup 90 minutes earlier', { driverJobs: [buildOtherJob(90)] }, 'schedule_overlap'],
  ['another pickup 90 minutes later', { driverJobs: [buildOtherJob(-90)] }, 'schedule_overlap'],
  ['another pickup 91 minutes earlier', { driverJobs: [buildOtherJob(91)] }, null],
  [
    'an earlier drive that has not ended',
    { driverJobs: [buildOtherJob(120, { durationMinutes: 150 })] },
    'schedule_overlap',
  ],
  [
    'a drive that would outlast the next pickup',
    { job: { durationMinutes: 150 }, driverJobs: [buildOtherJob(-120)] },
    'schedule_overlap',
  ],
  ['a cancelled job at the same time', { driverJobs: [buildOtherJob(0, { status: 'cancelled' })] }, null],
  [
    'a driver who requested deletion',
    { driver: { deletionRequestedAt: getTimeBeforePickup(999) } },
    'deletion_requested',
  ],
];

for (const [description, { job, driver, driverJobs = [], minutesUntilPickup = 180 }, expectedCode] of CASES) {
  test(`returns ${expectedCode} for ${description}`, () => {
    const errorCode = getTakeError({
      job: buildJob(job),
      driver: buildDriver(driver),
      driverJobs,
      now: getTimeBeforePickup(minutesUntilPickup),
      expectedVersion: 1,
    });

    assert.equal(errorCode, expectedCode);
  });
}

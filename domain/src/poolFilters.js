import { getDistanceKm, getPickupPoint } from './geo.js';
import { toEpochMs } from './time.js';
import { getLocalDate } from './zonedTime.js';

// Intl is slow on Hermes, and a list regroups all of its jobs on each change.
const pickupDatesByJob = new WeakMap();

/** Returns the local date of the pickup in the job's zone. `job` must not be mutated afterwards. */
export function getPickupDate(job) {
  if (!pickupDatesByJob.has(job)) {
    pickupDatesByJob.set(job, getLocalDate(job.pickupAt, job.tz));
  }
  return pickupDatesByJob.get(job);
}

/** Returns true if `job` passes the filters of `GET /pool`. `date` is a local date in the job's zone. */
export function matchesPoolFilters(job, { date, lat, lng, maxDistanceKm }) {
  if (date && getPickupDate(job) !== date) {
    return false;
  }
  return !maxDistanceKm || getDistanceKm({ lat, lng }, getPickupPoint(job)) <= maxDistanceKm;
}

/** Sorts jobs as the pool does: by pickup time, then by id. */
export function comparePoolOrder(job, otherJob) {
  const differenceMs = toEpochMs(job.pickupAt) - toEpochMs(otherJob.pickupAt);
  if (differenceMs !== 0 || job.id === otherJob.id) {
    return differenceMs;
  }
  return job.id < otherJob.id ? -1 : 1;
}

import { JobStatus } from './enums.js';
import { isActive, isInPool, isUrgent } from './jobStatus.js';
import { getMinutesBetween, getMinutesUntilPickup } from './time.js';

export const TAKE_CUTOFF_MINUTES = 60;
const MIN_PICKUP_GAP_MINUTES = 90;

function doJobsOverlap(job, otherJob) {
  const gapMinutes = getMinutesBetween(job.pickupAt, otherJob.pickupAt);
  const earlierJob = gapMinutes >= 0 ? job : otherJob;
  return Math.abs(gapMinutes) <= MIN_PICKUP_GAP_MINUTES || Math.abs(gapMinutes) < earlierJob.durationMinutes;
}

/** Returns the first unfinished job in `driverJobs` that conflicts with `job`, or undefined. */
export function findOverlappingJob(job, driverJobs) {
  return driverJobs.find((otherJob) => otherJob.id !== job.id && isActive(otherJob) && doJobsOverlap(job, otherJob));
}

/** Returns the code of the rule by which `vehicle` does not suit `job`, or null. */
export function getVehicleError(job, vehicle) {
  if (!vehicle) {
    return 'vehicle_required';
  }
  if (vehicle.vehicleClass !== job.vehicleClass) {
    return 'vehicle_class_mismatch';
  }
  return vehicle.seats < job.passengers ? 'insufficient_seats' : null;
}

/**
 * Returns the code of the first rule that forbids `driver` (a user with `vehicle`) to take `job`, or null.
 * `expectedVersion` is the job version that the driver saw.
 */
export function getTakeError({ job, driver, driverJobs, now, expectedVersion = job.version }) {
  if (driver.deletionRequestedAt) {
    return 'deletion_requested';
  }
  if (isActive(job) || job.status === JobStatus.COMPLETED) {
    return 'job_already_taken';
  }
  if (!isInPool(job, now, driver.id)) {
    return 'job_unavailable';
  }
  if (job.version !== expectedVersion) {
    return 'job_changed';
  }
  if (job.posterId === driver.id) {
    return 'driver_is_poster';
  }
  if (getMinutesUntilPickup(job, now) < TAKE_CUTOFF_MINUTES && !isUrgent(job)) {
    return 'pickup_too_soon';
  }
  return getVehicleError(job, driver.vehicle) ?? (findOverlappingJob(job, driverJobs) ? 'schedule_overlap' : null);
}

import { Actor, FeeOutcome, JobStatus, ReasonCode } from './enums.js';
import { isUnderway } from './jobStatus.js';
import { getMinutesUntilPickup, MINUTES_PER_DAY, subtractMinutes } from './time.js';

const FREE_RELEASE_MINUTES = MINUTES_PER_DAY;

/** Returns the last instant at which the driver's release of an unchanged `job` is refunded. */
export function getFreeReleaseDeadline(job) {
  return subtractMinutes(job.pickupAt, FREE_RELEASE_MINUTES);
}

function isDriverAtFault(job, now) {
  const hasVehicleProblem = job.status === JobStatus.PROBLEM && job.problemReasonCode === ReasonCode.VEHICLE_PROBLEM;
  const hasMissedPickup = !isUnderway(job) && getMinutesUntilPickup(job, now) <= 0;
  return hasVehicleProblem || hasMissedPickup;
}

function isRefundDue(job, actor, now) {
  if (actor === Actor.DRIVER) {
    return Boolean(job.termsChangedAt) || getMinutesUntilPickup(job, now) >= FREE_RELEASE_MINUTES;
  }
  return actor === Actor.POSTER && !isDriverAtFault(job, now);
}

/** Returns what happens to the fee if `actor` releases or cancels the assigned `job` at the instant `now`. */
export function getFeeOutcome(job, actor, now) {
  return isRefundDue(job, actor, now) ? FeeOutcome.REFUNDED : FeeOutcome.FORFEITED;
}

import { AttentionReason, JobStatus, PostedTab } from './enums.js';
import { getMinutesUntilPickup } from './time.js';

const URGENT_RELEASE_MINUTES = 120;
export const AT_RISK_MINUTES = 30;
export const STILL_OPEN_ALERT_MINUTES = 90;
export const OFFER_DURATION_MINUTES = 30;

export const STATUSES_BY_POSTED_TAB = Object.freeze({
  [PostedTab.OPEN]: [JobStatus.OPEN],
  [PostedTab.ASSIGNED]: [JobStatus.TAKEN, JobStatus.ARRIVING],
  [PostedTab.IN_PROGRESS]: [JobStatus.EN_ROUTE, JobStatus.PICKED_UP, JobStatus.PROBLEM],
  [PostedTab.DONE]: [JobStatus.COMPLETED],
  [PostedTab.CANCELLED]: [JobStatus.CANCELLED],
});

/** The statuses of an unfinished job that has a driver. */
export const ACTIVE_STATUSES = [
  ...STATUSES_BY_POSTED_TAB[PostedTab.ASSIGNED],
  ...STATUSES_BY_POSTED_TAB[PostedTab.IN_PROGRESS],
];

const TERMINAL_STATUSES = [JobStatus.COMPLETED, JobStatus.CANCELLED];

export function isActive(job) {
  return ACTIVE_STATUSES.includes(job.status);
}

export function isTerminal(job) {
  return TERMINAL_STATUSES.includes(job.status);
}

/** Returns the status of `job`, or during a problem the status that the problem interrupted. */
export function getStageStatus(job) {
  return job.status === JobStatus.PROBLEM ? job.previousStatus : job.status;
}

/** Returns true from `en_route` until the job ends. The driver's location is shared in this interval only. */
export function isUnderway(job) {
  return [JobStatus.EN_ROUTE, JobStatus.PICKED_UP].includes(getStageStatus(job));
}

export function isOverdue(job, now) {
  return job.status === JobStatus.OPEN && getMinutesUntilPickup(job, now) <= 0;
}

/** Returns true if the pool of the driver `driverId` lists `job`. Without `driverId`, if every driver's pool does. */
export function isInPool(job, now, driverId = null) {
  const isOfferedToOtherDriver = Boolean(job.offeredDriverId) && job.offeredDriverId !== driverId;
  return job.status === JobStatus.OPEN && !isOverdue(job, now) && !isOfferedToOtherDriver;
}

/** Returns true if `job` was released so close to its pickup that it stays takeable in its last hour. */
export function isUrgent(job) {
  if (job.status !== JobStatus.OPEN || !job.releasedAt) {
    return false;
  }
  return getMinutesUntilPickup(job, job.releasedAt) <= URGENT_RELEASE_MINUTES;
}

export function isAtRisk(job, now) {
  return job.status === JobStatus.ARRIVING && getMinutesUntilPickup(job, now) <= AT_RISK_MINUTES;
}

/** Returns why the poster should look at the unfinished `job`, or null. */
export function getAttentionReason(job, now) {
  if (job.status === JobStatus.PROBLEM) {
    return AttentionReason.PROBLEM;
  }
  if (isAtRisk(job, now)) {
    return AttentionReason.AT_RISK;
  }
  if (isOverdue(job, now)) {
    return AttentionReason.OVERDUE;
  }
  return isActive(job) && job.mismatchEventType ? AttentionReason.LOCATION_MISMATCH : null;
}

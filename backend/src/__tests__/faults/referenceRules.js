// The rules of docs/business-rules.md, written without the domain's rules so that an error in either one shows.
import { getMinutesBetween } from '@kerbline/domain';

const ASSIGNED_STATUSES = ['taken', 'arriving', 'en_route', 'picked_up', 'problem'];

/** Keyed by actor and event type. Without `to`, the status stays. */
const TRANSITIONS = {
  'poster posted': { from: [null], to: 'open' },
  'poster edited': { from: ['open', 'taken'] },
  'poster delayed': { from: ['arriving', 'en_route'] },
  'poster released_manual': { from: ['arriving', 'problem'], to: 'open' },
  'poster cancelled': { from: ['open', 'taken', 'arriving', 'en_route', 'problem'], to: 'cancelled' },
  'driver taken': { from: ['open'], to: 'taken' },
  'driver arriving': { from: ['taken'], to: 'arriving' },
  'driver en_route': { from: ['arriving'], to: 'en_route' },
  'driver at_pickup': { from: ['en_route'] },
  'driver picked_up': { from: ['en_route'], to: 'picked_up' },
  'driver dropped_off': { from: ['picked_up'], to: 'completed' },
  'driver problem': { from: ['taken', 'arriving', 'en_route', 'picked_up'], to: 'problem' },
  'driver resumed': { from: ['problem'] },
  'driver released_manual': { from: ['taken', 'arriving', 'en_route'], to: 'open' },
  'monitor released_auto': { from: ['taken', 'problem'], to: 'open' },
};

export function isAssigned(job) {
  return ASSIGNED_STATUSES.includes(job.status);
}

export function hasTransition(job, { actor, type }) {
  return TRANSITIONS[`${actor} ${type}`]?.from.includes(job.status) ?? false;
}

export function getNextStatus(job, { actor, type }) {
  return type === 'resumed' ? job.previousStatus : (TRANSITIONS[`${actor} ${type}`].to ?? job.status);
}

export function isEventAllowed(job, event, now) {
  const minutesLeft = getMinutesBetween(now, job.pickupAt);
  if (!hasTransition(job, event)) {
    return false;
  }
  switch (`${event.actor} ${event.type}`) {
    case 'driver arriving':
      return minutesLeft <= 24 * 60;
    case 'driver at_pickup':
      return job.waitingSince === null;
    case 'poster released_manual':
      return minutesLeft > 0 && (job.status === 'arriving' ? minutesLeft <= 30 : job.previousStatus !== 'picked_up');
    case 'monitor released_auto':
      return minutesLeft <= 60 && job.arrivalConfirmedAt === null;
    default:
      return true;
  }
}

/** Every driver in these tests has a suitable vehicle, and every drive is shorter than 90 minutes. */
export function isTakeAllowed(job, driverId, { jobs, now }) {
  const minutesLeft = getMinutesBetween(now, job.pickupAt);
  const isUrgent = job.releasedAt !== null && getMinutesBetween(job.releasedAt, job.pickupAt) <= 120;
  const isInTime = isUrgent ? minutesLeft > 0 : minutesLeft >= 60;
  const driverJobs = jobs.filter((otherJob) => otherJob.driverId === driverId && isAssigned(otherJob));
  return job.status === 'open' && job.posterId !== driverId && isInTime && !hasOverlap(job, driverJobs);
}

export function hasOverlap(job, otherJobs) {
  return otherJobs.some(
    ({ id, pickupAt }) => id !== job.id && Math.abs(getMinutesBetween(pickupAt, job.pickupAt)) <= 90,
  );
}

/** Returns the fee's outcome when `actor` releases or cancels the assigned `job`. */
export function getExpectedFeeOutcome(job, actor, now) {
  const minutesLeft = getMinutesBetween(now, job.pickupAt);
  if (actor === 'driver') {
    return minutesLeft >= 24 * 60 || job.termsChangedAt ? 'refunded' : 'forfeited';
  }
  const hasDeparted = ['en_route', 'picked_up'].includes(job.previousStatus ?? job.status);
  return job.problemReasonCode === 'vehicle_problem' || (!hasDeparted && minutesLeft <= 0) ? 'forfeited' : 'refunded';
}

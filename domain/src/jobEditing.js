// Rules that need the clock or the stored job, which the schemas lack. Each returns a map from field to error code.
import { JobStatus } from './enums.js';
import { MINIMUM_FEE_BY_CURRENCY } from './money.js';
import { getMinutesBetween, MINUTES_PER_DAY, toEpochMs } from './time.js';

export const MIN_LEAD_MINUTES = 120;
export const MAX_LEAD_DAYS = 366;

export const FIELDS_LOCKED_WHILE_TAKEN = ['fee', 'currency', 'paymentMethod', 'vehicleClass'];
const ADDRESS_FIELDS = ['pickupAddress', 'pickupLat', 'pickupLng', 'dropoffAddress', 'dropoffLat', 'dropoffLng'];

function getPickupAtErrors(pickupAt, now, { isPostponed = false } = {}) {
  const leadMinutes = getMinutesBetween(now, pickupAt);
  if (leadMinutes > MAX_LEAD_DAYS * MINUTES_PER_DAY) {
    return { pickupAt: 'pickup_too_far' };
  }
  if (isPostponed) {
    return leadMinutes > 0 ? {} : { pickupAt: 'pickup_in_past' };
  }
  return leadMinutes >= MIN_LEAD_MINUTES ? {} : { pickupAt: 'pickup_too_soon' };
}

function getFeeErrors({ fee, earnings, currency }) {
  if (fee >= earnings) {
    return { fee: 'fee_not_below_earnings' };
  }
  return fee > 0 && fee < MINIMUM_FEE_BY_CURRENCY[currency] ? { fee: 'fee_below_minimum' } : {};
}

function getTakenJobErrors(job, changes, seatCount) {
  const lockedFields = FIELDS_LOCKED_WHILE_TAKEN.filter((field) => field in changes);
  return {
    ...Object.fromEntries(lockedFields.map((field) => [field, 'locked_while_taken'])),
    ...(changes.earnings < job.earnings && { earnings: 'earnings_reduced' }),
    ...(changes.passengers > seatCount && { passengers: 'exceeds_driver_seats' }),
  };
}

/** Returns the entries of `fields` whose values differ from those of `job`. */
export function getJobChanges(job, fields) {
  const isChanged = ([field, value]) =>
    field === 'pickupAt' ? toEpochMs(value) !== toEpochMs(job.pickupAt) : value !== (job[field] ?? null);
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .filter(isChanged),
  );
}

/** Returns true if `changes` move the time or an address, after which the driver may release with a refund. */
export function hasTermsChange(changes) {
  return ['pickupAt', ...ADDRESS_FIELDS].some((field) => field in changes);
}

export function getPostingErrors(jobFields, now) {
  return { ...getPickupAtErrors(jobFields.pickupAt, now), ...getFeeErrors(jobFields) };
}

/** `changes` comes from getJobChanges. `seatCount` is that of the assigned driver's vehicle. */
export function getEditErrors({ job, changes, seatCount, now }) {
  const isPostponed = toEpochMs(changes.pickupAt) > toEpochMs(job.pickupAt);
  return {
    ...(changes.pickupAt && getPickupAtErrors(changes.pickupAt, now, { isPostponed })),
    ...getFeeErrors({ ...job, ...changes }),
    ...(job.status === JobStatus.TAKEN && getTakenJobErrors(job, changes, seatCount)),
  };
}

export function getDelayErrors(job, pickupAt, now) {
  if (toEpochMs(pickupAt) <= toEpochMs(job.pickupAt)) {
    return { pickupAt: 'pickup_not_later' };
  }
  return getPickupAtErrors(pickupAt, now, { isPostponed: true });
}

// A form holds a pickup time as `{ date, time, instantIndex }` on the pickup's wall clock.
// `instantIndex` selects one of the two instants of a time that DST repeats.
import { findZonedInstants, getLocalDate, getLocalTime, toEpochMs } from '@kerbline/domain';

export const EMPTY_PICKUP_TIME = { date: null, time: null, instantIndex: null };

export function listPickupInstants({ date, time }, timeZone) {
  return date && time ? findZonedInstants(date, time, timeZone) : [];
}

export function toPickupTimeInput(instant, timeZone) {
  const wallClock = { date: getLocalDate(instant, timeZone), time: getLocalTime(instant, timeZone) };
  const instants = listPickupInstants(wallClock, timeZone);
  const instantIndex = instants.findLastIndex((candidate) => toEpochMs(candidate) <= toEpochMs(instant));
  return { ...wallClock, instantIndex: instants.length > 1 ? instantIndex : null };
}

/** Returns `{ pickupAt }` as an ISO 8601 string, or `{ errorCode }`. */
export function parsePickupTimeInput(input, timeZone) {
  if (!input.date) {
    return { errorCode: input.time ? 'date_required' : 'date_and_time_required' };
  }
  if (!input.time) {
    return { errorCode: 'time_required' };
  }
  const instants = listPickupInstants(input, timeZone);
  if (instants.length === 0) {
    return { errorCode: 'time_skipped' };
  }
  const instant = instants.length === 1 ? instants[0] : instants[input.instantIndex];
  return instant ? { pickupAt: instant.toISOString() } : { errorCode: 'time_repeated' };
}

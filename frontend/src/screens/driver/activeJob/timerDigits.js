import { MINUTES_PER_HOUR } from '@kerbline/domain';

const SECONDS_PER_MINUTE = 60;

export function splitDuration(durationMinutes) {
  const totalSeconds = Math.max(0, Math.round(durationMinutes * SECONDS_PER_MINUTE));
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** "04:12", or "1:04:12" from one hour on. */
export function formatStopwatch(durationMinutes) {
  const { hours, minutes, seconds } = splitDuration(durationMinutes);
  return [hours, padTwoDigits(minutes), padTwoDigits(seconds)].filter(Boolean).join(':');
}

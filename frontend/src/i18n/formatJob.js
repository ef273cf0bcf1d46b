import { getConfirmationDeadline } from '@kerbline/domain';
import { formatAmount, formatDayAndTime, formatDeadline, formatDistance } from './format';
import { i18n } from './index';

/** "Today, 14:30". */
export function formatPickupTime(job, now) {
  return formatDayAndTime(job.pickupAt, job.tz, now);
}

/** "13:30" or "Thu 14 Jan, 13:30". */
export function formatConfirmationDeadline(job, now) {
  return formatDeadline(getConfirmationDeadline(job), job.tz, now);
}

/** "Malta Airport to St Julian's". */
export function formatRoute({ pickupArea, dropoffArea }) {
  return i18n.t('job.route', { pickupArea, dropoffArea });
}

/** "11.2 km", or "10.5 km approx." without a road route. */
export function formatRouteDistance({ distanceKm, isDistanceApproximate }) {
  const distance = formatDistance(distanceKm);
  return isDistanceApproximate ? i18n.t('job.approximate', { distance }) : distance;
}

/** "€65.00 earnings − €15.00 fee". */
export function formatNetCalculation({ earnings, fee, currency }) {
  return i18n.t('job.calculation', { earnings: formatAmount(earnings, currency), fee: formatAmount(fee, currency) });
}

export function formatPosterName({ poster }) {
  return poster.companyName ?? poster.displayName ?? i18n.t('job.deletedUser');
}

/** Splits "Marina Court Hotel, Vjal Portomaso, St Julian's" at its first comma into `{ title, subtitle }`. */
export function splitAddress(address) {
  const [title, ...remainingParts] = address.split(',');
  return { title: title.trim(), subtitle: remainingParts.join(',').trim() };
}

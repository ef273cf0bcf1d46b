import { Actor, NotificationKind, ReasonCode } from '@kerbline/domain';
import { formatAmount, formatDeadline, joinDetails } from './format';
import { formatConfirmationDeadline, formatRoute } from './formatJob';
import { i18n } from './index';

const TOPICS_BY_FIELD = {
  pickupAddress: 'pickup',
  pickupArea: 'pickup',
  pickupLat: 'pickup',
  pickupLng: 'pickup',
  dropoffAddress: 'dropoff',
  dropoffArea: 'dropoff',
  dropoffLat: 'dropoff',
  dropoffLng: 'dropoff',
};

function translate(key, values) {
  return i18n.t(`notification.${key}`, values);
}

function describeFeeOutcome({ audience, feeOutcome, fee, currency }) {
  return (
    audience === Actor.DRIVER &&
    feeOutcome &&
    fee > 0 &&
    translate(`fee.${feeOutcome}`, { fee: formatAmount(fee, currency) })
  );
}

function describeChangedFields({ changedFields = [] }) {
  const topics = [...new Set(changedFields.map((field) => TOPICS_BY_FIELD[field] ?? field))];
  const names = topics.map((topic) => translate(`fields.${topic}`, { defaultValue: '' })).filter(Boolean);
  return names.length > 0 && translate('changedFields', { fields: names.join(', ') });
}

/** Each returns the `title` and the sentences, `lines`, that follow the job's time and route. */
const DESCRIBERS_BY_KIND = {
  [NotificationKind.NEW_JOB]: ({ cause, isUrgent }) => ({ title: translate(`newJob.${isUrgent ? 'urgent' : cause}`) }),
  [NotificationKind.ASSIGNED]: (details) => ({
    title: translate(`assigned.${details.audience}`),
    lines: [describeFeeOutcome({ ...details, feeOutcome: 'paid' })],
  }),
  [NotificationKind.CHANGED]: (details) => ({
    title: translate(`changed.${details.cause}`),
    lines: [describeChangedFields(details), details.hasOverlap && translate('overlap')],
  }),
  [NotificationKind.CONFIRM_REMINDER]: (details, now) => ({
    title: i18n.t('job.confirmBy', { deadline: formatConfirmationDeadline(details, now) }),
    lines: [translate('reminder')],
  }),
  [NotificationKind.RELEASED]: (details) => ({
    title: translate(`released.${details.audience}.${details.cause}`),
    lines: [describeFeeOutcome(details)],
  }),
  [NotificationKind.CANCELLED]: (details) => ({ title: translate('cancelled'), lines: [describeFeeOutcome(details)] }),
  [NotificationKind.PROBLEM]: ({ reasonCode = ReasonCode.OTHER }) => ({
    title: translate('problem'),
    lines: [reasonCode !== ReasonCode.OTHER && i18n.t(`job.reasons.${reasonCode}`)],
  }),
  [NotificationKind.AT_RISK]: ({ audience, cause }) => ({ title: translate(`atRisk.${audience}.${cause}`) }),
};

/** Returns the `{ title, message }` of a notification as read at the instant `now`. */
export function formatNotification({ kind, details }, now) {
  const { title, lines = [] } = DESCRIBERS_BY_KIND[kind](details, now);
  const jobLine = joinDetails(formatDeadline(details.pickupAt, details.tz, now), formatRoute(details));
  return { title, message: [jobLine, ...lines].filter(Boolean).join('\n') };
}

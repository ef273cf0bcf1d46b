import {
  getLocalDate,
  getLocalTime,
  getNextStageType,
  getStageStatus,
  isActive,
  JobEventType,
  ReasonCode,
  STAGE_EVENT_TYPES,
} from '@kerbline/domain';
import { i18n } from '../../i18n';
import { formatDate, formatDistance, formatDuration, formatTime, joinDetails } from '../../i18n/format';

const DEFAULT_MARKER = { tone: 'done', icon: 'checkmark-sharp' };

const MARKERS_BY_EVENT_TYPE = {
  [JobEventType.EDITED]: { tone: 'neutral', icon: 'pencil' },
  [JobEventType.DELAYED]: { tone: 'neutral', icon: 'time' },
  [JobEventType.PROBLEM]: { tone: 'danger', icon: 'warning' },
  [JobEventType.CANCELLED]: { tone: 'neutral', icon: 'close' },
  [JobEventType.RELEASED_AUTO]: { tone: 'warning', icon: 'arrow-undo' },
  [JobEventType.RELEASED_MANUAL]: { tone: 'warning', icon: 'arrow-undo' },
};

function describeMismatch({ type, distanceMeters }) {
  return distanceMeters === null
    ? i18n.t('timeline.noLocation')
    : i18n.t(`timeline.mismatch.${type}`, { distance: formatDistance(distanceMeters / 1000) });
}

function getEventAppearance(event) {
  if (event.isQueued) {
    return {
      marker: { tone: 'warning', icon: 'arrow-up' },
      badge: { icon: 'time-outline', label: i18n.t('timeline.waitingToSend') },
    };
  }
  if (event.isLate) {
    return { marker: { tone: 'warning', icon: 'time' }, badge: { label: i18n.t('timeline.receivedLate') } };
  }
  if (event.hasLocationMismatch) {
    return { marker: { tone: 'warning', icon: 'flag' }, badge: { label: describeMismatch(event) } };
  }
  return { marker: MARKERS_BY_EVENT_TYPE[event.type] ?? DEFAULT_MARKER };
}

function describeEvent(job, { reasonCode, reason, waitedMinutes, pickupAt }) {
  return joinDetails(
    reasonCode && reasonCode !== ReasonCode.OTHER && i18n.t(`job.reasons.${reasonCode}`),
    Number.isFinite(waitedMinutes) && i18n.t('timeline.waited', { duration: formatDuration(waitedMinutes) }),
    pickupAt && i18n.t('timeline.newPickupTime', { time: formatTime(pickupAt, job.tz) }),
    reason,
  );
}

function getEventTitle({ type, isQueued }) {
  // A confirmation counts only once the backend has it.
  return isQueued && type === JobEventType.ARRIVING
    ? i18n.t('timeline.notConfirmedYet')
    : i18n.t(`timeline.events.${type}`);
}

function buildEventStep(job, event) {
  const localDate = getLocalDate(event.at, job.tz);
  return {
    key: event.id,
    title: getEventTitle(event),
    description: describeEvent(job, event),
    time: getLocalTime(event.at, job.tz),
    date: localDate === getLocalDate(job.pickupAt, job.tz) ? undefined : formatDate(localDate, 'D MMM'),
    ...getEventAppearance(event),
  };
}

function listRemainingStageTypes(job) {
  if (!isActive(job) || job.assignment?.endedAt) {
    return [];
  }
  const nextStageIndex = STAGE_EVENT_TYPES.indexOf(getNextStageType({ status: getStageStatus(job) }));
  // A queued confirmation has its own step, although it has not advanced the status.
  return STAGE_EVENT_TYPES.slice(job.isConfirmationQueued ? nextStageIndex + 1 : nextStageIndex);
}

/** Returns a step for each event of `job`, then one without a `marker` for each stage that is still to come. */
export function buildTimelineSteps(job) {
  return [
    ...(job.events ?? []).map((event) => buildEventStep(job, event)),
    ...listRemainingStageTypes(job).map((type) => ({ key: type, title: i18n.t(`timeline.events.${type}`) })),
  ];
}

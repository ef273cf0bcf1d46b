import { getMinutesBetween, ReasonCode } from '@kerbline/domain';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/format';

/** The name of a driver who deleted their data is null. */
export function formatDriverName({ driver }) {
  return driver?.displayName ?? i18n.t('job.deletedUser');
}

/** "Passenger didn't show", or "Problem reported" without a specific reason. */
export function formatProblemTitle({ problemReasonCode }) {
  return i18n.t(
    problemReasonCode === ReasonCode.OTHER ? 'timeline.events.problem' : `job.reasons.${problemReasonCode}`,
  );
}

/** "Waiting at the pickup · 12 min". `waitingSince` is the driver's device time, which can be ahead of `now`. */
export function formatWaitingTime({ waitingSince }, now) {
  const waitedMinutes = Math.max(0, Math.floor(getMinutesBetween(waitingSince, now)));
  return i18n.t('transfer.waitingTitle', { duration: formatDuration(waitedMinutes) });
}

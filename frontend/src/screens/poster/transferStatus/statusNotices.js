import {
  getMinutesUntilPickup,
  isAtRisk,
  isOverdue,
  isUrgent,
  JobEventType,
  JobStatus,
  TAKE_CUTOFF_MINUTES,
} from '@kerbline/domain';
import { i18n } from '../../../i18n';
import { formatDuration, formatTime, joinDetails } from '../../../i18n/format';
import { formatConfirmationDeadline } from '../../../i18n/formatJob';
import { formatDriverName, formatProblemTitle, formatWaitingTime } from '../formatPostedJob';

function translateNotice(key, values) {
  return { title: i18n.t(`transfer.${key}Title`, values), message: i18n.t(`transfer.${key}Message`, values) };
}

function buildOpenNotice(job, now) {
  if (isOverdue(job, now)) {
    return { tone: 'danger', icon: 'time-outline', ...translateNotice('overdue') };
  }
  if (isUrgent(job)) {
    return { tone: 'danger', icon: 'flash', ...translateNotice('urgent') };
  }
  if (getMinutesUntilPickup(job, now) < TAKE_CUTOFF_MINUTES) {
    return { tone: 'danger', icon: 'lock-closed-outline', ...translateNotice('closed') };
  }
  if (job.offeredDriverId) {
    const values = { name: job.offeredDriverName, time: formatTime(job.offerExpiresAt, job.tz) };
    return { tone: 'primary', icon: 'person-outline', ...translateNotice('offered', values) };
  }
  if (job.releasedAt) {
    return { tone: 'warning', icon: 'arrow-undo-outline', ...translateNotice('released') };
  }
  return { tone: 'primary', icon: 'radio-outline', ...translateNotice('open') };
}

function buildAtRiskNotice(job, now) {
  const minutesUntilPickup = getMinutesUntilPickup(job, now);
  const values = { name: formatDriverName(job), duration: formatDuration(Math.ceil(Math.abs(minutesUntilPickup))) };
  return {
    tone: 'danger',
    icon: 'alarm-outline',
    ...translateNotice(minutesUntilPickup > 0 ? 'atRisk' : 'late', values),
  };
}

function buildProblemNotice(job) {
  const { reason, waitedMinutes } =
    job.events?.findLast(({ type, isLate }) => type === JobEventType.PROBLEM && !isLate) ?? {};
  const report = joinDetails(
    Number.isFinite(waitedMinutes) && i18n.t('timeline.waited', { duration: formatDuration(waitedMinutes) }),
    reason && `“${reason}”`,
  );
  const message = [report, i18n.t('transfer.problemMessage')].filter(Boolean).join('\n');
  return { tone: 'danger', icon: 'warning', title: formatProblemTitle(job), message };
}

/** Returns the Banner props that tell the poster what the state of `job` means and what to do next, or null. */
export function findStatusNotice(job, now) {
  const name = formatDriverName(job);
  if (job.status === JobStatus.OPEN) {
    return buildOpenNotice(job, now);
  }
  if (job.status === JobStatus.TAKEN) {
    const deadline = formatConfirmationDeadline(job, now);
    return { tone: 'warning', icon: 'alarm-outline', ...translateNotice('unconfirmed', { name, deadline }) };
  }
  if (isAtRisk(job, now)) {
    return buildAtRiskNotice(job, now);
  }
  if (job.status === JobStatus.EN_ROUTE && job.waitingSince) {
    const message = i18n.t('transfer.waitingMessage', { name, time: formatTime(job.waitingSince, job.tz) });
    return { tone: 'primary', icon: 'hourglass-outline', title: formatWaitingTime(job, now), message };
  }
  return job.status === JobStatus.PROBLEM ? buildProblemNotice(job) : null;
}

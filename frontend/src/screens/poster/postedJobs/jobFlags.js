import { isAtRisk, isOverdue, JobStatus } from '@kerbline/domain';
import { i18n } from '../../../i18n';
import { formatProblemTitle, formatWaitingTime } from '../formatPostedJob';

function findOpenJobFlag(job, now) {
  if (isOverdue(job, now)) {
    return { tone: 'danger', icon: 'time', label: i18n.t('posted.flags.overdue') };
  }
  if (job.offeredDriverId) {
    return { tone: 'primary', icon: 'person', label: i18n.t('transfer.offeredTitle', { name: job.offeredDriverName }) };
  }
  return job.releasedAt ? { tone: 'warning', icon: 'arrow-undo', label: i18n.t('transfer.releasedTitle') } : null;
}

/** Returns `{ tone, icon, label }` for the most important fact about `job` that its status omits, or null. */
export function findJobFlag(job, now) {
  if (job.status === JobStatus.OPEN) {
    return findOpenJobFlag(job, now);
  }
  if (job.status === JobStatus.PROBLEM) {
    return { tone: 'danger', icon: 'warning', label: formatProblemTitle(job) };
  }
  if (isAtRisk(job, now)) {
    return { tone: 'danger', icon: 'alarm', label: i18n.t('posted.flags.atRisk') };
  }
  if (job.mismatchEventType) {
    return { tone: 'warning', icon: 'flag', label: i18n.t(`posted.flags.mismatch.${job.mismatchEventType}`) };
  }
  if (job.status === JobStatus.EN_ROUTE && job.waitingSince) {
    return { tone: 'primary', icon: 'hourglass', label: formatWaitingTime(job, now) };
  }
  return null;
}

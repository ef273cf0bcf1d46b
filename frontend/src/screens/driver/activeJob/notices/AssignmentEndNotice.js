import { FeeOutcome, JobEventType } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/ui';
import { formatAmount, joinSentences } from '../../../../i18n/format';
import { formatPosterName } from '../../../../i18n/formatJob';

/** Tells a driver why they lost `job` and what happened to their fee. Renders nothing for any other job. */
export function AssignmentEndNotice({ job }) {
  const { t } = useTranslation();
  const { endEventType, endedBy, feeOutcome, fee, currency } = job.assignment ?? {};
  if (!endEventType || endEventType === JobEventType.DROPPED_OFF) {
    return null;
  }
  const isCancelled = endEventType === JobEventType.CANCELLED;
  const poster = formatPosterName(job);
  const message = joinSentences(
    isCancelled ? t('jobNotices.cancelled', { poster }) : t(`jobNotices.released.${endedBy}`, { poster }),
    fee > 0 && feeOutcome && t(`notification.fee.${feeOutcome}`, { fee: formatAmount(fee, currency) }),
  );
  return (
    <Banner
      tone={feeOutcome === FeeOutcome.FORFEITED ? 'danger' : 'warning'}
      icon={isCancelled ? 'close-circle-outline' : 'arrow-undo-outline'}
      title={isCancelled ? t('jobNotices.cancelledTitle') : t('errors.job_released')}
      message={message}
    />
  );
}

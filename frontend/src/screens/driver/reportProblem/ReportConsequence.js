import {
  Actor,
  FeeOutcome,
  getFeeOutcome,
  getMinutesBetween,
  isAwaitingConfirmation,
  ReasonCode,
} from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatAmount, formatDuration } from '../../../i18n/format';
import { formatConfirmationDeadline, formatPosterName } from '../../../i18n/formatJob';

/** What the driver's release of `job` would do to the job and the fee at this moment. */
export function ReleaseConsequence({ job }) {
  const { t } = useTranslation();
  const feeOutcome = getFeeOutcome(job, Actor.DRIVER, useServerNow());
  const hasFee = job.fee > 0;
  return (
    <Banner
      tone={hasFee && feeOutcome === FeeOutcome.FORFEITED ? 'danger' : 'primary'}
      title={hasFee && t(`report.feeOutcomes.${feeOutcome}`, { fee: formatAmount(job.fee, job.currency) })}
      message={t('report.releaseConsequence', { poster: formatPosterName(job) })}
    />
  );
}

export function ProblemConsequence({ job, reasonCode }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const sentences = [
    t('report.consequence', { poster: formatPosterName(job) }),
    reasonCode === ReasonCode.PASSENGER_NO_SHOW &&
      job.waitingSince &&
      t('report.waited', { duration: formatDuration(Math.max(0, getMinutesBetween(job.waitingSince, now))) }),
    reasonCode === ReasonCode.VEHICLE_PROBLEM &&
      job.fee > 0 &&
      t('report.vehicleFee', { fee: formatAmount(job.fee, job.currency) }),
    isAwaitingConfirmation(job) && t('report.deadlineStillApplies', { deadline: formatConfirmationDeadline(job, now) }),
  ];
  return <Banner tone="primary" message={sentences.filter(Boolean).join(' ')} />;
}

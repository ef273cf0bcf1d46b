import {
  Actor,
  canTransition,
  FeeOutcome,
  getFeeOutcome,
  getFreeReleaseDeadline,
  getMinutesBetween,
  isAwaitingConfirmation,
  JobEventType,
  MS_PER_SECOND,
  ReasonCode,
} from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatAmount, formatDeadline, formatDuration, joinSentences } from '../../../i18n/format';
import { formatConfirmationDeadline, formatPosterName } from '../../../i18n/formatJob';
import { describeFeeRisk } from './describeFeeRisk';

function isReleaseRefunded(job, now) {
  const canRelease = canTransition(job, { type: JobEventType.RELEASED_MANUAL, actor: Actor.DRIVER }, now);
  return canRelease && job.fee > 0 && getFeeOutcome(job, Actor.DRIVER, now) === FeeOutcome.REFUNDED;
}

/** What the driver's release of `job` would do to the job and the fee at this moment. */
export function ReleaseConsequence({ job }) {
  const { t } = useTranslation();
  const now = useServerNow(MS_PER_SECOND);
  const feeOutcome = getFeeOutcome(job, Actor.DRIVER, now);
  const hasFee = job.fee > 0;
  const deadline = formatDeadline(getFreeReleaseDeadline(job), job.tz, now);
  const message = joinSentences(
    isReleaseRefunded(job, now) && !job.termsChangedAt && t('report.refundDeadline', { deadline }),
    t('report.releaseConsequence', { poster: formatPosterName(job) }),
  );
  return (
    <Banner
      tone={hasFee && feeOutcome === FeeOutcome.FORFEITED ? 'danger' : 'primary'}
      title={hasFee && t(`report.feeOutcomes.${feeOutcome}`, { fee: formatAmount(job.fee, job.currency) })}
      message={message}
    />
  );
}

export function ProblemConsequence({ job, reasonCode }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const message = joinSentences(
    t('report.consequence', { poster: formatPosterName(job) }),
    reasonCode === ReasonCode.PASSENGER_NO_SHOW &&
      job.waitingSince &&
      t('report.waited', { duration: formatDuration(Math.max(0, getMinutesBetween(job.waitingSince, now))) }),
  );
  const warning = joinSentences(
    describeFeeRisk(job, reasonCode, now),
    reasonCode === ReasonCode.VEHICLE_PROBLEM && isReleaseRefunded(job, now) && t('report.releaseIsRefunded'),
    isAwaitingConfirmation(job) && t('report.deadlineStillApplies', { deadline: formatConfirmationDeadline(job, now) }),
  );
  return (
    <>
      <Banner tone="primary" message={message} />
      {Boolean(warning) && <Banner icon="warning-outline" message={warning} />}
    </>
  );
}

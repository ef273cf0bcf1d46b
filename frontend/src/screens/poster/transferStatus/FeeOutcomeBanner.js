import { Actor, FeeOutcome, getFeeOutcome, ReasonCode } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { formatAmount } from '../../../i18n/format';
import { formatDriverName } from '../formatPostedJob';

/** States what happens to the driver's fee if the poster cancels `job` or replaces its driver at `now`. */
export function FeeOutcomeBanner({ job, now }) {
  const { t } = useTranslation();
  if (!job.driver || job.fee === 0) {
    return <Banner tone="neutral" icon="card-outline" title={t('transfer.noFeePaid')} />;
  }
  const values = { name: formatDriverName(job), fee: formatAmount(job.fee, job.currency) };
  if (getFeeOutcome(job, Actor.POSTER, now) === FeeOutcome.REFUNDED) {
    return <Banner tone="success" icon="card-outline" title={t('transfer.feeRefunded', values)} />;
  }
  const hasVehicleProblem = job.problemReasonCode === ReasonCode.VEHICLE_PROBLEM;
  return (
    <Banner
      icon="card-outline"
      title={t('transfer.feeForfeited', values)}
      message={t(hasVehicleProblem ? 'transfer.forfeitedForVehicle' : 'transfer.forfeitedForLateness')}
    />
  );
}

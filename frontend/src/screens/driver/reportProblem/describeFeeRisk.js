import { getStageStatus, JobStatus, ReasonCode } from '@kerbline/domain';
import { i18n } from '../../../i18n';
import { formatAmount, formatDeadline } from '../../../i18n/format';

/** Returns the sentence on how a problem with `reasonCode` can cost the fee of `job`, or null if it cannot. */
export function describeFeeRisk(job, reasonCode, now) {
  if (job.fee === 0) {
    return null;
  }
  const fee = formatAmount(job.fee, job.currency);
  if (reasonCode === ReasonCode.VEHICLE_PROBLEM) {
    return i18n.t('report.vehicleFee', { fee });
  }
  if (getStageStatus(job) === JobStatus.ARRIVING) {
    return i18n.t('report.notDepartedFee', { fee, time: formatDeadline(job.pickupAt, job.tz, now) });
  }
  return null;
}

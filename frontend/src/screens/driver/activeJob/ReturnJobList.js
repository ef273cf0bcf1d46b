import {
  addMinutes,
  getDistanceKm,
  getDropoffPoint,
  getMinutesUntilPickup,
  getPickupPoint,
  isActive,
} from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { CardRibbon, PoolJobCard } from '../../../components/job';
import { SectionHeader } from '../../../components/ui';
import { useReturnJobs } from '../../../hooks/useReturnJobs';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDistance, formatDuration } from '../../../i18n/format';

function ReturnRibbon({ job, returnJob }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const distance = formatDistance(getDistanceKm(getDropoffPoint(job), getPickupPoint(returnJob)));
  const freeFrom = isActive(job) ? addMinutes(job.pickupAt, job.durationMinutes) : now;
  const duration = formatDuration(Math.max(0, getMinutesUntilPickup(returnJob, freeFrom)));
  return (
    <CardRibbon
      tone="primary"
      icon="swap-horizontal"
      title={t('returnJobs.distance', { distance })}
      detail={isActive(job) ? t('returnJobs.startsAfter', { duration }) : t('returnJobs.startsIn', { duration })}
    />
  );
}

/** Pool jobs that start near the end of `job`. They are suggestions, so without any nothing is shown. */
export function ReturnJobList({ job }) {
  const { t } = useTranslation();
  const returnJobs = useReturnJobs(job.id);
  if (returnJobs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('returnJobs.title', { count: returnJobs.length })} />
      {returnJobs.map((returnJob) => (
        <PoolJobCard key={returnJob.id} job={returnJob} ribbon={<ReturnRibbon job={job} returnJob={returnJob} />} />
      ))}
    </>
  );
}

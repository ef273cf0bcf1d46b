import { getLocalTime, getMinutesUntilPickup, isUrgent } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDuration } from '../../i18n/format';
import { CardRibbon } from './CardRibbon';

export function getPoolRibbonTone(job) {
  if (isUrgent(job)) {
    return 'danger';
  }
  return job.offeredDriverId ? 'primary' : undefined;
}

// A separate component, so that only urgent cards subscribe to the clock.
function UrgentRibbon({ job, style }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const duration = formatDuration(Math.max(0, getMinutesUntilPickup(job, now)));
  return (
    <CardRibbon
      style={style}
      tone="danger"
      icon="flash"
      title={t('job.urgent', { duration })}
      detail={t('job.returnedAt', { time: getLocalTime(job.releasedAt, job.tz) })}
    />
  );
}

/** Marks an urgent job or an offer. Renders nothing for another job. */
export function PoolRibbon({ job, style }) {
  const { t } = useTranslation();
  if (isUrgent(job)) {
    return <UrgentRibbon job={job} style={style} />;
  }
  if (job.offeredDriverId) {
    return (
      <CardRibbon
        style={style}
        tone="primary"
        icon="people"
        title={t('job.offered')}
        detail={t('job.offeredUntil', { time: getLocalTime(job.offerExpiresAt, job.tz) })}
      />
    );
  }
  return null;
}

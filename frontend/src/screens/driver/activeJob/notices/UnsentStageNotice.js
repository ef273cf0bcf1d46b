import { getMinutesBetween, JobEventType, JobStatus } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/ui';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useServerNow } from '../../../../hooks/useServerNow';
import { useStartCall } from '../../../../hooks/useStartCall';
import { formatAmount } from '../../../../i18n/format';
import { formatPosterName } from '../../../../i18n/formatJob';
import { findQueuedEvent } from '../../../../offline/applyQueuedEvents';
import { BannerAction } from '../BannerAction';

// Every event is queued for a moment, also with a working connection.
const ONLINE_GRACE_MINUTES = 0.5;

/** Until the backend has a departure or a resumption, the poster can end the job and the fee can be forfeited. */
function findCriticalEvent(job) {
  const resumption = job.status === JobStatus.PROBLEM ? undefined : findQueuedEvent(job, JobEventType.RESUMED);
  return findQueuedEvent(job, JobEventType.EN_ROUTE) ?? resumption;
}

/** Warns that the screen shows a stage of `job` that does not protect the driver yet. */
export function UnsentStageNotice({ job }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  const event = findCriticalEvent(job);
  if (!event || (isOnline && getMinutesBetween(event.at, now) < ONLINE_GRACE_MINUTES)) {
    return null;
  }
  const poster = formatPosterName(job);
  const fee = formatAmount(job.fee, job.currency);
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t(`jobNotices.unsentStageTitles.${event.type}`, { poster })}
      message={job.fee > 0 ? t('jobNotices.unsentStage', { fee }) : t('jobNotices.unsentStageWithoutFee')}
    >
      {Boolean(job.poster.phone) && (
        <BannerAction
          tone="danger"
          label={t('transfer.call', { name: poster })}
          onPress={() => startCall(job.poster.phone)}
        />
      )}
    </Banner>
  );
}

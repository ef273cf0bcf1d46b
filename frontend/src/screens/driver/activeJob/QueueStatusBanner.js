import { getLocalTime } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOfflineQueue, useQueueItems } from '../../../hooks/useOfflineQueue';
import { translateErrorCode } from '../../../i18n/errorMessages';
import { joinDetails } from '../../../i18n/format';
import { formatRoute } from '../../../i18n/formatJob';
import { isUnsent, ItemKind, ItemState } from '../../../offline/queueItems';
import { BannerAction } from './BannerAction';

function RejectionBanner({ items, isJobNamed }) {
  const { t } = useTranslation();
  const queue = useOfflineQueue();

  function describeItem({ kind, eventType, job, errorCode }) {
    const name = kind === ItemKind.PHOTO ? t('photos.title') : t(`activeJob.actions.${eventType}`);
    const jobName = isJobNamed && `${getLocalTime(job.pickupAt, job.tz)} ${formatRoute(job)}`;
    return `${joinDetails(jobName, name)}: ${translateErrorCode(errorCode)}`;
  }

  return (
    <Banner
      tone="danger"
      icon="close-circle-outline"
      title={t('queue.rejected', { count: items.length })}
      message={items.map(describeItem).join('\n')}
    >
      <BannerAction tone="danger" label={t('queue.dismiss')} onPress={() => queue.discardItems(items)} />
    </Banner>
  );
}

function UnsentBanner({ items }) {
  const { t } = useTranslation();
  const queue = useOfflineQueue();
  const isOnline = useIsOnline();

  if (items.some(({ state }) => state === ItemState.FAILED)) {
    return (
      <Banner tone="danger" icon="image-outline" title={t('queue.failedTitle')} message={t('queue.failedMessage')}>
        <BannerAction tone="danger" label={t('queue.retry')} onPress={queue.retryFailedPhotos} />
      </Banner>
    );
  }
  const onlineMessage = items[0].kind === ItemKind.PHOTO ? t('queue.uploading') : t('queue.sending');
  return (
    <Banner
      icon="cloud-upload-outline"
      title={t('queue.unsent', { count: items.length })}
      message={isOnline ? onlineMessage : t('queue.saved')}
    />
  );
}

/**
 * The rejected and unsent items of the job `jobId`, or of all jobs without it. Renders nothing if there are none.
 * With `isPendingHidden`, for a screen that marks pending items itself, only those that need the driver appear.
 */
export function QueueStatusBanner({ jobId, isPendingHidden }) {
  const items = useQueueItems(jobId);
  const rejectedItems = items.filter(({ state }) => state === ItemState.REJECTED);
  const unsentItems = items.filter((item) => (isPendingHidden ? item.state === ItemState.FAILED : isUnsent(item)));
  return (
    <>
      {rejectedItems.length > 0 && <RejectionBanner items={rejectedItems} isJobNamed={!jobId} />}
      {unsentItems.length > 0 && <UnsentBanner items={unsentItems} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDeviceTimestamp } from '../../i18n/format';
import { Banner } from './Banner';

/** Says that the cached data of `query` may be stale: the app is offline, or the last refetch failed. */
export function ConnectivityBanner({ query, message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.dataUpdatedAt || (isOnline && !query.isError)) {
    return null;
  }
  const time = formatDeviceTimestamp(query.dataUpdatedAt);
  if (!isOnline) {
    return (
      <Banner icon="cloud-offline-outline" title={t('common.offlineSince', { time })} message={message} style={style} />
    );
  }
  return (
    <Banner
      icon="refresh-outline"
      title={t('common.staleSince', { time })}
      message={t('common.tapToRetry')}
      style={style}
      onPress={() => query.refetch()}
    />
  );
}

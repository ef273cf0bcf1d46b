import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { PermissionStatus } from '../../../services/permissionStatus';

/** Shows the state of a usePositionRequest: locating, denied or failed. */
export function PositionRequestBanner({ request: { permission, isLocating, hasFailed } }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  if (isLocating) {
    return <Banner tone="primary" icon="locate-outline" title={t('pool.locating')} />;
  }
  if (permission === PermissionStatus.DENIED) {
    return (
      <Banner
        icon="location-outline"
        title={t('pool.locationOffTitle')}
        message={t('pool.locationOffMessage')}
        onPress={() => system.openSettings()}
      />
    );
  }
  return hasFailed ? (
    <Banner icon="location-outline" title={t('pool.noPositionTitle')} message={t('pool.noPositionMessage')} />
  ) : null;
}

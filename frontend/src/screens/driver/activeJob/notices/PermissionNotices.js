import { isAwaitingConfirmation } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/ui';
import { useAdapters } from '../../../../context/AdaptersContext';
import { usePermission } from '../../../../hooks/usePermission';
import { PermissionStatus } from '../../../../services/permissionStatus';
import { BannerAction } from '../BannerAction';

function PermissionBanner({ name, icon, adapter }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { status, requestPermission } = usePermission(adapter);
  if (!status || status === PermissionStatus.GRANTED) {
    return null;
  }
  const isDenied = status === PermissionStatus.DENIED;
  return (
    <Banner
      tone={isDenied ? 'warning' : 'primary'}
      icon={icon}
      title={t(`permissionNotices.${name}.${status}Title`)}
      message={t(`permissionNotices.${name}.${status}`)}
    >
      {isDenied ? (
        <BannerAction label={t('common.openSettings')} onPress={system.openSettings} />
      ) : (
        <BannerAction tone="primary" label={t(`permissionNotices.${name}.allow`)} onPress={requestPermission} />
      )}
    </Banner>
  );
}

/** Asks for the permission that the stage of `job` needs: notifications until it is confirmed, and then location. */
export function PermissionNotices({ job }) {
  const { location, localNotifications } = useAdapters();
  return isAwaitingConfirmation(job) ? (
    <PermissionBanner name="notifications" icon="notifications-outline" adapter={localNotifications} />
  ) : (
    <PermissionBanner name="location" icon="location-outline" adapter={location} />
  );
}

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

/** Asks for the permission that the stage of `job` needs: those of reminders until it is confirmed, and then location. */
export function PermissionNotices({ job }) {
  const { location, localNotifications, exactAlarms } = useAdapters();
  const notificationStatus = usePermission(localNotifications).status;
  if (!isAwaitingConfirmation(job)) {
    return <PermissionBanner name="location" icon="location-outline" adapter={location} />;
  }
  if (notificationStatus !== PermissionStatus.GRANTED) {
    return <PermissionBanner name="notifications" icon="notifications-outline" adapter={localNotifications} />;
  }
  return <PermissionBanner name="exactAlarms" icon="alarm-outline" adapter={exactAlarms} />;
}

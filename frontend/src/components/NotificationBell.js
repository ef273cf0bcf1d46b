import { Role } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../hooks/useNotifications';
import { useCurrentUser } from '../hooks/useProfile';
import { joinDetails } from '../i18n/format';
import { IconButton } from './ui';

/** Opens a driver's inbox from a tab's header. Renders nothing for an agency, whose inbox is a tab. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const count = useUnreadCount();
  if (role !== Role.DRIVER) {
    return null;
  }
  const label = joinDetails(t('tabs.Inbox'), count > 0 && t('inbox.unreadCount', { count }));
  return (
    <IconButton
      icon="notifications-outline"
      label={label}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

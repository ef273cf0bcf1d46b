import { Role } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../../components/NotificationBell';
import { Button, IconButton, NavigationHeader } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useCurrentUser } from '../../../hooks/useProfile';

export function PostedJobsHeader({ onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isNarrow = useIsNarrowLayout();
  const fleetProps = { icon: 'people-outline', label: t('fleet.title'), onPress: () => navigation.navigate('Fleet') };
  const fleetButton = isNarrow ? (
    <IconButton {...fleetProps} />
  ) : (
    <Button isCompact variant="outline" {...fleetProps} />
  );

  return (
    <NavigationHeader variant="tab" title={t('posted.title')}>
      <IconButton icon="search" label={t('posted.search')} onPress={onSearch} />
      {role === Role.AGENCY ? (
        fleetButton
      ) : (
        <IconButton icon="add" label={t('jobForm.newTitle')} onPress={() => navigation.navigate('PostJob')} />
      )}
      <NotificationBell />
    </NavigationHeader>
  );
}

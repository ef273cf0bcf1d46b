import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListItem, NavigationHeader, ScrollScreen } from '../../components/ui';
import { useSession } from '../../context/SessionContext';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { endSession } = useSession();
  return (
    <ScrollScreen header={<NavigationHeader variant="tab" title={t('tabs.Profile')} />}>
      <ListCard>
        <ListItem icon="car-outline" title={t('vehicle.title')} onPress={() => navigation.navigate('Vehicle')} />
      </ListCard>
      <Button variant="outline" icon="log-out-outline" label={t('profile.signOut')} onPress={endSession} />
    </ScrollScreen>
  );
}

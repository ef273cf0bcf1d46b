import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useProfile';

/** Asks a new driver for their vehicle. Renders nothing once they have one. */
export function VehiclePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle } = useCurrentUser();
  if (vehicle) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="car-outline"
      title={t('vehicle.add')}
      message={t('vehicle.addHint')}
      onPress={() => navigation.navigate('Vehicle')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PlateBadge } from '../../components/job';
import { IconTile, ListCard, ListItem, SectionHeader } from '../../components/ui';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { joinDetails } from '../../i18n/format';

export function VehicleSection({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const content = vehicle
    ? {
        title: vehicle.model,
        subtitle: joinDetails(
          t(`job.vehicleClasses.${vehicle.vehicleClass}`),
          t('vehicle.seatCount', { count: vehicle.seats }),
          isNarrow && vehicle.plate,
        ),
        trailing: !isNarrow && <PlateBadge plate={vehicle.plate} />,
      }
    : { title: t('vehicle.add'), subtitle: t('vehicle.addHint') };
  return (
    <>
      <SectionHeader title={t('vehicle.title')} />
      <ListCard>
        <ListItem
          leading={<IconTile icon="car-outline" />}
          {...content}
          onPress={() => navigation.navigate('Vehicle')}
        />
      </ListCard>
    </>
  );
}

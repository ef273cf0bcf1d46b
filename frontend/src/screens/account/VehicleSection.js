import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlateBadge } from '../../components/job';
import { IconTile, ListCard, ListItem, SectionHeader } from '../../components/ui';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { joinDetails } from '../../i18n/format';
import { SPACING } from '../../theme';

const MAX_BADGE_PLATE_LENGTH = 12;

export function VehicleSection({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlateInSubtitle = useIsNarrowLayout() || vehicle?.plate.length > MAX_BADGE_PLATE_LENGTH;
  const content = vehicle
    ? {
        title: vehicle.model,
        subtitle: joinDetails(
          t(`job.vehicleClasses.${vehicle.vehicleClass}`),
          t('vehicle.seatCount', { count: vehicle.seats }),
          isPlateInSubtitle && vehicle.plate,
        ),
        trailing: !isPlateInSubtitle && <PlateBadge plate={vehicle.plate} style={styles.plate} />,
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

const styles = StyleSheet.create({
  plate: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});

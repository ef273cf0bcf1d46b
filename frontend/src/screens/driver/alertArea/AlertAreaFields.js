import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildStopMarkers, FittedMap } from '../../../components/map';
import { listBoundingPoints } from '../../../components/place/boundingPoints';
import { PlaceField } from '../../../components/place/PlaceField';
import { Card, SectionHeader, SegmentedControl } from '../../../components/ui';
import { translateFieldError } from '../../../i18n/errorMessages';

const PRESET_RADII_KM = [10, 25, 50, 100];

function AlertAreaMap({ center, radiusKm }) {
  const { t } = useTranslation();
  const areaKey = [center.lat, center.lng, radiusKm].join();
  return (
    <Card isFlush>
      <FittedMap
        label={t('alertArea.mapLabel')}
        fitPoints={listBoundingPoints(center, radiusKm)}
        fitKey={areaKey}
        markers={buildStopMarkers({ point: center, label: center.name })}
        circles={[{ id: areaKey, center, radiusMeters: radiusKm * 1000 }]}
        style={styles.map}
      />
    </Card>
  );
}

export function AlertAreaFields({ form: { control } }) {
  const { t } = useTranslation();
  const { field: center, fieldState } = useController({ control, name: 'center' });
  const { field: radius, formState } = useController({ control, name: 'radiusKm' });
  // The API accepts any radius, so the saved one may not be a preset.
  const radiiKm = [...new Set([...PRESET_RADII_KM, formState.defaultValues.radiusKm])].sort((a, b) => a - b);
  return (
    <>
      <PlaceField
        label={t('alertArea.center')}
        value={center.value && (center.value.name ?? t('alertArea.unnamedCenter'))}
        error={translateFieldError(fieldState.error?.message)}
        pickerProps={{ title: t('alertArea.center') }}
        onSelect={({ area, lat, lng }) => center.onChange({ name: area, lat, lng })}
      />
      <SectionHeader title={t('alertArea.radius')} />
      <SegmentedControl
        label={t('alertArea.radius')}
        options={radiiKm.map((value) => ({ value, label: t('units.kilometers', { value }) }))}
        value={radius.value}
        onChange={radius.onChange}
      />
      {center.value && <AlertAreaMap center={center.value} radiusKm={radius.value} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 300 },
});

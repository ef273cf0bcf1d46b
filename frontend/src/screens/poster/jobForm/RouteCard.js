import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StopDot } from '../../../components/job';
import { PlaceField } from '../../../components/place/PlaceField';
import { Card, Divider } from '../../../components/ui';
import { splitAddress } from '../../../i18n/formatJob';
import { useSectionField } from './FormSection';
import { PickupTimeFields } from './PickupTimeFields';

/** `name` is "pickup" or "dropoff". Other props go to PlacePicker. */
function StopField({ form, name, ...pickerProps }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useSectionField(form, name);
  return (
    <PlaceField
      isFrameless
      leading={<StopDot isDropoff={name === 'dropoff'} />}
      label={t(`job.${name}`)}
      value={value?.address}
      error={error}
      pickerProps={{ ...pickerProps, title: t(`jobForm.addressTitles.${name}`), value, isExactPointRequired: true }}
      onSelect={onChange}
    />
  );
}

export function RouteCard({ form }) {
  const { t } = useTranslation();
  const pickup = useWatch({ control: form.control, name: 'pickup' });
  const dropoffPickerProps = pickup && {
    subtitle: t('jobForm.fromPlace', { name: splitAddress(pickup.address).title }),
    reference: { point: pickup, label: t('jobForm.distanceFromPickup') },
  };
  return (
    <Card isFlush>
      <StopField form={form} name="pickup" />
      <Divider isInset />
      <StopField form={form} name="dropoff" {...dropoffPickerProps} />
      <Divider />
      <PickupTimeFields form={form} timeZone={pickup?.tz} />
    </Card>
  );
}

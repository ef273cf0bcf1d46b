import { getVehicleError, OFFER_DURATION_MINUTES } from '@kerbline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Column } from '../../../components/ui';
import { useFleet } from '../../../hooks/useFleet';
import { joinDetails } from '../../../i18n/format';
import { useSectionField } from './FormSection';
import { OptionField } from './OptionField';

/** Chooses between the pool and one fleet driver. Renders nothing for a poster without fleet drivers. */
export function OfferField({ form }) {
  const { t } = useTranslation();
  const drivers = useFleet().data?.drivers ?? [];
  const { onLayout, ...field } = useSectionField(form, 'offeredDriverId');
  const [vehicleClass, passengers] = useWatch({ control: form.control, name: ['vehicleClass', 'passengers'] });
  if (drivers.length === 0 && field.value === null) {
    return null;
  }

  function toOption({ id, displayName, vehicle }) {
    const description = vehicle
      ? joinDetails(t(`job.vehicleClasses.${vehicle.vehicleClass}`), vehicle.model, vehicle.plate)
      : t('fleet.noVehicle');
    return { value: id, label: displayName, description };
  }

  const offeredDriver = drivers.find(({ id }) => id === field.value);
  const vehicleError = offeredDriver && getVehicleError({ vehicleClass, passengers }, offeredDriver.vehicle);
  return (
    <Column gap="md" onLayout={onLayout}>
      <OptionField
        {...field}
        label={t('jobForm.offerTo')}
        description={t('jobForm.offerHint', { minutes: OFFER_DURATION_MINUTES })}
        placeholder={t('jobForm.choose')}
        options={[{ value: null, label: t('jobForm.allDrivers') }, ...drivers.map(toOption)]}
      />
      {vehicleError && (
        <Banner message={t(`jobForm.offerWarnings.${vehicleError}`, { name: offeredDriver.displayName })} />
      )}
    </Column>
  );
}

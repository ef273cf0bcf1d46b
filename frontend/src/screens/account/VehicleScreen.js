import { VehicleClass, vehicleSchema } from '@kerbline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen, FormTextField } from '../../components/form';
import { VehicleClassSelector } from '../../components/job';
import { FieldMessage, SectionHeader } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentUser } from '../../hooks/useProfile';
import { useStoreProfileFields } from '../../hooks/useProfileMutations';
import { saveVehicle } from '../../services/accountApi';

const formSchema = z.preprocess((values) => ({ ...values, seats: Number(values.seats) }), vehicleSchema);

function toFormValues(vehicle) {
  const { model = '', plate = '', seats = '', vehicleClass = VehicleClass.SEDAN } = vehicle ?? {};
  return { model, plate, seats: String(seats), vehicleClass };
}

export function VehicleScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const storeProfileFields = useStoreProfileFields();
  const apiForm = useApiForm({
    schema: formSchema,
    defaultValues: toFormValues(user.vehicle),
    sendValues: saveVehicle,
    onSuccess: (vehicle) => storeProfileFields({ vehicle }),
  });
  const { form, submitForm } = apiForm;
  const vehicleClass = useWatch({ control: form.control, name: 'vehicleClass' });

  return (
    <FormScreen apiForm={apiForm} title={t('vehicle.title')} submitLabel={t('vehicle.save')}>
      <FormTextField form={form} name="model" label={t('vehicle.model')} autoCapitalize="words" nextField="plate" />
      <FormTextField
        form={form}
        name="plate"
        variant="mono"
        label={t('vehicle.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="seats"
      />
      <FormTextField form={form} name="seats" label={t('vehicle.seats')} inputMode="numeric" onSubmit={submitForm} />
      <SectionHeader title={t('job.vehicleClass')} />
      <VehicleClassSelector
        value={vehicleClass}
        onChange={(value) => form.setValue('vehicleClass', value, { shouldDirty: true })}
      />
      <FieldMessage tone="neutral" message={t('vehicle.classHint')} />
    </FormScreen>
  );
}

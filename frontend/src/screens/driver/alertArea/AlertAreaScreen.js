import { alertAreaSchema } from '@kerbline/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../../components/form';
import { Banner, EmptyState, ListCard, SwitchItem } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCurrentUser } from '../../../hooks/useProfile';
import { useStoreProfileFields } from '../../../hooks/useProfileMutations';
import { updateProfile } from '../../../services/accountApi';
import { AlertAreaFields } from './AlertAreaFields';

const DEFAULT_RADIUS_KM = 25;

const formSchema = z
  .object({
    isEnabled: z.boolean(),
    center: alertAreaSchema.omit({ radiusKm: true }).nullable(),
    radiusKm: alertAreaSchema.shape.radiusKm,
  })
  .refine(({ isEnabled, center }) => !isEnabled || center !== null, { path: ['center'], error: 'required' })
  .transform(({ isEnabled, center, radiusKm }) => ({ alertArea: isEnabled ? { ...center, radiusKm } : null }));

function toFormValues(alertArea) {
  if (!alertArea) {
    return { isEnabled: false, center: null, radiusKm: DEFAULT_RADIUS_KM };
  }
  const { radiusKm, ...center } = alertArea;
  return { isEnabled: true, center, radiusKm };
}

export function AlertAreaScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const storeProfileFields = useStoreProfileFields();
  const apiForm = useApiForm({
    schema: formSchema,
    defaultValues: toFormValues(user.alertArea),
    sendValues: updateProfile,
    onSuccess: storeProfileFields,
  });
  const {
    field: { value: isEnabled, onChange: setIsEnabled },
  } = useController({ control: apiForm.form.control, name: 'isEnabled' });

  return (
    <FormScreen apiForm={apiForm} title={t('alertArea.title')}>
      {!user.vehicle && (
        <Banner
          icon="car-outline"
          title={t('alertArea.vehicleTitle')}
          message={t('alertArea.vehicleMessage')}
          onPress={() => navigation.navigate('Vehicle')}
        />
      )}
      <ListCard>
        <SwitchItem
          icon="notifications-outline"
          title={t('alertArea.switchTitle')}
          subtitle={t('alertArea.switchHint')}
          isOn={isEnabled}
          onChange={setIsEnabled}
        />
      </ListCard>
      {isEnabled ? (
        <AlertAreaFields form={apiForm.form} />
      ) : (
        <EmptyState
          icon="notifications-off-outline"
          title={t('alertArea.offTitle')}
          message={t('alertArea.offMessage')}
        />
      )}
    </FormScreen>
  );
}

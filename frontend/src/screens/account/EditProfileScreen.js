import { profileChangesSchema, Role } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen, fromPhoneInput, NameFields, PhoneField, toPhoneInput } from '../../components/form';
import { FieldMessage } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentUser } from '../../hooks/useProfile';
import { useStoreProfileFields } from '../../hooks/useProfileMutations';
import { updateProfile } from '../../services/accountApi';

const formSchema = z.preprocess((values) => ({ ...values, phone: fromPhoneInput(values.phone) }), profileChangesSchema);

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { role, displayName, companyName, phone } = useCurrentUser();
  const isAgency = role === Role.AGENCY;
  const apiForm = useApiForm({
    schema: formSchema,
    defaultValues: { displayName, phone: toPhoneInput(phone), ...(isAgency && { companyName }) },
    sendValues: updateProfile,
    onSuccess: useStoreProfileFields(),
  });
  const { form, submitForm } = apiForm;

  return (
    <FormScreen apiForm={apiForm} title={t('profile.editTitle')}>
      <NameFields form={form} isAgency={isAgency} />
      <PhoneField form={form} name="phone" onSubmit={submitForm} />
      <FieldMessage tone="neutral" message={t('profile.phoneHint')} />
    </FormScreen>
  );
}

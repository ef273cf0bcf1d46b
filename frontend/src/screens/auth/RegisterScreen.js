import { registrationSchema, Role } from '@kerbline/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DiscardChangesGuard,
  EmailField,
  fromPhoneInput,
  NameFields,
  PasswordField,
  PhoneField,
  toPhoneInput,
} from '../../components/form';
import { Button, Column } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { registerAccount } from '../../services/accountApi';
import { AuthLayout } from './AuthLayout';
import { RoleSelector } from './RoleSelector';
import { useAuthForm } from './useAuthForm';

const formSchema = z.preprocess(
  (values) => ({
    ...values,
    phone: fromPhoneInput(values.phone),
    companyName: values.role === Role.AGENCY ? values.companyName : null,
  }),
  registrationSchema,
);

export function RegisterScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { startSession } = useSession();
  const { form, mutation, submitForm, errorBanner } = useAuthForm({
    schema: formSchema,
    defaultValues: {
      role: Role.DRIVER,
      companyName: '',
      displayName: '',
      phone: toPhoneInput(),
      email: '',
      password: '',
    },
    sendValues: (registration) => registerAccount({ ...registration, language: i18n.language }),
    fieldsByErrorCode: { email_taken: 'email' },
    onSuccess: startSession,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const { isDirty } = useFormState({ control: form.control });

  const footer = (
    <>
      <Column gap="md">
        {errorBanner}
        <Button label={t('auth.register')} isBusy={mutation.isPending} onPress={submitForm} />
      </Column>
      <Button variant="link" label={t('auth.haveAccount')} onPress={navigation.goBack} />
    </>
  );
  return (
    <AuthLayout title={t('auth.registerTitle')} subtitle={t('auth.roleQuestion')} footer={footer}>
      <RoleSelector value={role} onChange={(selectedRole) => form.setValue('role', selectedRole)} />
      <NameFields form={form} isAgency={role === Role.AGENCY} />
      <PhoneField form={form} name="phone" nextField="email" />
      <EmailField form={form} nextField="password" />
      <PasswordField form={form} isNew onSubmit={submitForm} />
      <DiscardChangesGuard hasChanges={isDirty} />
    </AuthLayout>
  );
}

import { passwordResetSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/form';
import { Button, EmptyState, NavigationHeader, ScrollScreen } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { resetPassword } from '../../services/accountApi';
import { showSuccessToast } from '../../services/toasts';
import { AuthLayout } from './AuthLayout';
import { useAuthForm } from './useAuthForm';

const formSchema = passwordResetSchema.pick({ password: true });

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { session, endSession } = useSession();

  async function returnToSignIn() {
    if (session) {
      await endSession();
    } else {
      navigation.popTo('SignIn');
    }
    showSuccessToast(t('auth.passwordSaved'));
  }

  const { form, mutation, submitForm, errorBanner } = useAuthForm({
    schema: formSchema,
    defaultValues: { password: '' },
    sendValues: ({ password }) => resetPassword({ token: route.params?.token ?? '', password }),
    onSuccess: returnToSignIn,
  });

  if (mutation.error?.code === 'invalid_reset_token') {
    return (
      <ScrollScreen header={<NavigationHeader />}>
        <EmptyState
          icon="time-outline"
          iconColor="warningText"
          title={t('auth.linkExpiredTitle')}
          message={t('auth.linkExpiredMessage')}
        >
          <Button label={t('auth.sendNewLink')} onPress={() => navigation.replace('ForgotPassword')} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <AuthLayout
      title={t('auth.resetTitle')}
      subtitle={t('auth.resetMessage')}
      footer={<Button label={t('auth.savePassword')} isBusy={mutation.isPending} onPress={submitForm} />}
    >
      {errorBanner}
      <PasswordField form={form} isNew label={t('auth.newPassword')} onSubmit={submitForm} />
    </AuthLayout>
  );
}

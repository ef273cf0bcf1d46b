import { forgotPasswordSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form';
import { Button, EmptyState, NavigationHeader, ScrollScreen } from '../../components/ui';
import { requestPasswordReset } from '../../services/accountApi';
import { AuthLayout } from './AuthLayout';
import { useAuthForm } from './useAuthForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm, errorBanner } = useAuthForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
    sendValues: requestPasswordReset,
  });

  if (mutation.isSuccess) {
    return (
      <ScrollScreen header={<NavigationHeader />}>
        <EmptyState
          icon="mail-outline"
          title={t('auth.linkSentTitle')}
          message={t('auth.linkSentMessage', { email: mutation.variables.email })}
        >
          <Button label={t('auth.backToSignIn')} onPress={navigation.goBack} />
          <Button variant="link" label={t('auth.useOtherEmail')} onPress={mutation.reset} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <AuthLayout
      title={t('auth.forgotTitle')}
      subtitle={t('auth.forgotMessage')}
      footer={<Button label={t('auth.sendLink')} isBusy={mutation.isPending} onPress={submitForm} />}
    >
      {errorBanner}
      <EmailField form={form} onSubmit={submitForm} />
    </AuthLayout>
  );
}

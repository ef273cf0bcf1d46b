import { credentialsSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { EmailField, PasswordField } from '../../components/form';
import { Button, Column, LightStatusBar, useScreenInsets } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { createSession } from '../../services/accountApi';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { SignInHero } from './SignInHero';
import { useAuthForm } from './useAuthForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const { startSession } = useSession();
  const { form, mutation, submitForm, errorBanner } = useAuthForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    sendValues: createSession,
    onSuccess: startSession,
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SignInHero isCompact={Boolean(errorBanner)} />
        <Column gap="md" style={[styles.form, { paddingBottom: Math.max(insets.bottom, SPACING.xl) }]}>
          {errorBanner}
          <EmailField form={form} nextField="password" />
          <PasswordField form={form} enterKeyHint="go" onSubmit={submitForm} />
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            style={styles.forgotLink}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          />
          <Button label={t('auth.signIn')} isBusy={mutation.isPending} onPress={submitForm} />
          <Button variant="tonal" label={t('auth.openRegistration')} onPress={() => navigation.navigate('Register')} />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBarFill: { backgroundColor: colors.gradientStart },
  content: { flexGrow: 1 },
  form: {
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  forgotLink: { alignSelf: 'flex-end', marginTop: -SPACING.sm },
}));

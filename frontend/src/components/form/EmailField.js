import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField';

/** The field `email` of a form, with the email keyboard and autofill. */
export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('form.email')}
      inputMode="email"
      autoComplete="email"
      // iOS saves and offers a password only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

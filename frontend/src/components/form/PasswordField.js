import { MIN_PASSWORD_LENGTH } from '@kerbline/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FieldMessage, IconButton } from '../ui';
import { FormTextField } from './FormTextField';

/** The field `password` of `form`, with a visibility toggle. `isNew` adds the length hint. */
export function PasswordField({ form, isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const password = useWatch({ control: form.control, name: 'password' });
  const { errors } = useFormState({ control: form.control, name: 'password' });

  const toggle = (
    <IconButton
      variant="plain"
      color="textSecondary"
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? t('form.hidePassword') : t('form.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <Column gap="sm">
      <FormTextField
        form={form}
        name="password"
        label={t('form.password')}
        secureTextEntry={!isVisible}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={toggle}
        {...fieldProps}
      />
      {isNew && !errors.password && (
        <FieldMessage
          tone={password.length >= MIN_PASSWORD_LENGTH ? 'success' : 'neutral'}
          message={t('form.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        />
      )}
    </Column>
  );
}

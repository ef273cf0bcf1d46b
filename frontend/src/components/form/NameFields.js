import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField';

/** The field `displayName` of `form`, after `companyName` for an agency. The return key leads on to `phone`. */
export function NameFields({ form, isAgency }) {
  const { t } = useTranslation();
  return (
    <>
      {isAgency && (
        <FormTextField
          form={form}
          name="companyName"
          label={t('form.companyName')}
          autoComplete="organization"
          autoCapitalize="words"
          nextField="displayName"
        />
      )}
      <FormTextField
        form={form}
        name="displayName"
        label={t('form.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        nextField="phone"
      />
    </>
  );
}

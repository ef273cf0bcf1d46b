import { getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row, SelectField } from '../ui';
import { CountrySheet } from './CountrySheet';
import { FormTextField } from './FormTextField';
import { changePhoneText } from './phoneInput';

/** A country code selector and a number, for a field whose value comes from toPhoneInput. */
export function PhoneField({ form, name, ...fieldProps }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const input = useWatch({ control: form.control, name });

  function setInput(nextInput) {
    form.setValue(name, nextInput, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
  }

  function selectCountry(country) {
    setInput({ ...input, country });
    setIsSheetOpen(false);
  }

  return (
    <Row align="flex-start">
      <SelectField
        label={t('form.countryCode')}
        value={`+${getCountryCallingCode(input.country)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Column isFlexible>
        <FormTextField
          form={form}
          name={name}
          label={t('form.phone')}
          inputMode="tel"
          autoComplete="tel"
          value={input.text}
          onChangeText={(text) => setInput(changePhoneText(input, text))}
          {...fieldProps}
        />
        {isSheetOpen && <CountrySheet onSelect={selectCountry} onClose={() => setIsSheetOpen(false)} />}
      </Column>
    </Row>
  );
}

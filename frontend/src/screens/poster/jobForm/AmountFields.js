import { MAX_AMOUNT, parseAmount } from '@kerbline/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/ui';
import { formatAmount } from '../../../i18n/format';
import { CellError } from './CellError';
import { CellRow } from './CellRow';
import { useSectionField } from './FormSection';

/** Rewrites a valid amount in the form's currency, which shows the user how it was understood. */
export function normalizeAmountText(form, name) {
  const { amount, errorCode } = parseAmount(form.getValues(name));
  if (!errorCode && amount <= MAX_AMOUNT) {
    form.setValue(name, formatAmount(amount, form.getValues('currency')), { shouldDirty: true });
  }
}

/** The earnings and fee cells. Their errors are too long for half of the card's width, so they are below both. */
export function AmountFields({ form, isFeeLocked }) {
  const { t } = useTranslation();
  const feeInputRef = useRef(null);
  const earnings = useSectionField(form, 'earnings');
  const fee = useSectionField(form, 'fee');

  function getInputProps(name, { value, onChange }) {
    return {
      isFrameless: true,
      selectTextOnFocus: true,
      label: t(`jobForm.${name}`),
      placeholder: t(`jobForm.amountHints.${name}`),
      inputMode: 'decimal',
      value,
      onChangeText: onChange,
      onBlur: () => normalizeAmountText(form, name),
    };
  }

  return (
    <>
      <CellRow>
        <TextField
          {...getInputProps('earnings', earnings)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => feeInputRef.current.focus()}
        />
        <TextField {...getInputProps('fee', fee)} ref={feeInputRef} enterKeyHint="done" readOnly={isFeeLocked} />
      </CellRow>
      <CellError message={earnings.error && `${t('jobForm.earnings')}: ${earnings.error}`} />
      <CellError message={fee.error && `${t('jobForm.fee')}: ${fee.error}`} />
    </>
  );
}

import { CURRENCIES, getNetEarnings, MAX_AMOUNT, parseAmount, PaymentMethod } from '@kerbline/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/form';
import { Card, Divider, Row, SegmentedControl, Typography } from '../../../components/ui';
import { translateFieldError } from '../../../i18n/errorMessages';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { CellError } from './CellError';
import { CellRow } from './CellRow';
import { useSectionField } from './FormSection';
import { OptionField } from './OptionField';

const AMOUNT_FIELD_NAMES = ['earnings', 'fee'];

/** Rewrites a valid amount in the form's currency, which shows the user how it was understood. */
function normalizeAmountText(form, name) {
  const { amount } = parseAmount(form.getValues(name));
  if (amount <= MAX_AMOUNT) {
    form.setValue(name, formatAmount(amount, form.getValues('currency')), { shouldDirty: true });
  }
}

function AmountField({ form, name, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isFrameless
      selectTextOnFocus
      form={form}
      name={name}
      label={t(`jobForm.${name}`)}
      placeholder={t(`jobForm.amountHints.${name}`)}
      inputMode="decimal"
      error={undefined}
      onBlur={() => normalizeAmountText(form, name)}
      {...fieldProps}
    />
  );
}

/** Amount errors are too long for half of the card's width, so they are shown below both cells. */
function AmountErrors({ form }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return AMOUNT_FIELD_NAMES.filter((name) => errors[name]).map((name) => (
    <CellError key={name} message={`${t(`jobForm.${name}`)}: ${translateFieldError(errors[name].message)}`} />
  ));
}

function CurrencyField({ form, isLocked }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useSectionField(form, 'currency');
  const options = CURRENCIES.map((code) => ({
    value: code,
    label: joinDetails(code, t(`jobForm.currencies.${code}`)),
  }));

  function selectCurrency(currency) {
    onChange(currency);
    AMOUNT_FIELD_NAMES.forEach((name) => normalizeAmountText(form, name));
  }

  return (
    <OptionField
      isFrameless
      label={t('jobForm.currency')}
      options={options}
      value={value}
      error={error}
      disabled={isLocked}
      onChange={selectCurrency}
    />
  );
}

function PaymentMethodField({ form, isLocked }) {
  const { t } = useTranslation();
  const { error, ...field } = useSectionField(form, 'paymentMethod');
  const options = Object.values(PaymentMethod).map((value) => ({ value, label: t(`job.paymentMethods.${value}`) }));
  return (
    <>
      <Row style={styles.paymentMethod}>
        <Typography color="textSecondary" style={styles.half}>
          {t('jobForm.paidBy')}
        </Typography>
        <SegmentedControl
          {...field}
          label={t('jobForm.paidBy')}
          options={options}
          isDisabled={isLocked}
          style={styles.half}
        />
      </Row>
      <CellError message={error} />
    </>
  );
}

function NetEarningsRow({ form }) {
  const { t } = useTranslation();
  const [earnings, fee, currency] = useWatch({ control: form.control, name: ['earnings', 'fee', 'currency'] });
  const netAmount = getNetEarnings({ earnings: parseAmount(earnings).amount, fee: parseAmount(fee).amount });
  const isValid = netAmount > 0 && netAmount <= MAX_AMOUNT;
  return (
    <Row accessible isWrapping justify="space-between" style={styles.total}>
      <Typography variant="bodySemibold">{t('jobForm.driverKeeps')}</Typography>
      <Typography variant="amount">{isValid ? formatAmount(netAmount, currency) : '–'}</Typography>
    </Row>
  );
}

export function PriceCard({ form, lockedFields }) {
  const isFeeLocked = lockedFields.includes('fee');
  return (
    <Card isFlush>
      <CellRow>
        <AmountField form={form} name="earnings" nextField={isFeeLocked ? undefined : 'fee'} />
        <AmountField form={form} name="fee" readOnly={isFeeLocked} />
      </CellRow>
      <AmountErrors form={form} />
      <Divider />
      <CurrencyField form={form} isLocked={lockedFields.includes('currency')} />
      <Divider />
      <PaymentMethodField form={form} isLocked={lockedFields.includes('paymentMethod')} />
      <Divider />
      <NetEarningsRow form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  paymentMethod: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  half: { flex: 1 },
  total: { padding: SPACING.lg },
});

import { CURRENCIES, getNetEarnings, MAX_AMOUNT, parseAmount, PaymentMethod } from '@kerbline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Row, SegmentedControl, Typography } from '../../../components/ui';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { AmountFields, normalizeAmountText } from './AmountFields';
import { CellError } from './CellError';
import { useSectionField } from './FormSection';
import { OptionField } from './OptionField';

function CurrencyField({ form, isLocked }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useSectionField(form, 'currency');
  const options = CURRENCIES.map((code) => ({
    value: code,
    label: joinDetails(code, t(`jobForm.currencies.${code}`)),
  }));

  function selectCurrency(currency) {
    onChange(currency);
    normalizeAmountText(form, 'earnings');
    normalizeAmountText(form, 'fee');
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
  const field = useSectionField(form, 'paymentMethod');
  const options = Object.values(PaymentMethod).map((value) => ({ value, label: t(`job.paymentMethods.${value}`) }));
  return (
    <>
      <Row style={styles.paymentMethod}>
        <Typography color="textSecondary" style={styles.half}>
          {t('jobForm.paidBy')}
        </Typography>
        <SegmentedControl
          isOnSurface
          value={field.value}
          onChange={field.onChange}
          label={t('jobForm.paidBy')}
          options={options}
          isDisabled={isLocked}
          style={styles.half}
        />
      </Row>
      <CellError message={field.error} />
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
  return (
    <Card isFlush>
      <AmountFields form={form} isFeeLocked={lockedFields.includes('fee')} />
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

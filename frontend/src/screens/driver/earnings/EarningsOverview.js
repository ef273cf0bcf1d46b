import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PayoutAccountItem } from '../../../components/PayoutAccountItem';
import { IconTile, ListCard, ListItem, SegmentedControl } from '../../../components/ui';
import { usePayoutAccount } from '../../../hooks/useEarnings';
import { formatAmount, getDeviceCurrency } from '../../../i18n/format';
import { EarningsChart } from './EarningsChart';
import { buildChartBars, formatPeriod, getPeriodTotals, PERIODS } from './earningsPeriods';
import { EarningsSummary } from './EarningsSummary';

/** Returns the driver's currencies, most used first, or the phone's currency before the first job. */
function listCurrencies(earnings) {
  if (earnings.allTime.length > 0) {
    return [...earnings.allTime].sort((a, b) => b.jobCount - a.jobCount).map(({ currency }) => currency);
  }
  return [getDeviceCurrency()];
}

function BankAccountItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = usePayoutAccount();
  const itemProps = { subtitle: t('earnings.cardOnly'), onPress: () => navigation.navigate('BankAccount') };
  if (account) {
    return <PayoutAccountItem account={account} {...itemProps} />;
  }
  return (
    <ListItem
      leading={<IconTile icon="business-outline" />}
      title={account === null ? t('bank.add') : t('bank.title')}
      {...itemProps}
    />
  );
}

/** The part of Earnings above the list: period totals, chart, bank account, payouts and fees. */
export function EarningsOverview({ earnings, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState('month');
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const currencies = listCurrencies(earnings);
  const currency = chosenCurrency ?? currencies[0];
  const totals = getPeriodTotals(earnings, period, currency);
  const hasPaidFees = getPeriodTotals(earnings, 'allTime', currency).chargedFees > 0;
  const payout = earnings.payouts.find((entry) => entry.currency === currency);

  return (
    <>
      <SegmentedControl
        label={t('earnings.period')}
        options={PERIODS.map((value) => ({ value, label: t(`earnings.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {currencies.length > 1 && (
        <SegmentedControl
          label={t('earnings.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setChosenCurrency}
        />
      )}
      <EarningsSummary title={formatPeriod(period, today)} totals={totals} />
      <EarningsChart bars={buildChartBars(earnings, period, currency, today)} currency={currency} />
      <ListCard>
        <BankAccountItem />
        {payout && (
          <ListItem
            leading={<IconTile icon="hourglass-outline" tone="neutral" />}
            title={t('earnings.awaitingPayout', { amount: formatAmount(payout.awaitingAmount, currency) })}
            subtitle={t('earnings.paidOut', { amount: formatAmount(payout.paidAmount, currency) })}
          />
        )}
        {hasPaidFees && (
          <ListItem
            leading={<IconTile icon="receipt-outline" tone="neutral" />}
            title={t('fees.title')}
            subtitle={t('fees.summary', {
              forfeited: formatAmount(totals.forfeitedFees, currency),
              refunded: formatAmount(totals.refundedFees, currency),
            })}
            onPress={() => navigation.navigate('Fees', { period, currency })}
          />
        )}
      </ListCard>
    </>
  );
}

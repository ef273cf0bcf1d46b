import { FeeOutcome, getLocalDate } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ConnectivityBanner,
  DescriptionList,
  Divider,
  EmptyState,
  NavigationHeader,
  PagedCardList,
  Row,
  Screen,
  SectionHeader,
  Typography,
} from '../../../components/ui';
import { useEarnings, useFeeAdjustments } from '../../../hooks/useEarnings';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatAmount, getDeviceTimeZone } from '../../../i18n/format';
import { formatPickupTime, formatRoute } from '../../../i18n/formatJob';
import { formatPeriod, getPeriodTotals } from './earningsPeriods';
import { JobAmountItem } from './JobAmountItem';

function FeeStatement({ totals: { currency, chargedFees, pendingFees, forfeitedFees, refundedFees } }) {
  const { t } = useTranslation();
  const buildItem = (key, amount) => ({ label: t(`fees.${key}`), value: formatAmount(amount, currency) });
  const completedFees = chargedFees - pendingFees - forfeitedFees - refundedFees;
  return (
    <Card>
      <DescriptionList items={[buildItem('charged', chargedFees), buildItem('refunded', -refundedFees)]} />
      <Row justify="space-between" isWrapping>
        <Typography variant="heading3">{t('fees.paid')}</Typography>
        <Typography variant="amountTotal">{formatAmount(chargedFees - refundedFees, currency)}</Typography>
      </Row>
      <Divider />
      <DescriptionList
        items={[
          buildItem('completed', completedFees),
          buildItem('pending', pendingFees),
          buildItem('forfeited', forfeitedFees),
        ]}
      />
    </Card>
  );
}

/** Reconciles a period's fees with the driver's card statement, and lists the forfeited and refunded ones. */
export function FeesScreen({ route: { params } }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { data: earnings } = useEarnings();
  const query = useFeeAdjustments();

  function renderAdjustment(adjustment) {
    return (
      <JobAmountItem
        jobId={adjustment.jobId}
        title={formatRoute(adjustment)}
        subtitle={formatPickupTime(adjustment, now)}
        amount={formatAmount(adjustment.amount, adjustment.currency)}
        amountNote={t(`fees.outcomes.${adjustment.outcome}`)}
        noteColor={adjustment.outcome === FeeOutcome.FORFEITED ? 'dangerText' : 'successText'}
      />
    );
  }

  return (
    <Screen header={<NavigationHeader title={t('fees.title')} />}>
      <PagedCardList
        query={query}
        renderItem={renderAdjustment}
        emptyState={
          <EmptyState isCompact icon="receipt-outline" title={t('fees.emptyTitle')} message={t('fees.emptyMessage')} />
        }
      >
        <ConnectivityBanner query={query} />
        <SectionHeader
          title={formatPeriod(params.period, getLocalDate(now, getDeviceTimeZone()))}
          detail={t('fees.byPickupDate')}
        />
        {earnings && <FeeStatement totals={getPeriodTotals(earnings, params.period, params.currency)} />}
        <SectionHeader title={t('fees.adjustments')} detail={t('earnings.periods.allTime')} />
      </PagedCardList>
    </Screen>
  );
}

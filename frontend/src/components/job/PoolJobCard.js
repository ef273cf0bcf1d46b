import { PaymentMethod } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAmount, joinDetails } from '../../i18n/format';
import { formatRouteDistance } from '../../i18n/formatJob';
import { SPACING } from '../../theme';
import { Badge, Card, Column, Divider, Row, Typography } from '../ui';
import { getPoolRibbonTone, PoolRibbon } from './PoolRibbon';
import { RouteSummary } from './RouteSummary';

const MAX_INLINE_AMOUNT_LENGTH = 9;

const PAYMENT_BADGES = {
  [PaymentMethod.CARD]: { tone: 'neutral', icon: 'card-outline' },
  [PaymentMethod.CASH]: { tone: 'success', icon: 'cash-outline' },
};

/** An open job, which opens on a tap. `ribbon`, a CardRibbon, replaces the urgent or offered ribbon. */
export const PoolJobCard = memo(function PoolJobCard({ job, ribbon, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const earningsText = formatAmount(job.earnings, job.currency);

  const amounts = (
    <Column align="flex-end" style={styles.amounts}>
      <Typography variant="amount">{earningsText}</Typography>
      <Typography variant="small" color="textSecondary">
        {job.fee > 0 ? t('job.fee', { fee: formatAmount(job.fee, job.currency) }) : t('job.noFee')}
      </Typography>
    </Column>
  );
  return (
    <Card
      isFlush
      tone={ribbon ? undefined : getPoolRibbonTone(job)}
      style={style}
      onPress={() => navigation.push('Job', { jobId: job.id })}
    >
      {ribbon ?? <PoolRibbon job={job} />}
      <Column style={styles.body}>
        <RouteSummary job={job} trailing={amounts} isTrailingWide={earningsText.length > MAX_INLINE_AMOUNT_LENGTH} />
        <Divider />
        <Row>
          <Typography variant="small" color="textSecondary" style={styles.details}>
            {joinDetails(
              formatRouteDistance(job),
              t('job.passengerCount', { count: job.passengers }),
              t(`job.vehicleClasses.${job.vehicleClass}`),
            )}
          </Typography>
          <Badge {...PAYMENT_BADGES[job.paymentMethod]} label={t(`job.paymentMethods.${job.paymentMethod}`)} />
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  amounts: { gap: 6, marginBottom: SPACING.xs },
  details: { flex: 1 },
});

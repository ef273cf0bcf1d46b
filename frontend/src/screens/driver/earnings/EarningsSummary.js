import { useTranslation } from 'react-i18next';
import { Column, Gradient, Icon, Row, Typography } from '../../../components/ui';
import { formatAmount } from '../../../i18n/format';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';

const MAX_LARGE_AMOUNT_LENGTH = 11;

function MethodTotal({ icon, label, amount, description }) {
  const styles = useStyles();
  return (
    <Column accessible style={styles.method}>
      <Row>
        <Icon name={icon} size={16} color="onGradient" />
        <Typography variant="smallSemibold" color="onGradient">
          {label}
        </Typography>
      </Row>
      <Typography variant="amount" color="onGradient">
        {amount}
      </Typography>
      <Typography variant="caption" color="onGradientSecondary">
        {description}
      </Typography>
    </Column>
  );
}

export function EarningsSummary({ title, totals: { currency, jobCount, cardNet, cashGross, cashFees } }) {
  const { t } = useTranslation();
  const total = formatAmount(cardNet + cashGross, currency);
  return (
    <Gradient isCard>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Typography variant="sectionLabel" color="onGradientSecondary">
            {title}
          </Typography>
          <Typography variant="small" color="onGradientSecondary">
            {t('job.jobCount', { count: jobCount })}
          </Typography>
        </Row>
        <Typography variant={total.length > MAX_LARGE_AMOUNT_LENGTH ? 'amountTotal' : 'amountLarge'} color="onGradient">
          {total}
        </Typography>
      </Column>
      <Row align="stretch" isWrapping>
        <MethodTotal
          icon="card-outline"
          label={t('job.paymentMethods.card')}
          amount={formatAmount(cardNet, currency)}
          description={t('earnings.afterFees')}
        />
        <MethodTotal
          icon="cash-outline"
          label={t('job.paymentMethods.cash')}
          amount={formatAmount(cashGross, currency)}
          description={t('earnings.beforeFees', { fees: formatAmount(cashFees, currency) })}
        />
      </Row>
    </Gradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  method: {
    flexGrow: 1,
    minWidth: '48%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.gradientInset,
  },
}));

import { getNetEarnings } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Typography } from '../../../components/ui';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { formatNetCalculation } from '../../../i18n/formatJob';
import { MIN_TEXT_COLUMN_WIDTH } from '../../../theme';

export function NetEarningsCard({ job }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row isWrapping>
        <Column isFlexible style={{ minWidth: MIN_TEXT_COLUMN_WIDTH }}>
          <Typography variant="bodySemibold">
            {joinDetails(t('job.youKeep'), t(`job.paymentMethods.${job.paymentMethod}`))}
          </Typography>
          <Typography variant="small" color="textSecondary">
            {formatNetCalculation(job)}
          </Typography>
        </Column>
        <Typography variant="amount">{formatAmount(getNetEarnings(job), job.currency)}</Typography>
      </Row>
    </Card>
  );
}

import { getNetEarnings, isInLastHour } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Divider, Row, Typography } from '../../../components/ui';
import { formatAmount, formatTime } from '../../../i18n/format';
import { formatConfirmationDeadline, formatNetCalculation } from '../../../i18n/formatJob';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';

function CommitmentBanner({ job, now }) {
  const { t } = useTranslation();
  if (isInLastHour(job, now)) {
    return (
      <Banner
        tone="danger"
        icon="flash"
        title={t('take.urgentTitle')}
        message={t('take.urgentMessage', { time: formatTime(job.pickupAt, job.tz) })}
      />
    );
  }
  return (
    <Banner
      icon="alarm-outline"
      title={t('take.deadlineTitle', { deadline: formatConfirmationDeadline(job, now) })}
      message={job.fee > 0 ? t('take.deadlineMessage') : t('take.deadlineMessageWithoutFee')}
    />
  );
}

/** What the driver pays, keeps and commits to by taking `job`. */
export function FeeSummary({ job, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Column gap="md" style={styles.amounts}>
        <Row justify="space-between" align="baseline" isWrapping>
          <Typography variant="bodySemibold">{t('take.payNow')}</Typography>
          <Typography variant="amountLarge">{formatAmount(job.fee, job.currency)}</Typography>
        </Row>
        <Divider />
        <Row justify="space-between" isWrapping>
          <Typography variant="small" color="textSecondary">
            {formatNetCalculation(job)}
          </Typography>
          <Typography variant="smallSemibold">{`${t('job.youKeep')} ${formatAmount(getNetEarnings(job), job.currency)}`}</Typography>
        </Row>
      </Column>
      <CommitmentBanner job={job} now={now} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  amounts: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.background },
}));

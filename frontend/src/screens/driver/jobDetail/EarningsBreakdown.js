import { getNetEarnings, JobStatus } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Column, DescriptionList, Divider, Row, Typography } from '../../../components/ui';
import { formatAmount } from '../../../i18n/format';

/** What the driver would keep of an open job, or kept of one that they completed. Renders nothing otherwise. */
export function EarningsBreakdown({ job }) {
  const { t } = useTranslation();
  const isOpen = job.status === JobStatus.OPEN;
  const isCompletedByDriver = job.status === JobStatus.COMPLETED && Boolean(job.driverId);
  if (!isOpen && !isCompletedByDriver) {
    return null;
  }
  const items = [
    { label: t(`job.earningsByMethod.${job.paymentMethod}`), value: formatAmount(job.earnings, job.currency) },
    { label: isOpen ? t('take.feeToTake') : t('job.feePaid'), value: formatAmount(-job.fee, job.currency) },
  ];
  return (
    <Column gap="md">
      <DescriptionList items={items} />
      <Divider />
      <Row justify="space-between" isWrapping>
        <Typography variant="heading3">{isOpen ? t('job.youKeep') : t('job.youEarned')}</Typography>
        <Typography variant="amountTotal">{formatAmount(getNetEarnings(job), job.currency)}</Typography>
      </Row>
    </Column>
  );
}

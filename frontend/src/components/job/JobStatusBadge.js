import { JobStatus } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const TONES_BY_STATUS = {
  [JobStatus.OPEN]: 'neutral',
  [JobStatus.TAKEN]: 'warning',
  [JobStatus.ARRIVING]: 'success',
  [JobStatus.EN_ROUTE]: 'primary',
  [JobStatus.PICKED_UP]: 'primary',
  [JobStatus.PROBLEM]: 'danger',
  [JobStatus.COMPLETED]: 'success',
  [JobStatus.CANCELLED]: 'neutral',
};

export function JobStatusBadge({ status, isOutlined }) {
  const { t } = useTranslation();
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`job.statuses.${status}`)} isOutlined={isOutlined} />;
}

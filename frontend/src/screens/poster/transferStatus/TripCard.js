import { getNetEarnings } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { JobNotes, RouteStops, TripFacts } from '../../../components/job';
import { Card, Column, DescriptionList, Divider, Row, Typography } from '../../../components/ui';
import { formatAmount, formatPhone, joinDetails } from '../../../i18n/format';
import { CallButton } from './CallButton';

/** What the poster entered: passenger, addresses, trip and price. */
export function TripCard({ job }) {
  const { t } = useTranslation();
  const amounts = [
    { label: t(`job.earningsByMethod.${job.paymentMethod}`), value: formatAmount(job.earnings, job.currency) },
    { label: t('jobForm.fee'), value: formatAmount(job.fee, job.currency) },
    { label: t('jobForm.driverKeeps'), value: formatAmount(getNetEarnings(job), job.currency) },
  ];
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Typography role="heading" variant="heading3">
            {job.passengerName}
          </Typography>
          <Typography variant="small" color="textSecondary">
            {joinDetails(t('transfer.passenger'), job.passengerPhone && formatPhone(job.passengerPhone))}
          </Typography>
        </Column>
        <CallButton name={job.passengerName} phone={job.passengerPhone} />
      </Row>
      <Divider />
      <RouteStops job={job} />
      <TripFacts job={job} />
      <JobNotes job={job} />
      <DescriptionList items={amounts} />
    </Card>
  );
}

import { JobEventType, JobStatus, PaymentMethod } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobNotes, JobTimeline } from '../../../components/job';
import { Banner, Card, Column, Typography } from '../../../components/ui';
import { formatAmount } from '../../../i18n/format';
import { splitAddress } from '../../../i18n/formatJob';
import { SPACING } from '../../../theme';
import { DraftPhotoCard } from '../camera/DraftPhotoCard';
import { NetEarningsCard } from './NetEarningsCard';
import { PassengerRow } from './PassengerRow';
import { ArrivalRow } from './route/ArrivalRow';
import { NextStopMap } from './route/NextStopMap';
import { useRouteProgress } from './route/useRouteProgress';

function DropoffCard({ job }) {
  const { t } = useTranslation();
  const progress = useRouteProgress(job);
  const { title, subtitle } = splitAddress(job.dropoffAddress);
  return (
    <Card isFlush>
      <NextStopMap job={job} progress={progress} style={styles.map} />
      <Column gap="md" style={styles.body}>
        <Column>
          <Typography variant="caption" color="textSecondary">
            {t('job.dropoff')}
          </Typography>
          <Typography role="heading" variant="heading2">
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography variant="small" color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </Column>
        <ArrivalRow job={job} progress={progress} />
      </Column>
    </Card>
  );
}

/** The way to the drop-off and what is needed there, while the passenger is on board. */
export function OnBoardCards({ job }) {
  const { t } = useTranslation();
  return (
    <>
      <DropoffCard job={job} />
      {job.paymentMethod === PaymentMethod.CASH && (
        <Banner
          tone="success"
          icon="cash-outline"
          title={t('jobNotices.cash', { amount: formatAmount(job.earnings, job.currency) })}
        />
      )}
      {job.status === JobStatus.PICKED_UP && <DraftPhotoCard job={job} eventType={JobEventType.DROPPED_OFF} />}
      <JobTimeline job={job} />
      <Card>
        <PassengerRow job={job} />
      </Card>
      <JobNotes job={job} />
      <NetEarningsCard job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 152 },
  body: { padding: SPACING.lg },
});

import { getReportedEarnings, isAwaitingConfirmation, JobStatus } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { JobStatusBadge, PickupTime } from '../../../components/job';
import { Column, Icon, Row, Touchable, Typography } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { formatConfirmationDeadline, formatRoute } from '../../../i18n/formatJob';
import { SPACING } from '../../../theme';

function describeJob(job) {
  if (job.status === JobStatus.CANCELLED) {
    return undefined;
  }
  if (isAwaitingConfirmation(job)) {
    return i18n.t('job.confirmBy', { deadline: formatConfirmationDeadline(job, job.pickupAt) });
  }
  return i18n.t(`calendar.amounts.${job.paymentMethod}`, {
    amount: formatAmount(getReportedEarnings(job), job.currency),
  });
}

export function CalendarJobItem({ job }) {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.item} onPress={() => navigation.navigate('Job', { jobId: job.id })}>
      <PickupTime job={job} />
      <Column isFlexible gap="xs">
        <Typography variant="stopTitle">{formatRoute(job)}</Typography>
        <Row isWrapping>
          <JobStatusBadge status={job.status} />
          <Typography variant="small" color="textSecondary" style={styles.description}>
            {describeJob(job)}
          </Typography>
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  description: { flexShrink: 1 },
  chevron: { alignSelf: 'center' },
});

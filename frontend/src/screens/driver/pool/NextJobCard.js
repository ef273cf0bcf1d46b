import { getLocalDate, isActive, isAwaitingConfirmation, isUnderway } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobStatusBadge } from '../../../components/job';
import { Badge, Gradient, Icon, Row, Skeleton, Touchable, Typography } from '../../../components/ui';
import { useActiveJobs } from '../../../hooks/useDriverJobs';
import { useQueuedJobs } from '../../../hooks/useOfflineQueue';
import { formatDay, formatTime, joinDetails } from '../../../i18n/format';
import { formatConfirmationDeadline, formatRoute } from '../../../i18n/formatJob';
import { SPACING, ThemeOverride } from '../../../theme';

/** The driver's current or next job, with its confirmation deadline. Renders nothing without one. */
export function NextJobCard({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isFetched } = useActiveJobs();
  const activeJobs = useQueuedJobs(data ?? []).filter(isActive);
  const job = activeJobs.find(isUnderway) ?? activeJobs[0];

  if (!job) {
    return data || isFetched ? null : <Skeleton height={80} />;
  }
  const isToday = getLocalDate(job.pickupAt, job.tz) === getLocalDate(now, job.tz);
  const label = isUnderway(job) ? t('pool.currentJob') : t('pool.nextJob');
  return (
    <Touchable onPress={() => navigation.navigate('Job', { jobId: job.id })}>
      <Gradient isCard style={styles.card}>
        <Row justify="space-between" isWrapping>
          <Typography variant="sectionLabel" color="onGradientSecondary">
            {isToday ? label : joinDetails(t('pool.next'), formatDay(job.pickupAt, job.tz, now))}
          </Typography>
          <ThemeOverride value="light">
            {isAwaitingConfirmation(job) ? (
              <Badge
                tone="warning"
                icon="alarm-outline"
                label={t('job.confirmBy', { deadline: formatConfirmationDeadline(job, job.pickupAt) })}
              />
            ) : (
              <JobStatusBadge status={job.status} />
            )}
          </ThemeOverride>
        </Row>
        <Row gap="md">
          <Typography variant="heading3" color="onGradient">
            {formatTime(job.pickupAt, job.tz)}
          </Typography>
          <Typography variant="stopTitle" color="onGradient" numberOfLines={3} style={styles.route}>
            {formatRoute(job)}
          </Typography>
          <Icon name="chevron-forward" size={18} color="onGradient" />
        </Row>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  route: { flex: 1 },
});

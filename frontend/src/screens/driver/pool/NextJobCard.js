import { getLocalDate, isActive, isAwaitingConfirmation, isConfirmationOpen, isUnderway } from '@kerbline/domain';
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

function OwnJobCard({ job, label, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = getLocalDate(job.pickupAt, job.tz) === getLocalDate(now, job.tz);
  return (
    <Touchable onPress={() => navigation.navigate('Job', { jobId: job.id })}>
      <Gradient isCard style={styles.card}>
        <Row justify="space-between" isWrapping>
          <Typography variant="sectionLabel" color="onGradientSecondary">
            {isToday || isUnderway(job) ? label : joinDetails(t('pool.next'), formatDay(job.pickupAt, job.tz, now))}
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

/** The driver's current or next job. A later job that awaits their confirmation now gets a second card. */
export function NextJobCard({ now }) {
  const { t } = useTranslation();
  const { data, isFetched } = useActiveJobs();
  const activeJobs = useQueuedJobs(data ?? []).filter(isActive);
  const firstJob = activeJobs.find(isUnderway) ?? activeJobs[0];
  const unconfirmedJob = activeJobs.find((job) => isAwaitingConfirmation(job) && isConfirmationOpen(job, now));

  if (!firstJob) {
    return data || isFetched ? null : <Skeleton height={80} />;
  }
  return (
    <>
      <OwnJobCard job={firstJob} label={isUnderway(firstJob) ? t('pool.currentJob') : t('pool.nextJob')} now={now} />
      {unconfirmedJob && unconfirmedJob !== firstJob && (
        <OwnJobCard job={unconfirmedJob} label={t('job.statuses.taken')} now={now} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  route: { flex: 1 },
});

import { getAttentionReason, JobStatus } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobStatusBadge, PlateBadge, RouteSummary } from '../../../components/job';
import { Card, Column, Divider, Icon, Row, Typography } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { formatAge, formatAmount, joinDetails } from '../../../i18n/format';
import { SPACING, TONES } from '../../../theme';
import { formatDriverName } from '../formatPostedJob';
import { findJobFlag } from './jobFlags';

function JobFlag({ tone, icon, label }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={TONES[tone].text} />
      <Typography variant="smallSemibold" color={TONES[tone].text} style={styles.shrinking}>
        {label}
      </Typography>
    </Row>
  );
}

function Assignee({ job }) {
  const { t } = useTranslation();
  if (!job.driver) {
    return (
      <Typography variant="small" color="textSecondary">
        {joinDetails(
          t(job.status === JobStatus.OPEN ? 'posted.noDriverYet' : 'posted.noDriver'),
          formatAmount(job.earnings, job.currency),
        )}
      </Typography>
    );
  }
  return (
    <Row isWrapping style={styles.shrinking}>
      <Typography variant="smallSemibold" numberOfLines={2} style={styles.shrinking}>
        {formatDriverName(job)}
      </Typography>
      {job.driver.plate && <PlateBadge plate={job.driver.plate} />}
    </Row>
  );
}

export function PostedJobCard({ job, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const flag = findJobFlag(job, now);
  return (
    <Card
      tone={getAttentionReason(job, now) ? flag.tone : undefined}
      style={styles.card}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    >
      <RouteSummary job={job} trailing={<JobStatusBadge status={job.status} />} />
      <Column gap="xs" style={[styles.details, !isNarrow && styles.indented]}>
        <Typography variant="small" color="textSecondary" numberOfLines={2} style={styles.passenger}>
          {joinDetails(job.passengerName, job.flightNumber)}
        </Typography>
        {flag && <JobFlag {...flag} />}
      </Column>
      <Divider />
      <Row isWrapping justify="space-between">
        <Assignee job={job} />
        <Typography variant="caption" color="textSecondary">
          {t('posted.updated', { age: formatAge(job.updatedAt, now) })}
        </Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  details: { marginTop: -SPACING.sm },
  // These two margins align the details with the dots and the text of RouteSummary.
  indented: { marginLeft: 61 },
  passenger: { marginLeft: 20 },
  shrinking: { flexShrink: 1 },
});

import { JobEventType } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  DescriptionList,
  Divider,
  FieldMessage,
  LightStatusBar,
  Screen,
  useScreenInsets,
} from '../../../components/ui';
import { useReturnJobs } from '../../../hooks/useReturnJobs';
import { formatAmount, formatDistance } from '../../../i18n/format';
import { createThemedStyles, SPACING } from '../../../theme';
import { UnsentStageNotice } from '../activeJob/notices/UnsentStageNotice';
import { QueueStatusBanner } from '../activeJob/QueueStatusBanner';
import { ReturnJobList } from '../activeJob/ReturnJobList';
import { CompletionHero, HERO_OVERLAP } from './CompletionHero';

function EvidenceStatus({ dropoffEvent: { lat, hasLocationMismatch, distanceMeters } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!Number.isFinite(lat)) {
    return (
      <FieldMessage style={styles.evidenceStatus} tone="neutral" message={t('jobCompleted.sentWithoutLocation')} />
    );
  }
  if (hasLocationMismatch) {
    const distance = formatDistance(distanceMeters / 1000);
    return (
      <FieldMessage
        style={styles.evidenceStatus}
        tone="neutral"
        message={t('jobCompleted.sentWithMismatch', { distance })}
      />
    );
  }
  return <FieldMessage style={styles.evidenceStatus} tone="success" message={t('jobCompleted.sent')} />;
}

function CompletionFooter({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [returnJob] = useReturnJobs(job.id);
  return (
    <>
      {returnJob && (
        <Button
          label={t('jobCompleted.viewReturnJob')}
          onPress={() => navigation.push('Job', { jobId: returnJob.id })}
        />
      )}
      <Button
        variant={returnJob ? 'link' : 'primary'}
        label={t('jobCompleted.backToPool')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Pool' })}
      />
    </>
  );
}

export function JobCompletedScreen({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const dropoffEvent = job.events?.find(({ type }) => type === JobEventType.DROPPED_OFF);
  const amounts = [
    { label: t(`job.earningsByMethod.${job.paymentMethod}`), value: formatAmount(job.earnings, job.currency) },
    job.fee > 0 && { label: t('job.feePaid'), value: formatAmount(-job.fee, job.currency) },
  ];

  return (
    <Screen footer={<CompletionFooter job={job} />}>
      <LightStatusBar />
      <View style={[styles.statusBarFill, { height: insets.top, marginTop: -insets.top }]} />
      <ScrollView bounces={false}>
        <CompletionHero job={job} dropoffEvent={dropoffEvent} />
        <Column gap="md" style={styles.content}>
          <UnsentStageNotice job={job} />
          <QueueStatusBanner jobId={job.id} />
          <Card>
            <DescriptionList items={amounts.filter(Boolean)} />
            {dropoffEvent && !dropoffEvent.isQueued && (
              <>
                <Divider />
                <EvidenceStatus dropoffEvent={dropoffEvent} />
              </>
            )}
          </Card>
          <ReturnJobList job={job} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  evidenceStatus: { paddingHorizontal: 0 },
  statusBarFill: { backgroundColor: colors.gradientStart },
  content: { marginTop: -HERO_OVERLAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));

import { Actor, canTransition, JobEventType } from '@kerbline/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Row } from '../../../components/ui';
import { useActiveJobs } from '../../../hooks/useDriverJobs';
import { useQueuedJobs, useRecordEvent } from '../../../hooks/useOfflineQueue';
import { formatConfirmationDeadline } from '../../../i18n/formatJob';

/** Confirms the job `jobId` from its reminder, and then shows whether the backend has the confirmation. */
export function ReminderAction({ jobId, now, style }) {
  const { t } = useTranslation();
  const recordEvent = useRecordEvent();
  const { data: activeJobs = [] } = useActiveJobs();
  const job = useQueuedJobs(activeJobs).find(({ id }) => id === jobId);
  const mutation = useMutation({
    mutationFn: () => recordEvent(job, { type: JobEventType.ARRIVING }),
  });

  if (!job) {
    return null;
  }
  if (job.isConfirmationQueued) {
    return (
      <Banner
        icon="time-outline"
        title={t('timeline.notConfirmedYet')}
        message={t('confirmation.queued', { deadline: formatConfirmationDeadline(job, now) })}
        style={style}
      />
    );
  }
  if (job.arrivalConfirmedAt) {
    return (
      <Row style={style}>
        <Badge tone="success" icon="checkmark" label={t('job.statuses.arriving')} />
      </Row>
    );
  }
  const canConfirm = canTransition(job, { type: JobEventType.ARRIVING, actor: Actor.DRIVER }, now);
  return canConfirm ? (
    <Button
      label={t('activeJob.actions.arriving')}
      isBusy={mutation.isPending}
      style={style}
      onPress={() => mutation.mutate()}
    />
  ) : null;
}

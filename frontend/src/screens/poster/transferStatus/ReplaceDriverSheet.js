import { isUrgent, JobEventType, JobStatus, notesSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/form';
import { RequestSheet } from '../../../components/RequestSheet';
import { Typography } from '../../../components/ui';
import { formatProblemTitle } from '../formatPostedJob';
import { FeeOutcomeBanner } from './FeeOutcomeBanner';
import { usePosterEventForm } from './usePosterEventForm';

const replacementSchema = z.object({ reason: notesSchema });

export function ReplaceDriverSheet({ job, now, onClose }) {
  const { t } = useTranslation();
  const defaultReason =
    job.status === JobStatus.PROBLEM ? formatProblemTitle(job) : t('transfer.replace.defaultReason');
  const { form, mutation, submitForm } = usePosterEventForm({
    job,
    type: JobEventType.RELEASED_MANUAL,
    schema: replacementSchema,
    defaultValues: { reason: defaultReason },
    successMessage: t('transfer.replace.done'),
    onSent: onClose,
  });
  const willBeUrgent = isUrgent({ ...job, status: JobStatus.OPEN, releasedAt: now });
  return (
    <RequestSheet
      isDestructive
      title={t('transfer.replace.title')}
      confirmLabel={t('transfer.replace.confirm')}
      cancelLabel={t('transfer.replace.keep')}
      isBusy={mutation.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FeeOutcomeBanner job={job} now={now} />
      <Typography color="textSecondary">
        {t(willBeUrgent ? 'transfer.replace.urgentMessage' : 'transfer.replace.message')}
      </Typography>
      <FormTextField form={form} name="reason" label={t('transfer.reason')} />
    </RequestSheet>
  );
}

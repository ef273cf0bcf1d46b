import { createOptionalSchema, JobEventType, notesSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/form';
import { RequestSheet } from '../../../components/RequestSheet';
import { Typography } from '../../../components/ui';
import { FeeOutcomeBanner } from './FeeOutcomeBanner';
import { usePosterEventForm } from './usePosterEventForm';

const cancellationSchema = z.object({ reason: createOptionalSchema(notesSchema) });

export function CancelSheet({ job, now, onClose }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = usePosterEventForm({
    job,
    type: JobEventType.CANCELLED,
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    successMessage: t('transfer.cancel.done'),
    onSent: onClose,
  });
  return (
    <RequestSheet
      isDestructive
      title={t('transfer.cancel.title')}
      confirmLabel={t('transfer.cancel.confirm')}
      cancelLabel={t('transfer.cancel.keep')}
      isBusy={mutation.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FeeOutcomeBanner job={job} now={now} />
      <Typography color="textSecondary">
        {t(job.driver ? 'transfer.cancel.assignedMessage' : 'transfer.cancel.openMessage')}
      </Typography>
      <FormTextField form={form} name="reason" label={t('transfer.reason')} placeholder={t('jobForm.optional')} />
    </RequestSheet>
  );
}

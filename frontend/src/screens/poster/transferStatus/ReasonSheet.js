import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/form';
import { RequestSheet } from '../../../components/RequestSheet';
import { Typography } from '../../../components/ui';
import { FeeOutcomeBanner } from './FeeOutcomeBanner';
import { usePosterEventForm } from './usePosterEventForm';

/**
 * Confirms a poster's event of `type` that takes `job` from its driver: the fee outcome, a `message` and the reason.
 * `translationPrefix` is the group with the texts `title`, `confirm`, `keep`, `done` and `reasonHint`.
 */
export function ReasonSheet({ job, now, type, translationPrefix, message, reasonSchema, defaultReason = '', onClose }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = usePosterEventForm({
    job,
    type,
    schema: z.object({ reason: reasonSchema }),
    defaultValues: { reason: defaultReason },
    successMessage: t(`${translationPrefix}.done`),
    onSent: onClose,
  });
  return (
    <RequestSheet
      isDestructive
      title={t(`${translationPrefix}.title`)}
      confirmLabel={t(`${translationPrefix}.confirm`)}
      cancelLabel={t(`${translationPrefix}.keep`)}
      isBusy={mutation.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FeeOutcomeBanner job={job} now={now} />
      <Typography color="textSecondary">{message}</Typography>
      <FormTextField
        form={form}
        name="reason"
        label={t('transfer.reason')}
        placeholder={t(`${translationPrefix}.reasonHint`)}
      />
    </RequestSheet>
  );
}

import { createOptionalSchema, JobEventType, notesSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from './ReasonSheet';

export function CancelSheet({ job, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      job={job}
      type={JobEventType.CANCELLED}
      translationPrefix="transfer.cancel"
      message={t(job.driver ? 'transfer.cancel.assignedMessage' : 'transfer.cancel.openMessage')}
      reasonSchema={createOptionalSchema(notesSchema)}
      {...sheetProps}
    />
  );
}

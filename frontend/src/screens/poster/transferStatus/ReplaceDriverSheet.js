import { isUrgent, JobEventType, JobStatus, notesSchema } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { formatProblemTitle } from '../formatPostedJob';
import { ReasonSheet } from './ReasonSheet';

export function ReplaceDriverSheet({ job, now, onClose }) {
  const { t } = useTranslation();
  const willBeUrgent = isUrgent({ ...job, status: JobStatus.OPEN, releasedAt: now });
  return (
    <ReasonSheet
      job={job}
      now={now}
      type={JobEventType.RELEASED_MANUAL}
      translationPrefix="transfer.replace"
      message={t(willBeUrgent ? 'transfer.replace.urgentMessage' : 'transfer.replace.message')}
      reasonSchema={notesSchema}
      defaultReason={job.status === JobStatus.PROBLEM ? formatProblemTitle(job) : t('transfer.replace.defaultReason')}
      onClose={onClose}
    />
  );
}

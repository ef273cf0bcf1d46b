import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';

export function JobNotes({ job }) {
  const { t } = useTranslation();
  return job.notes ? (
    <Banner tone="neutral" icon="document-text-outline" title={t('job.notes')} message={job.notes} />
  ) : null;
}

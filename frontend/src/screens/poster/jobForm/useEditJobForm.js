import { FIELDS_LOCKED_WHILE_TAKEN, getEditErrors, getJobChanges, jobFieldsSchema, JobStatus } from '@kerbline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { editJob } from '../../../services/jobApi';
import { storeJob } from '../../../services/jobCache';
import { queryKeys } from '../../../services/queryKeys';
import { getServerNow } from '../../../services/serverClock';
import { showErrorToast, showSuccessToast } from '../../../services/toasts';
import { convertFormValues, createJobFormSchema } from './jobFormSchema';
import { buildEditValues } from './jobFormValues';

function takeSnapshot(job) {
  const values = buildEditValues(job);
  return {
    values,
    fields: jobFieldsSchema.parse(convertFormValues(values).fields),
    version: job.version,
    lockedFields: job.status === JobStatus.TAKEN ? FIELDS_LOCKED_WHILE_TAKEN : [],
  };
}

/**
 * The result of useApiForm for the live `job`. It sends only what the user changed since the form opened, so a save
 * after a conflict does not undo a change from elsewhere. `lockedFields` is also fixed then, so that the user can
 * still undo a change that has become forbidden.
 */
export function useEditJobForm(job) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [snapshot] = useState(() => takeSnapshot(job));

  async function sendValues(fields) {
    const changes = getJobChanges(snapshot.fields, fields);
    if (Object.keys(changes).length > 0) {
      storeJob(queryClient, await editJob(job.id, { ...changes, version: job.version }));
      showSuccessToast(t('jobForm.saved'));
    }
  }

  function handleError(error) {
    showErrorToast(error);
    queryClient.invalidateQueries({ queryKey: queryKeys.job(job.id) });
  }

  const schema = createJobFormSchema((fields) =>
    getEditErrors({ job, changes: getJobChanges(snapshot.fields, fields), now: getServerNow() }),
  );
  const apiForm = useApiForm({ schema, defaultValues: snapshot.values, sendValues, onError: handleError });
  const isSaving = apiForm.mutation.isPending || apiForm.mutation.isSuccess;
  return {
    ...apiForm,
    lockedFields: snapshot.lockedFields,
    hasConflict: job.version !== snapshot.version && !isSaving,
  };
}

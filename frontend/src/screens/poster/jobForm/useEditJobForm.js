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

function isEmpty(changes) {
  return Object.keys(changes).length === 0;
}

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
 *
 * A save whose response was lost may be stored. `isFailedSaveStored` is true once `job` shows that it is.
 */
export function useEditJobForm(job) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [snapshot] = useState(() => takeSnapshot(job));
  const [sentChanges, setSentChanges] = useState({});

  async function sendValues(fields) {
    // The fields of a failed save are sent again, even if the user has restored their original values.
    const resentFields = Object.fromEntries(Object.keys(sentChanges).map((field) => [field, fields[field]]));
    const changes = { ...resentFields, ...getJobChanges(snapshot.fields, fields) };
    if (!isEmpty(changes)) {
      setSentChanges(changes);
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
  const hasNewVersion = job.version !== snapshot.version && !isSaving;
  const isFailedSaveStored = hasNewVersion && !isEmpty(sentChanges) && isEmpty(getJobChanges(job, sentChanges));
  return {
    ...apiForm,
    lockedFields: snapshot.lockedFields,
    isFailedSaveStored,
    hasConflict: hasNewVersion && !isFailedSaveStored,
  };
}

import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useApiForm } from '../../../hooks/useApiForm';
import { sendJobEvent } from '../../../services/jobApi';
import { storeJob } from '../../../services/jobCache';
import { queryKeys } from '../../../services/queryKeys';
import { getServerNow } from '../../../services/serverClock';
import { showErrorToast, showSuccessToast } from '../../../services/toasts';

/** The result of useApiForm for a form whose values are the fields of a poster's event of `type` on `job`. */
export function usePosterEventForm({ job, type, schema, defaultValues, successMessage, onSent }) {
  const queryClient = useQueryClient();
  // The backend ignores a repeated id. So a retry of the same values reuses their id, and changed values get a new one.
  const [eventIdsByValues] = useState(() => new Map());

  function sendValues(values) {
    const key = JSON.stringify(values);
    if (!eventIdsByValues.has(key)) {
      eventIdsByValues.set(key, randomUUID());
    }
    return sendJobEvent(job.id, { ...values, id: eventIdsByValues.get(key), type, at: getServerNow() });
  }

  function handleSuccess(updatedJob) {
    storeJob(queryClient, updatedJob);
    onSent();
    showSuccessToast(successMessage);
  }

  function handleError(error) {
    showErrorToast(error);
    queryClient.invalidateQueries({ queryKey: queryKeys.job(job.id) });
  }

  return useApiForm({ schema, defaultValues, sendValues, onSuccess: handleSuccess, onError: handleError });
}

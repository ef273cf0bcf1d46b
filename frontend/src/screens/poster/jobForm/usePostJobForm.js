import { getJobChanges, getPostingErrors } from '@kerbline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { editJob, postJob } from '../../../services/jobApi';
import { storeJob } from '../../../services/jobCache';
import { getServerNow } from '../../../services/serverClock';
import { showSuccessToast } from '../../../services/toasts';
import { withdrawOffer } from '../../../services/withdrawOffer';
import { createJobFormSchema } from './jobFormSchema';

const postingSchema = createJobFormSchema((fields) => getPostingErrors(fields, getServerNow()));

/**
 * The result of useApiForm for one new job. Every attempt sends the same job id, so none can post a second job.
 *
 * After a lost response, the backend returns the job of the earlier attempt, and what the user changed since is sent
 * as an edit. `isPostedWithoutChanges` is true if that edit failed.
 */
export function usePostJobForm(defaultValues) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [jobId] = useState(() => randomUUID());
  const [isPosted, setIsPosted] = useState(false);

  async function sendValues({ offeredDriverId, ...fields }) {
    const postedJob = await postJob({ ...fields, id: jobId, offeredDriverId });
    setIsPosted(true);
    const changes = getJobChanges(postedJob, fields);
    const job =
      Object.keys(changes).length > 0 ? await editJob(jobId, { ...changes, version: postedJob.version }) : postedJob;
    return job.offeredDriverId && !offeredDriverId ? withdrawOffer(jobId) : job;
  }

  function handleSuccess(job, { offeredDriverId }) {
    // The API cannot offer a job that is already posted.
    const isOfferIgnored = Boolean(offeredDriverId) && ![job.offeredDriverId, job.driverId].includes(offeredDriverId);
    storeJob(queryClient, job);
    showSuccessToast(t('jobForm.posted'), isOfferIgnored ? t('jobForm.offerIgnored') : undefined);
  }

  const apiForm = useApiForm({ schema: postingSchema, defaultValues, sendValues, onSuccess: handleSuccess });
  return { ...apiForm, jobId, isPostedWithoutChanges: isPosted && apiForm.mutation.isError };
}

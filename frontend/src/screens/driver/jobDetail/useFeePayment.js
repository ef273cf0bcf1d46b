import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { i18n } from '../../../i18n';
import { storeJob } from '../../../services/jobCache';
import { confirmFeePayment, createFeePayment } from '../../../services/paymentApi';
import { queryKeys } from '../../../services/queryKeys';
import { showErrorToast, showSuccessToast } from '../../../services/toasts';

const CONFIRM_RETRY_DELAY_MS = 3000;

// Five minutes, after which the backend's monitor has settled the charge itself.
const MAX_CONFIRM_RETRY_COUNT = 100;

function isOutcomeUnknown({ status }) {
  return status === undefined || status === 429 || status >= 500;
}

/** Returns true if a rule forbids the take, so that another card would not help. */
function isTakeRejection(error) {
  return error.status === 409 && error.code !== 'payment_incomplete';
}

/**
 * Takes `job`: creates the payment, collects the card unless the fee is 0, and confirms.
 * `cardPayment` is set while the card sheet must be open. `rejection` is `{ code, isRefunded }`.
 */
export function useFeePayment(job, onTaken) {
  const queryClient = useQueryClient();
  const [cardPayment, setCardPayment] = useState(null);
  const [rejection, setRejection] = useState(null);

  function handleError(error, isCharged) {
    if (!isTakeRejection(error)) {
      showErrorToast(error);
      return;
    }
    setRejection({ code: error.code, isRefunded: isCharged });
    [queryKeys.job(job.id), queryKeys.pools, queryKeys.ownJobs].forEach((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    );
  }

  function handleTaken(takenJob) {
    storeJob(queryClient, takenJob);
    onTaken();
    showSuccessToast(i18n.t('take.taken'));
  }

  const confirmation = useMutation({
    mutationFn: (payment) => confirmFeePayment(payment.id),
    retry: (retryCount, error) => isOutcomeUnknown(error) && retryCount < MAX_CONFIRM_RETRY_COUNT,
    retryDelay: CONFIRM_RETRY_DELAY_MS,
    onSuccess: handleTaken,
    onError: (error) => handleError(error, job.fee > 0),
  });

  const creation = useMutation({
    mutationFn: () => createFeePayment(job),
    onSuccess: (payment) => (job.fee > 0 ? setCardPayment(payment) : confirmation.mutate(payment)),
    onError: (error) => handleError(error, false),
  });

  function handleCardResult(result) {
    setCardPayment(null);
    // A failure of the card sheet does not prove that nothing was charged, so the backend is asked then too.
    if (result !== 'cancelled') {
      confirmation.mutate(cardPayment);
    }
  }

  return {
    cardPayment,
    rejection,
    isBusy: creation.isPending || cardPayment !== null || confirmation.isPending,
    isOutcomeUnknown: confirmation.failureReason !== null && isOutcomeUnknown(confirmation.failureReason),
    startPayment: () => creation.mutate(),
    handleCardResult,
  };
}

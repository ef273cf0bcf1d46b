import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RequestSheet } from '../../../components/RequestSheet';
import { storeJob } from '../../../services/jobCache';
import { showErrorToast } from '../../../services/toasts';
import { withdrawOffer } from '../../../services/withdrawOffer';

export function WithdrawOfferSheet({ job, onClose }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: () => withdrawOffer(job.id),
    onSuccess(updatedJob) {
      storeJob(queryClient, updatedJob);
      onClose();
    },
    onError: (error) => showErrorToast(error),
  });
  return (
    <RequestSheet
      title={t('transfer.withdraw.title')}
      message={t('transfer.withdraw.message')}
      confirmLabel={t('transfer.withdraw.confirm')}
      cancelLabel={t('transfer.withdraw.keep')}
      isBusy={mutation.isPending}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmationSheet, Skeleton, SkeletonGroup } from '../../components/ui';
import { useStoreProfileFields } from '../../hooks/useProfileMutations';
import { translateErrorCode } from '../../i18n/errorMessages';
import { fetchDeletionStatus, requestDeletion } from '../../services/accountApi';
import { queryKeys } from '../../services/queryKeys';
import { showErrorToast } from '../../services/toasts';
import { CONTROL_HEIGHT } from '../../theme';

function DeletionConsequences({ query: { data: status, error, refetch } }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <Banner tone="danger" icon="refresh-outline" message={translateErrorCode(error.code)} onPress={() => refetch()} />
    );
  }
  if (!status) {
    return (
      <SkeletonGroup>
        <Skeleton height={CONTROL_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {status.openPostingCount > 0 && (
        <Banner icon="close-circle-outline" title={t('deletion.openPostings', { count: status.openPostingCount })} />
      )}
      {status.unfinishedJobCount > 0 ? (
        <Banner
          icon="time-outline"
          title={t('deletion.unfinishedJobs', { count: status.unfinishedJobCount })}
          message={t('deletion.unfinishedMessage')}
        />
      ) : (
        <Banner tone="danger" icon="trash-outline" message={t('deletion.immediate')} />
      )}
      {status.hasUnsettledMoney && (
        <Banner tone="neutral" icon="wallet-outline" message={t('deletion.unsettledMoney')} />
      )}
    </>
  );
}

export function DeletionSheet({ onRequested, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeProfileFields = useStoreProfileFields();
  const statusQuery = useQuery({ queryKey: queryKeys.deletionStatus, queryFn: fetchDeletionStatus, gcTime: 0 });
  const mutation = useMutation({
    mutationFn: requestDeletion,
    onSuccess: storeProfileFields,
    onError: (error) => showErrorToast(error),
  });

  const needsPayoutAccount = statusQuery.data?.needsPayoutAccount;

  function openBankAccount() {
    onClose();
    navigation.navigate('BankAccount');
  }

  return (
    <ConfirmationSheet
      isDestructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={needsPayoutAccount ? t('deletion.confirmWithoutPayout') : t('deletion.confirm')}
      isBusy={mutation.isPending}
      isDisabled={!statusQuery.isSuccess}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onRequested })}
      onClose={onClose}
    >
      {needsPayoutAccount && (
        <Banner
          tone="danger"
          icon="business-outline"
          title={t('deletion.addAccountTitle')}
          message={t('deletion.addAccountMessage')}
          onPress={openBankAccount}
        />
      )}
      <DeletionConsequences query={statusQuery} />
    </ConfirmationSheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RequestSheet } from '../../../components/RequestSheet';
import { useCurrentUser } from '../../../hooks/useProfile';
import { useStoreProfileFields } from '../../../hooks/useProfileMutations';
import { leaveFleet } from '../../../services/fleetApi';
import { showErrorToast } from '../../../services/toasts';

export function LeaveFleetSheet({ fleet, onClose }) {
  const { t } = useTranslation();
  const { fleets } = useCurrentUser();
  const storeProfileFields = useStoreProfileFields();
  const mutation = useMutation({
    mutationFn: () => leaveFleet(fleet.agencyId),
    onSuccess() {
      storeProfileFields({ fleets: fleets.filter(({ agencyId }) => agencyId !== fleet.agencyId) });
      onClose();
    },
    onError: (error) => showErrorToast(error),
  });
  return (
    <RequestSheet
      isDestructive
      title={t('memberships.leaveTitle')}
      message={t('memberships.leaveMessage', { companyName: fleet.companyName })}
      confirmLabel={t('memberships.leaveConfirm')}
      isBusy={mutation.isPending}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}

import { isAwaitingConfirmation } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmationSheet } from '../../components/ui';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useActiveJobs } from '../../hooks/useDriverJobs';
import { useUnsentItemCount } from '../../hooks/useOfflineQueue';
import { revokeSession } from '../../services/accountApi';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { localNotifications } = useAdapters();
  const { endSession } = useSession();
  const unsentItemCount = useUnsentItemCount();
  const { data: activeJobs = [] } = useActiveJobs();

  async function signOut() {
    // Signing out also works offline. The phone then forgets a token that the backend expires later.
    revokeSession().catch(() => {});
    await endSession();
    await localNotifications.cancelAll();
  }

  return (
    <ConfirmationSheet
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.confirmSignOut')}
      isDestructive={unsentItemCount > 0}
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentItemCount > 0 && (
        <Banner
          tone="danger"
          icon="cloud-upload-outline"
          title={t('profile.unsentTitle', { count: unsentItemCount })}
          message={t('profile.unsentMessage')}
        />
      )}
      {activeJobs.some(isAwaitingConfirmation) && (
        <Banner icon="alarm-outline" title={t('profile.unconfirmedTitle')} message={t('profile.unconfirmedMessage')} />
      )}
    </ConfirmationSheet>
  );
}

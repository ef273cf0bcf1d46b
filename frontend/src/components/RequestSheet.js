import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner, ConfirmationSheet } from './ui';

/** A ConfirmationSheet for an action that needs the backend. Offline, it is disabled and says why. */
export function RequestSheet({ children, ...sheetProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ConfirmationSheet isDisabled={!isOnline} {...sheetProps}>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('form.needsConnection')} />}
      {children}
    </ConfirmationSheet>
  );
}

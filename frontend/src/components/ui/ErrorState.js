import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded and is not cached. */
export function ErrorState({ isCompact, onRetry, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const content = isOnline
    ? {
        icon: 'alert-circle-outline',
        iconColor: 'dangerText',
        title: t('common.loadFailedTitle'),
        message: t('common.loadFailedMessage'),
      }
    : {
        icon: 'cloud-offline-outline',
        iconColor: 'warningText',
        title: t('common.offline'),
        message: t('common.notCachedMessage'),
      };
  return (
    <EmptyState isCompact={isCompact} {...content}>
      <Button label={t('common.tryAgain')} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}

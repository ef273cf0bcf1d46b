import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui';
import { useAdapters } from '../../../../context/AdaptersContext';
import { showErrorToast } from '../../../../services/toasts';
import { getNextStop } from './routeProgress';

/** Starts the phone's navigation app towards the next stop of `job`. */
export function NavigationButton({ job, ...buttonProps }) {
  const { t } = useTranslation();
  const { system } = useAdapters();

  function openNavigation() {
    system.openNavigation(getNextStop(job).point).catch(() => showErrorToast({ code: 'link_unsupported' }));
  }

  return (
    <Button
      variant="tonal"
      icon="navigate"
      label={t('activeJob.openNavigation')}
      onPress={openNavigation}
      {...buttonProps}
    />
  );
}

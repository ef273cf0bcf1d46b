import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { formatPhone } from '../../../i18n/format';
import { showErrorToast } from '../../../services/toasts';

/** Renders nothing without `phone`. On a device that cannot call, the toast shows the number. */
export function CallButton({ name, phone }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  if (!phone) {
    return null;
  }

  function startCall() {
    system.openUrl(`tel:${phone}`).catch(() => showErrorToast({ code: 'link_unsupported' }, formatPhone(phone)));
  }

  return (
    <IconButton icon="call-outline" color="primaryText" label={t('transfer.call', { name })} onPress={startCall} />
  );
}

import { useAdapters } from '../context/AdaptersContext';
import { formatPhone } from '../i18n/format';
import { showErrorToast } from '../services/toasts';

/** Returns `startCall(phone)`. On a device that cannot call, a toast shows the number. */
export function useStartCall() {
  const { system } = useAdapters();
  return function startCall(phone) {
    system.openUrl(`tel:${phone}`).catch(() => showErrorToast({ code: 'link_unsupported' }, formatPhone(phone)));
  };
}

import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useStartCall } from '../../../hooks/useStartCall';

/** Renders nothing without `phone`. */
export function CallButton({ name, phone }) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  if (!phone) {
    return null;
  }
  return (
    <IconButton
      icon="call-outline"
      color="primaryText"
      label={t('transfer.call', { name })}
      onPress={() => startCall(phone)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Typography } from './Typography';

/** Asks before an action with a consequence. Children, such as a Banner, follow the `message`. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isDisabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => onConfirm()}
      />
      <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      {Boolean(message) && <Typography color="textSecondary">{message}</Typography>}
      {children}
    </BottomSheet>
  );
}

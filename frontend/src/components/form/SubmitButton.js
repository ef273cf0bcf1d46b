import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Column, Typography } from '../ui';

/** A Button for an action that needs the backend. It is disabled offline, or with `disabledReason`, and says why. */
export function SubmitButton({ disabledReason, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reason = disabledReason ?? (isOnline ? undefined : t('form.needsConnection'));
  return (
    <Column gap="sm">
      {reason && (
        <Typography variant="small" color="textSecondary" align="center">
          {reason}
        </Typography>
      )}
      <Button isDisabled={Boolean(reason)} {...buttonProps} />
    </Column>
  );
}

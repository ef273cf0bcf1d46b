import { Button, Column, Typography } from '../../../components/ui';

/** A Button under one sentence that says what it does or, with `isLocked`, what enables it. */
export function HintedButton({ hint, isLocked, icon, ...buttonProps }) {
  return (
    <Column gap="sm">
      <Typography variant="small" color="textSecondary" align="center">
        {hint}
      </Typography>
      <Button icon={isLocked ? 'lock-closed' : icon} isDisabled={isLocked} {...buttonProps} />
    </Column>
  );
}

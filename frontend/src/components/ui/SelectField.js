import { Keyboard } from 'react-native';
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Column } from './Column';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Looks like a TextField, and opens a picker. `isFrameless` is for a cell of a card. */
export function SelectField({
  label,
  value,
  placeholder,
  error,
  leading,
  icon = 'chevron-down',
  iconColor = 'textSecondary',
  isFrameless,
  style,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();

  function openPicker() {
    // iOS would reopen the keyboard for the previous field when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Column gap="sm" style={style}>
      <Touchable
        aria-label={`${label}: ${value || placeholder}`}
        accessibilityHint={error}
        style={[styles.field, isFrameless ? styles.frameless : error && styles.invalid]}
        onPress={openPicker}
        {...touchableProps}
      >
        {leading}
        <Column style={styles.text}>
          <Typography variant="caption" color={error ? 'dangerText' : 'textSecondary'}>
            {label}
          </Typography>
          <Typography variant="input" color={value && !touchableProps.disabled ? 'text' : 'textSecondary'}>
            {value || placeholder}
          </Typography>
        </Column>
        <Icon name={icon} size={18} color={iconColor} />
      </Touchable>
      <FieldMessage message={error} style={isFrameless && styles.framelessMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  frameless: { borderRadius: RADIUS.card, borderColor: colors.transparent },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0px 0px 0px 1px ${colors.danger}` },
  text: { flexGrow: 1, flexShrink: 1 },
  framelessMessage: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));

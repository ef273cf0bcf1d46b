import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from '../../theme';
import { Column } from './Column';
import { FieldMessage } from './FieldMessage';
import { Typography } from './Typography';

/**
 * An input with its label inside the frame and its `error` below. `isFrameless` is for a cell of a card.
 *
 *   <TextField label="Email" value={email} error={emailError} onChangeText={setEmail} />
 */
export function TextField({ label, error, trailing, variant = 'input', isFrameless, style, onBlur, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const hasOutline = !isFrameless || isFocused;

  // The input extends under the label, so that the whole frame is its touch target.
  const paddingTop = SPACING.sm + TEXT_VARIANTS.caption.lineHeight * fontScale;
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const lineCount = useIsNarrowLayout() ? 3 : 2;
  const multilineHeight = paddingTop + lineCount * lineHeight * fontScale + SPACING.md;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="sm" style={style}>
      <View
        style={[
          styles.frame,
          isFrameless && styles.frameless,
          isFocused && styles.focused,
          error && hasOutline && styles.invalid,
        ]}
      >
        <Column isFlexible>
          <Typography
            aria-hidden
            variant="caption"
            color={error ? 'dangerText' : 'textSecondary'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Typography>
          <TextInput
            aria-label={label}
            accessibilityHint={error}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            keyboardAppearance={themeName}
            // The number pads of iOS have no return key. React Native adds a button, by default in English.
            inputAccessoryViewButtonLabel={inputProps.enterKeyHint === 'next' ? t('common.next') : t('common.done')}
            placeholderTextColor={colors.textSecondary}
            style={[
              styles.input,
              { fontFamily, fontSize, paddingTop },
              inputProps.multiline && [styles.multiline, { lineHeight, minHeight: multilineHeight }],
              inputProps.readOnly && styles.readOnly,
            ]}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...inputProps}
          />
        </Column>
        {trailing}
      </View>
      <FieldMessage message={error} style={isFrameless && styles.framelessMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  frameless: { borderRadius: RADIUS.card, borderColor: colors.transparent },
  focused: { borderColor: colors.primary, boxShadow: `inset 0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0px 0px 0px 1px ${colors.danger}` },
  label: { position: 'absolute', top: SPACING.sm, left: SPACING.lg - 1, right: SPACING.xs, pointerEvents: 'none' },
  input: {
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACING.lg - 1,
    paddingBottom: SPACING.sm,
    color: colors.text,
  },
  multiline: { textAlignVertical: 'top' },
  readOnly: { color: colors.textSecondary },
  framelessMessage: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A search input with a clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.frame, isFocused && styles.focused, style]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0px 0px 0px 1px ${colors.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    color: colors.text,
  },
}));

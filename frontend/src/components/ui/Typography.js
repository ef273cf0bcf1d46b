import { Text } from 'react-native';
import { formatUpperCase } from '../../i18n/format';
import { getMaxFontScale, TEXT_VARIANTS, useTheme } from '../../theme';

/**
 * All text. `color` is a token name. A `sectionLabel` takes one string.
 *
 *   <Typography variant="small" color="textSecondary">Fee €15.00</Typography>
 */
export function Typography({ variant = 'body', color = 'text', align, style, children, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {variant === 'sectionLabel' ? formatUpperCase(children) : children}
    </Text>
  );
}

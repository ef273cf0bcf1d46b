import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryFill', content: 'primaryText' },
  outline: { fill: 'surface', content: 'text', border: 'progressTrack' },
  danger: { fill: 'danger', content: 'onPrimary' },
  onGradient: { fill: 'onGradient', content: 'gradientStart' },
  gradientInset: { fill: 'gradientInset', content: 'onGradient' },
  link: { content: 'primaryText' },
  mutedLink: { content: 'textSecondary' },
  dangerLink: { content: 'dangerText' },
};

function getColorTokens(variant, isDisabled) {
  const tokens = VARIANTS[variant];
  return isDisabled ? { fill: tokens.fill && 'surfaceMuted', content: 'textSecondary' } : tokens;
}

/**
 * A busy button keeps its size and ignores taps. Link variants and `isCompact` buttons are 48 dp high.
 *
 *   <Button variant="tonal" icon="navigate" label="Open navigation" onPress={openNavigation} />
 */
export function Button({ label, icon, variant = 'primary', isCompact, isBusy, isDisabled, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { fill, content, border } = getColorTokens(variant, isDisabled);
  const isSmall = isCompact || !fill;

  return (
    <Touchable
      aria-label={label}
      aria-busy={Boolean(isBusy)}
      disabled={Boolean(isDisabled || isBusy)}
      style={[
        styles.button,
        isSmall && styles.small,
        !fill && styles.link,
        { backgroundColor: colors[fill], borderColor: colors[border ?? 'transparent'] },
        style,
      ]}
      {...touchableProps}
    >
      <Row justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} color={content} />}
        <Typography variant={isSmall ? 'bodySemibold' : 'heading3'} color={content} align="center" style={styles.label}>
          {label}
        </Typography>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.input },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

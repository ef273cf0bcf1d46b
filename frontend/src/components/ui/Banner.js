import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, useTheme } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * An inline notice with a `title`, a `message` or both. With `onPress` it is a button with a chevron.
 *
 *   <Banner tone="warning" icon="alarm-outline" title="Confirm by 13:30" message="…" />
 */
export function Banner({
  tone = 'warning',
  icon = 'information-circle-outline',
  title,
  message,
  onPress,
  style,
  children,
}) {
  const { colors } = useTheme();
  const { text, fill, border } = TONES[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      onPress={onPress}
    >
      <Icon name={icon} color={text} style={onPress ? styles.centered : styles.icon} />
      <Column isFlexible style={styles.centered}>
        {Boolean(title) && (
          <Typography variant="bodySemibold" color={text}>
            {title}
          </Typography>
        )}
        {Boolean(message) && (
          <Typography variant="small" color={text}>
            {message}
          </Typography>
        )}
        {children}
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} color={text} style={styles.centered} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  icon: { marginTop: 1 },
  centered: { alignSelf: 'center' },
});

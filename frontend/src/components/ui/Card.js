import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, TONES, useTheme } from '../../theme';
import { Touchable } from './Touchable';

/** A bordered surface. `tone` colours the border, `isFlush` removes the padding, and `onPress` makes it a button. */
export function Card({ tone, isFlush, style, ...containerProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const toneStyle = tone && { borderColor: colors[TONES[tone].border] };
  return (
    <Container style={[styles.card, isFlush ? styles.flush : styles.padded, toneStyle, style]} {...containerProps} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: 'hidden' },
}));

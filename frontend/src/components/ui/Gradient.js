import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../theme';

/** The brand gradient as a background, or with `isCard` as a card. Text on it uses the `onGradient` tokens. */
export function Gradient({ isCard, style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={[isCard && styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.gradientCard, padding: SPACING.lg, gap: SPACING.sm },
});

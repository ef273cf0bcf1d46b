import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** Lays out children vertically. `gap` is a SPACING key. With `isFlexible` it fills its parent's free space. */
export function Column({ gap, align, isFlexible, style, ...viewProps }) {
  return (
    <View style={[{ gap: SPACING[gap], alignItems: align }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

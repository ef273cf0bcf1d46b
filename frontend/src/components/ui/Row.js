import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/**
 * Lays out children horizontally. `gap` is a SPACING key.
 *
 *   <Row justify="space-between" isWrapping>…</Row>
 */
export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...viewProps }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, isWrapping && styles.wrapping, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACING.xs },
});

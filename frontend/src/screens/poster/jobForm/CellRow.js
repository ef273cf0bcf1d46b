import { StyleSheet, View } from 'react-native';
import { Column, Divider } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';

/** Two cells of a card, side by side, or stacked on a narrow layout. */
export function CellRow({ children: [firstCell, secondCell] }) {
  const isSideBySide = !useIsNarrowLayout();
  return (
    <View style={isSideBySide && styles.row}>
      <Column isFlexible={isSideBySide}>{firstCell}</Column>
      <Divider isVertical={isSideBySide} />
      <Column isFlexible={isSideBySide}>{secondCell}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

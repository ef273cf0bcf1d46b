import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';

/** A 1 dp rule. `isInset` indents it by the card padding. */
export function Divider({ isInset, isVertical }) {
  const styles = useStyles();
  return <View style={[isVertical ? styles.vertical : styles.horizontal, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));

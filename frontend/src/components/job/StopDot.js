import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';

/** The symbol of a stop: a ring for the pickup, a disc with `isDropoff`. */
export function StopDot({ isDropoff }) {
  const styles = useStyles();
  return <View style={[styles.dot, isDropoff && styles.filled]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, borderWidth: 2, borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
}));

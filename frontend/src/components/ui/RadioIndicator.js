import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';

/** The circle of a radio control. Its parent has the role and the state. */
export function RadioIndicator({ isSelected }) {
  const styles = useStyles();
  return <View style={[styles.circle, isSelected && styles.selected]} />;
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: 22, height: 22, borderRadius: RADIUS.full, borderWidth: 2, borderColor: colors.inputBorder },
  selected: { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.onPrimary },
}));

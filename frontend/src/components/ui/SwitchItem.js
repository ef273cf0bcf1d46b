import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';
import { ListItem } from './ListItem';
import { Touchable } from './Touchable';

/** A ListItem that is a switch as a whole, so that its touch target is the full row. */
export function SwitchItem({ isOn, isDisabled, onChange, ...itemProps }) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={itemProps.title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListItem {...itemProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.onPrimary },
}));

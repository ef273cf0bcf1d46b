import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';
import { Icon } from '../ui';

/** A driver's position on a map. */
export function VehicleMarker() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.disc}>
        <Icon name="car" size={17} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { padding: 10, borderRadius: RADIUS.full, backgroundColor: colors.mapHighlight },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

import { View } from 'react-native';
import { createThemedStyles, RADIUS, RAISED_SHADOW, SPACING } from '../../theme';
import { Typography } from '../ui';

export function StopMarker({ isDropoff }) {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <View style={[styles.ring, isDropoff && styles.disc]} />
    </View>
  );
}

/** Its transparent margin keeps it clear of the StopMarker at the same point. */
export function StopLabel({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.labelMargin}>
      <View style={styles.label}>
        <Typography variant="smallSemibold" numberOfLines={1} allowFontScaling={false}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.surface },
  ring: { width: 18, height: 18, borderRadius: RADIUS.full, borderWidth: 5, borderColor: colors.accent },
  disc: { backgroundColor: colors.accent },
  labelMargin: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xs },
  label: {
    maxWidth: 160,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.surfaceSelected,
    ...RAISED_SHADOW,
  },
}));

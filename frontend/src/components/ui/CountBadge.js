import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Typography } from './Typography';

const MAX_COUNT = 99;

/** An absolutely positioned unread count. Renders nothing for 0 or undefined. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Typography variant="captionSemibold" color="onPrimary" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));

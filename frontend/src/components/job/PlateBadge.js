import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { Typography } from '../ui';

export function PlateBadge({ plate, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.plate, style]}>
      <Typography variant="monoSmall">{plate}</Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plate: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.progressTrack,
  },
}));

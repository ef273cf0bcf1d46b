import { View } from 'react-native';
import { RADIUS, useTheme } from '../../theme';

/** One block of a loading state. Place blocks inside a SkeletonGroup. */
export function Skeleton({ width, height = 16, radius = RADIUS.card, style }) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.controlTrack }, style]} />;
}

import { View } from 'react-native';
import { splitAddress } from '../../i18n/formatJob';
import { SPACING } from '../../theme';
import { RouteStop } from './RouteStop';

/** The full pickup and drop-off addresses of `job`, each with an optional element at its right. */
export function RouteStops({ job, pickupTrailing, dropoffTrailing, gap = SPACING.md }) {
  return (
    <View>
      <RouteStop {...splitAddress(job.pickupAddress)} trailing={pickupTrailing} gap={gap} />
      <RouteStop isDropoff {...splitAddress(job.dropoffAddress)} trailing={dropoffTrailing} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildStopMarkers, FittedMap, VehicleMarker } from '../../../../components/map';
import { StopLabel } from '../../../../components/map/StopMarker';
import { SPACING } from '../../../../theme';
import { getNextStop } from './routeProgress';
import { SharingBadge } from './SharingBadge';
import { WholeRouteMap } from './WholeRouteMap';

// Leaves room for the stop's label at the right, and for the sharing badge at the bottom.
const PADDING = { left: 48, right: 104, bottom: 52 };
// About 100 m. The map follows the driver in steps, so that it holds still in traffic.
const FIT_KEY_DECIMALS = 3;

function buildMarkers({ name, point }, label, position) {
  const labelElement = (
    <View style={styles.label}>
      <StopLabel label={label} />
    </View>
  );
  return [
    ...buildStopMarkers({ point, isDropoff: name === 'dropoff' }),
    { id: label, point, anchor: { x: 0, y: 0.5 }, zIndex: 1, element: labelElement },
    { id: 'driver', point: position, zIndex: 3, element: <VehicleMarker /> },
  ];
}

/** The driver and the way to the next stop, or the whole route of `job` while `progress` is null. */
export function NextStopMap({ job, progress, topInset = 0, bottomInset = 0, ...mapProps }) {
  const { t } = useTranslation();
  if (!progress) {
    return <WholeRouteMap job={job} topInset={topInset} bottomInset={bottomInset} {...mapProps} />;
  }
  const { position, line } = progress;
  const stop = getNextStop(job);
  const roundedPosition = [position.lat, position.lng].map((degrees) => degrees.toFixed(FIT_KEY_DECIMALS));
  return (
    <FittedMap
      label={t('job.routeMap')}
      fitPoints={[position, stop.point, ...line.points]}
      fitKey={[line.id, topInset, ...roundedPosition].join()}
      padding={{ ...PADDING, top: topInset + SPACING.xxl, bottom: bottomInset + PADDING.bottom }}
      attributionInset={bottomInset}
      lines={[line]}
      markers={buildMarkers(stop, t(`job.${stop.name}`), position)}
      {...mapProps}
    >
      <SharingBadge job={job} bottomInset={bottomInset} />
    </FittedMap>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: SPACING.lg },
});

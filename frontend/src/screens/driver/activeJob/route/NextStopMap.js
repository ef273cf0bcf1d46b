import { useTranslation } from 'react-i18next';
import { buildStopMarkers, FittedMap, RouteMap, VehicleMarker } from '../../../../components/map';
import { getNextStop } from './routeProgress';
import { SharingBadge } from './SharingBadge';

const SIDE_PADDING = 56;
const BOTTOM_PADDING = 48;
// About 100 m. The map follows the driver in steps, so that it holds still in traffic.
const FIT_KEY_DECIMALS = 3;

/** The driver and the way to the next stop, or the whole route of `job` while `progress` is null. */
export function NextStopMap({ job, progress, padding, bottomInset = 0, ...otherProps }) {
  const { t } = useTranslation();
  const mapProps = {
    padding: { left: SIDE_PADDING, right: SIDE_PADDING, bottom: bottomInset + BOTTOM_PADDING, ...padding },
    attributionInset: bottomInset,
    children: <SharingBadge job={job} bottomInset={bottomInset} />,
    ...otherProps,
  };
  if (!progress) {
    return <RouteMap key={padding?.top} job={job} {...mapProps} />;
  }
  const { position, line } = progress;
  const { name, point } = getNextStop(job);
  const stopMarkers = buildStopMarkers({
    point,
    isDropoff: name === 'dropoff',
    label: name === 'pickup' ? t('job.pickup') : undefined,
    isLabelBelow: point.lat < position.lat,
  });
  const driverMarker = { id: 'driver', point: position, zIndex: 3, element: <VehicleMarker /> };
  return (
    <FittedMap
      label={t('job.routeMap')}
      fitPoints={[position, point, ...line.points]}
      fitKey={[
        line.id,
        padding?.top,
        position.lat.toFixed(FIT_KEY_DECIMALS),
        position.lng.toFixed(FIT_KEY_DECIMALS),
      ].join()}
      lines={[line]}
      markers={[...stopMarkers, driverMarker]}
      {...mapProps}
    />
  );
}

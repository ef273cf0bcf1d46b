import { getDropoffPoint, getPickupPoint } from '@kerbline/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedMap } from './FittedMap';
import { buildRouteLine, buildRouteMarkers } from './routeOverlays';
import { VehicleMarker } from './VehicleMarker';

// Leaves room for the stops' labels.
const LABEL_PADDING = { top: 52, right: 72, bottom: 52, left: 72 };

/** The route of `job` with both stops, and the driver at `driverPoint` if it is given. Other props go to FittedMap. */
export function RouteMap({ job, driverPoint, padding, ...mapProps }) {
  const { t } = useTranslation();
  const line = useMemo(() => buildRouteLine(job), [job]);
  const driverMarkers = driverPoint
    ? [{ id: 'driver', point: driverPoint, zIndex: 3, element: <VehicleMarker /> }]
    : [];
  const keyPoints = [getPickupPoint(job), getDropoffPoint(job), ...driverMarkers.map(({ point }) => point)];

  return (
    <FittedMap
      label={t('job.routeMap')}
      fitPoints={[...line.points, ...keyPoints]}
      fitKey={JSON.stringify([line.id, keyPoints])}
      padding={{ ...LABEL_PADDING, ...padding }}
      lines={[line]}
      markers={[...buildRouteMarkers(job), ...driverMarkers]}
      {...mapProps}
    />
  );
}

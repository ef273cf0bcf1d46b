import { decodeRoutePolyline, getDropoffPoint, getPickupPoint } from '@kerbline/domain';
import { projectPoint, unprojectPoint } from './mapViewport';
import { StopLabel, StopMarker } from './StopMarker';

const ARC_SEGMENT_COUNT = 32;
const ARC_HEIGHT_RATIO = 0.14;

/** Returns a dashed arc, which shows that the road between `origin` and `destination` is unknown. */
export function buildArcLine(id, origin, destination) {
  const start = projectPoint(origin);
  const end = projectPoint(destination);
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const points = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / ARC_SEGMENT_COUNT;
    const height = 4 * ARC_HEIGHT_RATIO * progress * (1 - progress);
    return unprojectPoint({
      x: start.x + deltaX * progress + deltaY * height,
      y: start.y + deltaY * progress - deltaX * height,
    });
  });
  return { id: `${id}:arc`, points, isDashed: true };
}

/** Returns the road route of `job`, or a dashed arc without one. */
export function buildRouteLine(job) {
  return job.routePolyline
    ? { id: job.id, points: decodeRoutePolyline(job.routePolyline) }
    : buildArcLine(job.id, getPickupPoint(job), getDropoffPoint(job));
}

/** Returns the markers of one stop: its symbol and, with `label`, a caption above or below it. */
export function buildStopMarkers({ point, isDropoff = false, label, isLabelBelow = false }) {
  const id = isDropoff ? 'dropoff' : 'pickup';
  const symbol = { id, point, zIndex: 2, element: <StopMarker isDropoff={isDropoff} /> };
  if (!label) {
    return [symbol];
  }
  const anchor = { x: 0.5, y: isLabelBelow ? 0 : 1 };
  return [
    symbol,
    { id: `${id}:${label}:${isLabelBelow}`, point, anchor, zIndex: 1, element: <StopLabel label={label} /> },
  ];
}

/** Returns the markers of both stops of `job`, with the area names on the sides that face away from the route. */
export function buildRouteMarkers(job) {
  const isNorthbound = job.dropoffLat > job.pickupLat;
  return [
    ...buildStopMarkers({ point: getPickupPoint(job), label: job.pickupArea, isLabelBelow: isNorthbound }),
    ...buildStopMarkers({
      point: getDropoffPoint(job),
      isDropoff: true,
      label: job.dropoffArea,
      isLabelBelow: !isNorthbound,
    }),
  ];
}

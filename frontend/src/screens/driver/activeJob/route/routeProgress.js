import {
  decodeRoutePolyline,
  estimateRoute,
  getDistanceKm,
  getDropoffPoint,
  getPickupPoint,
  getStageStatus,
  JobStatus,
} from '@kerbline/domain';
import { buildArcLine, projectPoint, unprojectPoint } from '../../../../components/map';

const MAX_ROUTE_OFFSET_KM = 0.25;

/** Returns `{ name, point }` of the stop that the driver goes to next. */
export function getNextStop(job) {
  return getStageStatus(job) === JobStatus.PICKED_UP
    ? { name: 'dropoff', point: getDropoffPoint(job) }
    : { name: 'pickup', point: getPickupPoint(job) };
}

function getLengthKm(points) {
  return points.slice(1).reduce((lengthKm, point, index) => lengthKm + getDistanceKm(points[index], point), 0);
}

function findNearestSegmentPoint(position, segmentStart, segmentEnd) {
  const [target, start, end] = [position, segmentStart, segmentEnd].map(projectPoint);
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const projection = ((target.x - start.x) * deltaX + (target.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return unprojectPoint({ x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

/** Returns the part of the road `route` that lies ahead of `position`, or null if the driver is not on it. */
function findRemainingRoad(route, position) {
  const routePoints = decodeRoutePolyline(route.routePolyline);
  let nearest = { offsetKm: Infinity };
  for (let index = 1; index < routePoints.length; index += 1) {
    const point = findNearestSegmentPoint(position, routePoints[index - 1], routePoints[index]);
    const offsetKm = getDistanceKm(position, point);
    if (offsetKm < nearest.offsetKm) {
      nearest = { point, offsetKm, nextIndex: index };
    }
  }
  if (nearest.offsetKm > MAX_ROUTE_OFFSET_KM) {
    return null;
  }
  const points = [nearest.point, ...routePoints.slice(nearest.nextIndex)];
  const distanceKm = getLengthKm(points);
  return {
    line: { id: 'road', points },
    distanceKm,
    durationMinutes: Math.max(1, (route.durationMinutes * distanceKm) / (getLengthKm(routePoints) || 1)),
    isDistanceApproximate: false,
  };
}

/**
 * Returns `{ position, line, distanceKm, durationMinutes, isDistanceApproximate }` from `position` to `destination`:
 * along the first of `routes` that the driver is on, or else estimated from the straight line.
 */
export function getRouteProgress(position, destination, routes) {
  const remainingRoad = routes
    .filter((route) => route?.routePolyline)
    .map((route) => findRemainingRoad(route, position))
    .find(Boolean);
  const estimate = { ...estimateRoute(position, destination), line: buildArcLine('estimate', position, destination) };
  return { position, ...(remainingRoad ?? estimate) };
}

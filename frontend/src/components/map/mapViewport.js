// Web Mercator. A camera is `{ center: { lat, lng }, zoom }`, and the world is 256 × 2^zoom dp wide.

const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const MAX_FIT_ZOOM = 15.5;
const MIN_FIT_SIZE = 40;

export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns `{ x, y }` in the unit square. */
export function projectPoint({ lat, lng }) {
  const latRadians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** Returns the point that is `offsetX` dp right of and `offsetY` dp below the centre of `camera`. */
export function getPointAtOffset({ center, zoom }, offsetX, offsetY) {
  const { x, y } = projectPoint(center);
  return unprojectPoint({ x: x + offsetX / getWorldSize(zoom), y: y + offsetY / getWorldSize(zoom) });
}

function getRange(values) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the camera that shows all `points` in a map of `size`, inside `padding`. */
export function fitCamera(points, size, { top, right, bottom, left }) {
  const projectedPoints = points.map(projectPoint);
  const xRange = getRange(projectedPoints.map(({ x }) => x));
  const yRange = getRange(projectedPoints.map(({ y }) => y));
  const worldSize = Math.min(
    Math.max(MIN_FIT_SIZE, size.width - left - right) / xRange.span,
    Math.max(MIN_FIT_SIZE, size.height - top - bottom) / yRange.span,
  );
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE));
  const unpaddedCamera = { center: unprojectPoint({ x: xRange.middle, y: yRange.middle }), zoom };
  return { center: getPointAtOffset(unpaddedCamera, (right - left) / 2, (bottom - top) / 2), zoom };
}

/** Converts to the region format of react-native-maps, which Google's and Apple's maps both accept. */
export function toMapRegion(camera, { width, height }) {
  const northEast = getPointAtOffset(camera, width / 2, -height / 2);
  const southWest = getPointAtOffset(camera, -width / 2, height / 2);
  return {
    latitude: (northEast.lat + southWest.lat) / 2,
    longitude: camera.center.lng,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: Math.min(359, northEast.lng - southWest.lng),
  };
}

export function fromMapRegion({ latitude, longitude, longitudeDelta }, { width }) {
  // The delta is negative when the region crosses the antimeridian.
  const visibleDegrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { center: { lat: latitude, lng: longitude }, zoom: Math.log2((360 * width) / (visibleDegrees * TILE_SIZE)) };
}

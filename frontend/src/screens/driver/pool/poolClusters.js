import { getPickupPoint } from '@kerbline/domain';
import Supercluster from 'supercluster';
import { getPointAtOffset } from '../../../components/map';

// Above this zoom, jobs in one cluster share a pickup, such as an airport terminal, and zooming cannot separate them.
const MAX_CLUSTER_ZOOM = 15;
const CLUSTER_OPTIONS = { radius: 44, extent: 256, maxZoom: MAX_CLUSTER_ZOOM };

function toFeature(job, jobIndex) {
  const { lat, lng } = getPickupPoint(job);
  return { type: 'Feature', properties: { jobIndex }, geometry: { type: 'Point', coordinates: [lng, lat] } };
}

/**
 * Returns a function that lists the pins around a `camera`, for a window of `size`.
 * A pin is `{ point, jobs, isSeparable }`, with its jobs in the order of `jobs`.
 */
export function createPinLister(jobs) {
  const index = new Supercluster(CLUSTER_OPTIONS).load(jobs.map(toFeature));

  function toPin(feature) {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const [lng, lat] = feature.geometry.coordinates;
    const leaves = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const jobIndexes = leaves.map(({ properties }) => properties.jobIndex).sort((a, b) => a - b);
    return {
      point: { lat, lng },
      jobs: jobIndexes.map((jobIndex) => jobs[jobIndex]),
      isSeparable: Boolean(isCluster) && index.getClusterExpansionZoom(clusterId) <= MAX_CLUSTER_ZOOM,
    };
  }

  return function listPins(camera, { width, height }) {
    const southWest = getPointAtOffset(camera, -width, height);
    const northEast = getPointAtOffset(camera, width, -height);
    const bounds = [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
    return index.getClusters(bounds, Math.min(MAX_CLUSTER_ZOOM, Math.floor(camera.zoom))).map(toPin);
  };
}

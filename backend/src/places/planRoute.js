import { estimateRoute } from '@kerbline/domain';

/** Resolves to a job's route fields. A missing or failing routing gateway gives an estimate, never a rejection. */
export async function planRoute({ gateways, logger }, origin, destination) {
  if (!gateways.routing) {
    return estimateRoute(origin, destination);
  }
  try {
    const route = await gateways.routing.findRoute(origin, destination);
    return { ...route, isDistanceApproximate: false };
  } catch (error) {
    logger.warn({ err: error }, 'Routing failed; using the straight-line estimate');
    return estimateRoute(origin, destination);
  }
}

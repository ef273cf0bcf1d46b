import { getDropoffPoint, getPickupPoint, PlaceKind } from '@kerbline/domain';

const MAX_JOB_COUNT = 300;

function listStops(job) {
  return [
    { address: job.pickupAddress, area: job.pickupArea, ...getPickupPoint(job) },
    { address: job.dropoffAddress, area: job.dropoffArea, ...getDropoffPoint(job) },
  ];
}

/** Resolves to the distinct addresses of the latest jobs of `posterId`, newest first, each with its latest pin. */
export async function listRecentPlaces(database, posterId) {
  const jobs = await database
    .selectFrom('jobs')
    .select(['pickupAddress', 'pickupArea', 'pickupLat', 'pickupLng'])
    .select(['dropoffAddress', 'dropoffArea', 'dropoffLat', 'dropoffLng'])
    .where('posterId', '=', posterId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_JOB_COUNT)
    .execute();

  const placesByAddress = new Map();
  for (const stop of jobs.flatMap(listStops)) {
    if (!placesByAddress.has(stop.address)) {
      placesByAddress.set(stop.address, { ...stop, kind: PlaceKind.RECENT, name: stop.address.split(',')[0] });
    }
  }
  return [...placesByAddress.values()];
}

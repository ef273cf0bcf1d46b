import { addMinutes, idSchema, instantSchema, JobStatus, MINUTES_PER_DAY, subtractMinutes } from '@kerbline/domain';
import { sql } from 'kysely';
import { buildDistanceKm, buildLatitudeBand } from '../database/geoConditions.js';
import { createSortKey, fetchPage } from '../database/pagination.js';
import { selectJobsWithParties } from './jobRepository.js';
import { PUBLIC_JOB_FIELDS } from './jobResponses.js';

export const PICKUP_SORT_KEYS = [createSortKey('jobs.pickupAt', instantSchema), createSortKey('jobs.id', idSchema)];

const MAX_ZONE_OFFSET_MINUTES = 14 * 60;

// One prebuilt fragment, because the query builder would parse each column name again for every request.
const POOL_COLUMNS = sql.raw(PUBLIC_JOB_FIELDS.map((field) => `jobs.${field}`).join(', '));

/** `from` and `to` are inclusive local dates. The conditions on `pickupAt` are implied, and give the index a range. */
function filterByLocalDates(query, { from, to }) {
  return query
    .$if(Boolean(from), (builder) =>
      builder
        .where('pickupLocalDate', '>=', from)
        .where('pickupAt', '>=', subtractMinutes(from, MAX_ZONE_OFFSET_MINUTES)),
    )
    .$if(Boolean(to), (builder) =>
      builder
        .where('pickupLocalDate', '<=', to)
        .where('pickupAt', '<', addMinutes(to, MINUTES_PER_DAY + MAX_ZONE_OFFSET_MINUTES)),
    );
}

/** Returns a page of the open jobs with a pickup later than `after` that are not offered to another driver. */
export function fetchPoolPage(database, driverId, { after, until, date, lat, lng, maxDistanceKm, cursor, limit }) {
  const query = database
    .selectFrom('jobs')
    .leftJoin('users', 'users.id', 'jobs.posterId')
    .select([POOL_COLUMNS, 'users.displayName as posterName', 'users.companyName as posterCompanyName'])
    .where('status', '=', JobStatus.OPEN)
    .where('pickupAt', '>', after)
    .where((builder) => builder('offeredDriverId', 'is', null).or('offeredDriverId', '=', driverId))
    .$if(Boolean(until), (builder) => builder.where('pickupAt', '<=', until))
    .$if(Boolean(maxDistanceKm), (builder) =>
      builder
        .where(buildLatitudeBand('pickupLat', { lat }, maxDistanceKm))
        .where(buildDistanceKm('pickupLat', 'pickupLng', { lat, lng }), '<=', maxDistanceKm),
    );
  return fetchPage(filterByLocalDates(query, { from: date, to: date }), PICKUP_SORT_KEYS, { cursor, limit });
}

export function fetchDriverJobsPage(database, driverId, { from, to, status: statuses, ...page }) {
  const query = selectJobsWithParties(database)
    .where('jobs.driverId', '=', driverId)
    .$if(Boolean(statuses), (builder) => builder.where('status', 'in', statuses));
  return fetchPage(filterByLocalDates(query, { from, to }), PICKUP_SORT_KEYS, page);
}

import { ACTIVE_STATUSES, foldText, getLocalDate, JobStatus } from '@kerbline/domain';

// The column is part of an index, whose keys are limited to 3,072 bytes.
const MAX_SEARCH_TEXT_LENGTH = 700;

/** Returns the columns that repeat other columns in a form that SQL can filter. */
export function getDerivedColumns(job) {
  const { passengerName, flightNumber, pickupAddress, pickupArea, dropoffAddress, dropoffArea } = job;
  const compactFlightNumber = flightNumber?.replace(/[\s-]/g, '');
  const texts = [
    passengerName,
    flightNumber,
    compactFlightNumber,
    pickupAddress,
    dropoffAddress,
    pickupArea,
    dropoffArea,
  ];
  const searchText = foldText(texts.join(' ')).slice(0, MAX_SEARCH_TEXT_LENGTH);
  return { pickupLocalDate: getLocalDate(job.pickupAt, job.tz), searchText };
}

export async function insertJob(database, job) {
  await database
    .insertInto('jobs')
    .values({ ...job, ...getDerivedColumns(job) })
    .execute();
}

export async function updateJob(database, jobId, changes) {
  await database.updateTable('jobs').set(changes).where('id', '=', jobId).execute();
}

export function findJob(database, jobId) {
  return database.selectFrom('jobs').selectAll().where('id', '=', jobId).executeTakeFirst();
}

export function findJobForUpdate(database, jobId) {
  return database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
}

// Left joins keep `jobs` first in the join order, so that its index supplies the sort order.
export function selectJobsWithParties(database) {
  return database
    .selectFrom('jobs')
    .leftJoin('users as poster', 'poster.id', 'jobs.posterId')
    .leftJoin('users as driver', 'driver.id', 'jobs.driverId')
    .leftJoin('users as offeredDriver', 'offeredDriver.id', 'jobs.offeredDriverId')
    .leftJoin('vehicles', 'vehicles.ownerId', 'jobs.driverId')
    .selectAll('jobs')
    .select([
      'poster.displayName as posterName',
      'poster.companyName as posterCompanyName',
      'poster.phone as posterPhone',
      'driver.displayName as driverName',
      'driver.phone as driverPhone',
      'offeredDriver.displayName as offeredDriverName',
      'vehicles.plate',
      'vehicles.model as vehicleModel',
    ]);
}

export function findJobWithParties(database, jobId) {
  return selectJobsWithParties(database).where('jobs.id', '=', jobId).executeTakeFirst();
}

/** Returns the fields that the overlap rule reads, for the driver's unfinished jobs. */
export function listDriverSchedule(database, driverId) {
  return database
    .selectFrom('jobs')
    .select(['id', 'status', 'pickupAt', 'durationMinutes'])
    .where('driverId', '=', driverId)
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
}

export function listOfferedJobIds(database, { agencyId, driverId }) {
  return database
    .selectFrom('jobs')
    .select('id')
    .where('posterId', '=', agencyId)
    .where('status', '=', JobStatus.OPEN)
    .where('offeredDriverId', '=', driverId)
    .execute();
}

export async function saveRoutePolyline(database, jobId, routePolyline) {
  await database
    .insertInto('jobRoutes')
    .values({ jobId, routePolyline })
    .onDuplicateKeyUpdate({ routePolyline })
    .execute();
}

export async function findRoutePolyline(database, jobId) {
  const route = await database
    .selectFrom('jobRoutes')
    .select('routePolyline')
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  return route?.routePolyline ?? null;
}

import { sql } from 'kysely';

// Two decimal places locate a point to about 1 km, which is as precise as the area that remains.
const COORDINATE_DECIMAL_COUNT = 2;

const PERSONAL_ROWS = [
  { table: 'sessions', column: 'userId' },
  { table: 'passwordResets', column: 'userId' },
  { table: 'notifications', column: 'userId' },
  { table: 'vehicles', column: 'ownerId' },
  { table: 'alertAreas', column: 'driverId' },
  { table: 'fleetMemberships', column: 'driverId' },
  { table: 'fleetMemberships', column: 'agencyId' },
];

const BANK_ACCOUNT_ROWS = [
  { table: 'payoutAccounts', column: 'userId' },
  { table: 'payoutRecipients', column: 'driverId' },
];

async function deleteUserRows(database, userId, rowSources) {
  for (const { table, column } of rowSources) {
    await database.deleteFrom(table).where(column, '=', userId).execute();
  }
}

export function deletePersonalRows(database, userId) {
  return deleteUserRows(database, userId, PERSONAL_ROWS);
}

export function deleteBankAccountRows(database, userId) {
  return deleteUserRows(database, userId, BANK_ACCOUNT_ROWS);
}

function selectPostedJobIds(database, userId) {
  return database.selectFrom('jobs').select('id').where('posterId', '=', userId);
}

function selectDrivenAssignmentIds(database, userId) {
  return database.selectFrom('assignments').select('id').where('driverId', '=', userId);
}

/** Lists the assignments that the user drove, and those of the jobs that the user posted. */
export function listUserAssignmentIds(database, userId) {
  const postedQuery = database
    .selectFrom('assignments')
    .select('id')
    .where('jobId', 'in', selectPostedJobIds(database, userId));
  return selectDrivenAssignmentIds(database, userId).union(postedQuery).execute();
}

/** On a posted job, the driver's GPS points and photos would reveal the passenger's address, so they go too. */
export async function eraseTimelines(database, userId) {
  const scopes = [
    { column: 'assignmentId', ids: selectDrivenAssignmentIds(database, userId) },
    { column: 'jobId', ids: selectPostedJobIds(database, userId) },
  ];
  for (const { column, ids } of scopes) {
    const erasedFields = { lat: null, lng: null, distanceMeters: null, reason: null };
    await database.updateTable('jobEvents').set(erasedFields).where(column, 'in', ids).execute();
    await database.deleteFrom('evidence').where(column, 'in', ids).execute();
  }
}

export async function eraseDrivenJobs(database, driverId) {
  await database
    .updateTable('jobs')
    .set({ finalPlate: null, finalVehicleModel: null })
    .where('driverId', '=', driverId)
    .execute();
}

export async function erasePostedJobs(database, posterId) {
  const roundCoordinate = (column) => sql`ROUND(${sql.ref(column)}, ${COORDINATE_DECIMAL_COUNT})`;
  await database
    .updateTable('jobs')
    .set({
      passengerName: null,
      passengerPhone: null,
      flightNumber: null,
      notes: null,
      searchText: null,
      pickupAddress: sql.ref('pickupArea'),
      pickupLat: roundCoordinate('pickupLat'),
      pickupLng: roundCoordinate('pickupLng'),
      dropoffAddress: sql.ref('dropoffArea'),
      dropoffLat: roundCoordinate('dropoffLat'),
      dropoffLng: roundCoordinate('dropoffLng'),
    })
    .where('posterId', '=', posterId)
    .execute();
  await database.deleteFrom('jobRoutes').where('jobId', 'in', selectPostedJobIds(database, posterId)).execute();
}

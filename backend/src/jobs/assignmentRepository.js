export async function insertAssignment(database, assignment) {
  await database.insertInto('assignments').values(assignment).execute();
}

/** Returns the driver's assignments to the job, oldest first. */
export function listDriverAssignments(database, jobId, driverId) {
  return database
    .selectFrom('assignments')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('driverId', '=', driverId)
    .orderBy('sequence')
    .execute();
}

/** Also erases the live location, which nobody may see after the assignment. */
export async function markAssignmentEnded(database, assignmentId, endFields) {
  await database
    .updateTable('assignments')
    .set({ ...endFields, lastLat: null, lastLng: null, lastLocationAt: null })
    .where('id', '=', assignmentId)
    .execute();
}

/** Returns false if the assignment has ended or has a later location. */
export async function updateLastLocation(database, assignmentId, { lat, lng, at }) {
  const { numUpdatedRows } = await database
    .updateTable('assignments')
    .set({ lastLat: lat, lastLng: lng, lastLocationAt: at })
    .where('id', '=', assignmentId)
    .where('endedAt', 'is', null)
    .where((builder) => builder('lastLocationAt', 'is', null).or('lastLocationAt', '<=', at))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export function findLastLocation(database, assignmentId) {
  return database
    .selectFrom('assignments')
    .select(['lastLat as lat', 'lastLng as lng', 'lastLocationAt as at'])
    .where('id', '=', assignmentId)
    .where('lastLocationAt', 'is not', null)
    .executeTakeFirst();
}

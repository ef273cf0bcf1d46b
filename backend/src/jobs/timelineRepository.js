import { randomUUID } from 'node:crypto';

/** An event that the server creates needs neither `id` nor `at`. */
export async function insertEvent(database, event) {
  await database
    .insertInto('jobEvents')
    .values({ id: randomUUID(), at: event.receivedAt, ...event })
    .execute();
}

export function findEvent(database, eventId) {
  return database.selectFrom('jobEvents').selectAll().where('id', '=', eventId).executeTakeFirst();
}

export function listEvents(database, jobId) {
  return database.selectFrom('jobEvents').selectAll().where('jobId', '=', jobId).orderBy('sequence').execute();
}

export function listEvidence(database, jobId) {
  return database.selectFrom('evidence').selectAll().where('jobId', '=', jobId).orderBy('sequence').execute();
}

import { createHash } from 'node:crypto';

// Distinguishes the seed's jobs from those that a user posted.
const DEMO_ID_PREFIX = 'de300000';

/** The same scenario always has the same id, which makes seeding idempotent. */
export function getDemoJobId({ poster, key }) {
  const hash = createHash('sha256').update(`${poster.id} ${key}`).digest('hex');
  return `${DEMO_ID_PREFIX}-${hash.slice(0, 4)}-4${hash.slice(4, 7)}-8${hash.slice(7, 10)}-${hash.slice(10, 22)}`;
}

export function listDemoJobs(database) {
  return database.selectFrom('jobs').selectAll().where('id', 'like', `${DEMO_ID_PREFIX}%`).execute();
}

export function listDemoEvidence(database) {
  return database
    .selectFrom('evidence')
    .innerJoin('jobEvents', 'jobEvents.id', 'evidence.eventId')
    .select(['storageKey', 'type as eventType'])
    .where('evidence.jobId', 'like', `${DEMO_ID_PREFIX}%`)
    .execute();
}

export async function markDemoNotificationsRead(database, { sentBefore, readAt }) {
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where('jobId', 'like', `${DEMO_ID_PREFIX}%`)
    .where('sentAt', '<', sentBefore)
    .where('readAt', 'is', null)
    .execute();
}

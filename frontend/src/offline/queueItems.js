// An item is `{ id, kind, state, eventType, job, payload }`. `job` is a summary, for naming a job that is not cached.
// A photo adds `failureCount`, a rejected item `errorCode`, and a sent event `jobVersion` and `sentAt`.
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@kerbline/domain';

const SENT_EVENT_RETENTION_MS = MINUTES_PER_DAY * MS_PER_MINUTE;

export const ItemKind = Object.freeze({ EVENT: 'event', PHOTO: 'photo' });

export const ItemState = Object.freeze({
  /** A photo whose event the driver has not recorded yet. It can still be removed. */
  DRAFT: 'draft',
  PENDING: 'pending',
  /** A photo that used up its retries. It blocks its job until the driver retries. */
  FAILED: 'failed',
  REJECTED: 'rejected',
  /** An accepted event. It is kept for a while, because cached copies of its job may still lack it. */
  SENT: 'sent',
});

export function summarizeJob({ id, pickupAt, tz, pickupArea, dropoffArea }) {
  return { id, pickupAt, tz, pickupArea, dropoffArea };
}

export function isUnsent(item) {
  return item.state === ItemState.PENDING || item.state === ItemState.FAILED;
}

export function isDraftPhoto(item, jobId, eventType) {
  return item.state === ItemState.DRAFT && item.job.id === jobId && item.eventType === eventType;
}

export function isExpired(item) {
  return item.state === ItemState.SENT && Date.now() - item.sentAt > SENT_EVENT_RETENTION_MS;
}

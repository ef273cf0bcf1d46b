import { Actor, canTransition, getTransitionChanges, JobEventType, JobStatus } from '@kerbline/domain';
import { ItemKind, ItemState } from './queueItems';

function isMissingFromJob(item, job) {
  const isOfCurrentAssignment = item.job.id === job.id && item.payload.assignmentId === job.assignmentId;
  if (item.kind !== ItemKind.EVENT || !isOfCurrentAssignment || job.events?.some(({ id }) => id === item.id)) {
    return false;
  }
  return item.state === ItemState.PENDING || (item.state === ItemState.SENT && item.jobVersion > job.version);
}

function getEventChanges(job, event) {
  // The monitor releases the job unless the backend has the confirmation, so a queued one must not look accepted.
  if (event.isQueued && event.type === JobEventType.ARRIVING) {
    return { isConfirmationQueued: job.status === JobStatus.TAKEN };
  }
  return canTransition(job, event, event.at) ? getTransitionChanges(job, event, event.at) : {};
}

function applyEvent(job, { id, eventType, state, payload }) {
  const event = { ...payload, id, type: eventType, actor: Actor.DRIVER, isQueued: state === ItemState.PENDING };
  return { ...job, ...getEventChanges(job, event), events: [...(job.events ?? []), event] };
}

/** Returns `job` as its driver should see it: with the events in `items` that this copy does not have yet. */
export function applyQueuedEvents(job, items) {
  return items.filter((item) => isMissingFromJob(item, job)).reduce(applyEvent, job);
}

/** Returns the unsent event of `eventType` in a result of applyQueuedEvents, or undefined. */
export function findQueuedEvent(job, eventType) {
  return job.events?.find(({ type, isQueued }) => isQueued && type === eventType);
}

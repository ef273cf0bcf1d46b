import { getAuthorizationHeaders, NETWORK_ERROR_CODE } from '../services/apiClient';
import { uploadEvidence } from '../services/evidenceApi';
import { sendJobEvent } from '../services/jobApi';
import { isUnsent, ItemKind, ItemState } from './queueItems';

export const MAX_PHOTO_RETRY_COUNT = 5;

const REJECTION_STATUSES = [400, 403, 404, 409, 413];

/** Returns true if the backend itself refused a request. A proxy or a captive portal sends no `code`. */
export function isRejection(error) {
  return REJECTION_STATUSES.includes(error.status) && typeof error.code === 'string';
}

/** A proxy's own page can have status 200. Only the backend's response contains `expectedId`. */
function assertResponseId(responseBody, expectedId) {
  if (responseBody?.id !== expectedId) {
    throw new Error(`Expected a response body with id "${expectedId}"`);
  }
}

function getFailureChanges(item, error) {
  if (isRejection(error)) {
    return { state: ItemState.REJECTED, errorCode: error.code };
  }
  if (item.kind === ItemKind.EVENT || error.code === NETWORK_ERROR_CODE || error.status === 401) {
    return null;
  }
  const failureCount = item.failureCount + 1;
  return { failureCount, state: failureCount > MAX_PHOTO_RETRY_COUNT ? ItemState.FAILED : ItemState.PENDING };
}

/** Sends the items of `storage`: each job's in order, and different jobs independently. */
export function createQueueSender({ storage, token, photoStore, waitForPosition, onJobUpdate, onRejection }) {
  // The client's default token may belong to another account by the time that a request starts.
  const requestOptions = { headers: getAuthorizationHeaders(token) };
  const flushesByJobId = new Map();
  let isStopped = false;

  const listUnsentItems = () => storage.itemsStore.getValue().filter(isUnsent);

  function changeItem(itemId, changes) {
    return storage.changeItems(
      ({ id }) => id === itemId,
      () => changes,
    );
  }

  async function sendEvent({ id, job, eventType, payload }) {
    const updatedJob = await sendJobEvent(job.id, { ...payload, id, type: eventType }, requestOptions);
    assertResponseId(updatedJob, job.id);
    onJobUpdate?.(updatedJob);
    await changeItem(id, { state: ItemState.SENT, jobVersion: updatedJob.version, sentAt: Date.now() });
  }

  async function sendPhoto({ id, job, payload }) {
    const photo = photoStore.findUploadPart(id);
    if (!photo) {
      await changeItem(id, { state: ItemState.REJECTED, errorCode: 'photo_missing' });
      return;
    }
    const evidence = await uploadEvidence(job.id, { ...payload, id, photo }, requestOptions);
    assertResponseId(evidence, id);
    await storage.removeItems((item) => item.id === id);
    await photoStore.deletePhoto(id);
  }

  /** Resolves to true if the job's next item may follow. */
  async function sendItem(item) {
    try {
      await (item.kind === ItemKind.EVENT ? sendEvent(item) : sendPhoto(item));
      return true;
    } catch (error) {
      const changes = getFailureChanges(item, error);
      if (changes) {
        await changeItem(item.id, changes);
      }
      if (isRejection(error)) {
        onRejection?.(item.job.id);
      }
      return isRejection(error);
    }
  }

  async function sendJobItems(jobId) {
    const findNextItem = () => listUnsentItems().find(({ job }) => job.id === jobId);
    let canContinue = true;
    while (canContinue && findNextItem()?.state === ItemState.PENDING) {
      await waitForPosition(findNextItem().id);
      const item = findNextItem();
      canContinue = !isStopped && item !== undefined && (await sendItem(item));
    }
  }

  function flushJob(jobId) {
    if (!flushesByJobId.has(jobId)) {
      const flush = sendJobItems(jobId).finally(() => flushesByJobId.delete(jobId));
      flushesByJobId.set(jobId, flush);
    }
    return flushesByJobId.get(jobId);
  }

  return {
    /** Never rejects: an item whose outcome could not be stored stays pending, and its replay is idempotent. */
    flushQueue: () => Promise.allSettled(listUnsentItems().map(({ job }) => flushJob(job.id))),
    stopSending() {
      isStopped = true;
    },
  };
}

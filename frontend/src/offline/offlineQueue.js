import { Actor, canTransition, JobEventType } from '@kerbline/domain';
import { randomUUID } from 'expo-crypto';
import { readPosition } from '../services/readPosition';
import { getServerNow } from '../services/serverClock';
import { applyQueuedEvents } from './applyQueuedEvents';
import { isDraftPhoto, ItemKind, ItemState, summarizeJob } from './queueItems';
import { createQueueSender } from './queueSender';
import { createQueueStorage } from './queueStorage';

/** False for a second tap on the same button, or for a tap on a screen that is out of date. */
function canAppendEvent(job, { eventType, payload }) {
  const isRepeatedConfirmation = eventType === JobEventType.ARRIVING && job.isConfirmationQueued;
  return !isRepeatedConfirmation && canTransition(job, { type: eventType, actor: Actor.DRIVER }, payload.at);
}

/** Appends `eventItem` after its draft photos, which become pending in the same write. */
function appendEvent(items, eventItem) {
  const isOwnPhoto = (item) => isDraftPhoto(item, eventItem.job.id, eventItem.eventType);
  const eventFields = { eventId: eventItem.id, assignmentId: eventItem.payload.assignmentId };
  const photoItems = items
    .filter(isOwnPhoto)
    .map((item) => ({ ...item, state: ItemState.PENDING, payload: { ...item.payload, ...eventFields } }));
  return [...items.filter((item) => !isOwnPhoto(item)), ...photoItems, eventItem];
}

/**
 * The stage events, problem reports and photos of the user of `session`.
 * `onJobUpdate(job)` receives the response to each accepted event, and `onRejection(jobId)` follows each rejection.
 */
export function createOfflineQueue({ session, adapters: { photoStore, location }, onJobUpdate, onRejection }) {
  const storage = createQueueStorage(session.userId);
  const positionReadsByItemId = new Map();
  const { flushQueue, stopSending } = createQueueSender({
    storage,
    token: session.token,
    photoStore,
    waitForPosition: (itemId) => positionReadsByItemId.get(itemId),
    onJobUpdate,
    onRejection,
  });

  /** An item is stored first and gets its coordinates later, so that a slow GPS cannot lose or delay a tap. */
  function attachPosition(itemId) {
    async function storePosition() {
      const position = await readPosition(location);
      await storage.changeItems(
        ({ id }) => id === itemId,
        ({ payload }) => ({ payload: { ...payload, ...position } }),
      );
    }
    const forgetRead = () => positionReadsByItemId.delete(itemId);
    positionReadsByItemId.set(itemId, storePosition().then(forgetRead, forgetRead));
  }

  /** Resolves once the event is stored. Sending continues in the background. */
  async function recordEvent(job, { type, reason, reasonCode }) {
    const item = {
      id: randomUUID(),
      kind: ItemKind.EVENT,
      state: ItemState.PENDING,
      eventType: type,
      job: summarizeJob(job),
      payload: { at: getServerNow().toISOString(), assignmentId: job.assignmentId, reason, reasonCode },
    };
    attachPosition(item.id);
    await storage.updateItems((items) =>
      canAppendEvent(applyQueuedEvents(job, items), item) ? appendEvent(items, item) : items,
    );
    flushQueue();
  }

  /** Stores a camera's `photo` as a draft for the next event of `eventType`. */
  async function addDraftPhoto(job, eventType, photo) {
    const item = {
      id: randomUUID(),
      kind: ItemKind.PHOTO,
      state: ItemState.DRAFT,
      eventType,
      job: summarizeJob(job),
      payload: { takenAt: photo.takenAt, assignmentId: job.assignmentId },
      failureCount: 0,
    };
    await photoStore.savePhoto(item.id, photo);
    attachPosition(item.id);
    await storage.updateItems((items) => [...items, item]);
  }

  /** Uploads `draftItems` although their event can no longer be recorded. */
  async function sendDraftPhotos(draftItems) {
    await storage.changeItems(
      (item) => item.state === ItemState.DRAFT && draftItems.some(({ id }) => id === item.id),
      ({ payload }) => ({ state: ItemState.PENDING, payload: { ...payload, eventId: randomUUID() } }),
    );
    await flushQueue();
  }

  /** Removes drafts or rejected items, with their files. */
  async function discardItems(items) {
    await storage.removeItems((storedItem) => items.some(({ id }) => id === storedItem.id));
    await Promise.all(items.filter(({ kind }) => kind === ItemKind.PHOTO).map(({ id }) => photoStore.deletePhoto(id)));
  }

  async function retryFailedPhotos() {
    await storage.changeItems(
      ({ state }) => state === ItemState.FAILED,
      () => ({ state: ItemState.PENDING, failureCount: 0 }),
    );
    await flushQueue();
  }

  return {
    itemsStore: storage.itemsStore,
    loadItems: storage.loadItems,
    recordEvent,
    addDraftPhoto,
    sendDraftPhotos,
    discardItems,
    retryFailedPhotos,
    flushQueue,
    stopSending,
  };
}

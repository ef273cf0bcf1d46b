import { createFakeAdapters } from '../../../../../dev/fakes/adapters';
import { DRIVER_ID, NOW } from '../../../__tests__/support/builders';
import { FakeApiError, installFakeApi } from '../../../__tests__/support/fakeApi';
import { createFakeJobBackend } from '../../../__tests__/support/fakeJobBackend';
import { createOfflineQueue } from '../../offlineQueue';

export const SESSION = { token: 'first-token', userId: DRIVER_ID };
export const CAMERA_PHOTO = { uri: 'data:image/png;base64,AAAA', takenAt: NOW };

/** A loaded `queue` on a fake backend with `jobs`. Each call of `openQueue` is a new start of the app. */
export async function createQueueContext(...jobs) {
  const backend = createFakeJobBackend(...jobs);
  const api = installFakeApi({ ...backend.routes }, NOW);
  const adapters = createFakeAdapters();

  async function openQueue(session = SESSION) {
    const queue = createOfflineQueue({ session, adapters });
    await queue.loadItems();
    return queue;
  }

  function replaceRoutes(wrapHandler) {
    api.routes = Object.fromEntries(
      Object.entries(backend.routes).map(([route, handleRequest]) => [route, wrapHandler(handleRequest)]),
    );
  }

  function loseResponses() {
    replaceRoutes((handleRequest) => (request) => {
      handleRequest(request);
      throw new Error('The connection closed before the response');
    });
  }

  function restoreBackend() {
    api.isReachable = true;
    replaceRoutes((handleRequest) => handleRequest);
  }

  return {
    backend,
    api,
    adapters,
    queue: await openQueue(),
    openQueue,
    loseResponses,
    failRequests: (status, code) => replaceRoutes(() => () => Promise.reject(new FakeApiError(status, code))),
    restoreBackend,
  };
}

/** Records an event, and waits for the one attempt to send it that recording starts. */
export async function recordAndFlush(queue, job, type) {
  await queue.recordEvent(job, { type });
  await queue.flushQueue();
}

export async function recordDropoff(queue, job) {
  await queue.addDraftPhoto(job, 'dropped_off', CAMERA_PHOTO);
  await recordAndFlush(queue, job, 'dropped_off');
}

export async function flushRepeatedly(queue, flushCount) {
  for (let index = 0; index < flushCount; index += 1) {
    await queue.flushQueue();
  }
}

export function listItemStates(queue) {
  return queue.itemsStore.getValue().map(({ kind, state }) => `${state} ${kind}`);
}

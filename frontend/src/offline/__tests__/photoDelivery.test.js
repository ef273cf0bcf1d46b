import { buildConfirmedJob } from '../../__tests__/support/builders';
import {
  CAMERA_PHOTO,
  createQueueContext,
  flushRepeatedly,
  listItemStates,
  recordAndFlush,
  recordDropoff,
} from './support/queueContext';

const job = buildConfirmedJob('picked_up');
const EVIDENCE_ROUTE = `POST /jobs/${job.id}/evidence`;
const EVENTS_ROUTE = `POST /jobs/${job.id}/events`;

async function addDraftPhoto(queue) {
  await queue.addDraftPhoto(job, 'dropped_off', CAMERA_PHOTO);
  return queue.itemsStore.getValue().at(-1);
}

test('uploads a photo before its event', async () => {
  const { queue, api } = await createQueueContext(job);

  await recordDropoff(queue, job);

  expect(api.requests.map(({ route }) => route)).toEqual([EVIDENCE_ROUTE, EVENTS_ROUTE]);
});

test('does not upload a draft', async () => {
  const { queue, api } = await createQueueContext(job);
  await addDraftPhoto(queue);

  await queue.flushQueue();

  expect(api.requests).toEqual([]);
});

test('deletes the file of an uploaded photo', async () => {
  const { queue, adapters } = await createQueueContext(job);
  const photo = await addDraftPhoto(queue);

  await recordAndFlush(queue, job, 'dropped_off');

  expect(adapters.photoStore.findUploadPart(photo.id)).toBeNull();
});

test('deletes the file of a discarded draft', async () => {
  const { queue, adapters } = await createQueueContext(job);
  const photo = await addDraftPhoto(queue);

  await queue.discardItems([photo]);

  expect(adapters.photoStore.findUploadPart(photo.id)).toBeNull();
});

test('stores a photo once when its response is lost', async () => {
  const { queue, backend, loseResponses, restoreBackend } = await createQueueContext(job);
  loseResponses();
  await recordDropoff(queue, job);

  restoreBackend();
  await queue.flushQueue();

  expect(backend.getJob(job.id)).toMatchObject({ status: 'completed', evidence: [expect.anything()] });
});

test('marks a photo failed after five retries, and blocks its event', async () => {
  const { queue, api, failRequests } = await createQueueContext(job);
  failRequests(500, 'internal_error');
  await recordDropoff(queue, job);

  await flushRepeatedly(queue, 10);

  expect(api.requests.map(({ route }) => route)).toEqual(Array(6).fill(EVIDENCE_ROUTE));
  expect(listItemStates(queue)).toEqual(['failed photo', 'pending event']);
});

test('uses no retry while offline', async () => {
  const { queue, api } = await createQueueContext(job);
  api.isReachable = false;
  await recordDropoff(queue, job);

  await flushRepeatedly(queue, 10);

  expect(queue.itemsStore.getValue()[0]).toMatchObject({ state: 'pending', failureCount: 0 });
});

test('sends a failed photo and its event after a manual retry', async () => {
  const { queue, backend, failRequests, restoreBackend } = await createQueueContext(job);
  failRequests(500, 'internal_error');
  await recordDropoff(queue, job);
  await flushRepeatedly(queue, 5);
  restoreBackend();

  await queue.retryFailedPhotos();

  expect(backend.getJob(job.id).status).toBe('completed');
});

test('rejects a photo whose file is gone', async () => {
  const { queue, adapters } = await createQueueContext(job);
  const photo = await addDraftPhoto(queue);
  await adapters.photoStore.deletePhoto(photo.id);

  await recordAndFlush(queue, job, 'dropped_off');

  expect(queue.itemsStore.getValue().map(({ errorCode }) => errorCode)).toEqual(['photo_missing', 'evidence_required']);
});

test('names the assignment in a photo and in its event', async () => {
  const assignedJob = { ...job, assignmentId: 'first-assignment' };
  const { queue, backend } = await createQueueContext(assignedJob);

  await recordDropoff(queue, assignedJob);

  const expectedRecords = [{ assignmentId: 'first-assignment' }];
  expect(backend.getJob(job.id)).toMatchObject({ evidence: expectedRecords, events: expectedRecords });
});

test("keeps a photo after a 200 response that is not the backend's", async () => {
  const { queue, api } = await createQueueContext(job);
  api.routes[EVIDENCE_ROUTE] = '<html>Down for maintenance</html>';

  await recordDropoff(queue, job);

  expect(listItemStates(queue)).toEqual(['pending photo', 'pending event']);
});

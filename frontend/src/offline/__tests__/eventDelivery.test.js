import { buildConfirmedJob } from '../../__tests__/support/builders';
import { POSITION_TIMEOUT_MS } from '../../services/readPosition';
import { getServerNow } from '../../services/serverClock';
import {
  createQueueContext,
  flushRepeatedly,
  listItemStates,
  recordAndFlush,
  recordDropoff,
  SESSION,
} from './support/queueContext';

const job = buildConfirmedJob('en_route');
const EVENTS_ROUTE = `POST /jobs/${job.id}/events`;

afterEach(() => jest.useRealTimers());

test('sends an event with the position of the tap', async () => {
  const { queue, backend, api, adapters } = await createQueueContext(job);
  api.isReachable = false;
  adapters.location.setPosition({ lat: 35.85, lng: 14.5 });
  await recordAndFlush(queue, job, 'picked_up');

  adapters.location.setPosition({ lat: 35.92, lng: 14.49 });
  api.isReachable = true;
  await queue.flushQueue();

  expect(backend.getJob(job.id).events).toMatchObject([{ type: 'picked_up', lat: 35.85, lng: 14.5 }]);
});

test('sends an event with the time of the tap', async () => {
  jest.useFakeTimers();
  const { queue, backend, api } = await createQueueContext(job);
  api.isReachable = false;
  const tapTime = getServerNow().toISOString();
  await recordAndFlush(queue, job, 'picked_up');

  jest.advanceTimersByTime(600_000);
  api.isReachable = true;
  await queue.flushQueue();

  expect(backend.getJob(job.id).events).toMatchObject([{ at: tapTime }]);
});

test('records a double tap once', async () => {
  const { queue, api } = await createQueueContext(job);

  await Promise.all([recordAndFlush(queue, job, 'picked_up'), recordAndFlush(queue, job, 'picked_up')]);

  expect(api.getRequests(EVENTS_ROUTE)).toHaveLength(1);
});

test('sends a queued stage and photo after the app was killed', async () => {
  const { queue, backend, api, openQueue } = await createQueueContext(job);
  api.isReachable = false;
  await recordAndFlush(queue, job, 'picked_up');
  await recordDropoff(queue, job);

  api.isReachable = true;
  await (await openQueue()).flushQueue();

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up', 'dropped_off']);
  expect(backend.getJob(job.id).evidence).toHaveLength(1);
});

test('applies an event once when its response is lost', async () => {
  const { queue, backend, loseResponses, restoreBackend } = await createQueueContext(job);
  loseResponses();
  await recordAndFlush(queue, job, 'picked_up');

  restoreBackend();
  await queue.flushQueue();

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up']);
  expect(listItemStates(queue)).toEqual(['sent event']);
});

test('resumes with the new token after the first one expired mid-queue', async () => {
  const { queue, backend, api, openQueue, failRequests, restoreBackend } = await createQueueContext(job);
  await recordAndFlush(queue, job, 'picked_up');
  failRequests(401, 'unauthenticated');
  await recordDropoff(queue, job);

  restoreBackend();
  await (await openQueue({ ...SESSION, token: 'second-token' })).flushQueue();

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up', 'dropped_off']);
  expect(api.requests.at(-1).headers.Authorization).toBe('Bearer second-token');
});

test("keeps one account's items pending when another account signs in", async () => {
  const { queue, api, openQueue } = await createQueueContext(job);
  api.isReachable = false;
  await recordAndFlush(queue, job, 'picked_up');

  api.isReachable = true;
  await (await openQueue({ token: 'other-token', userId: 'other-user' })).flushQueue();

  expect(api.requests).toEqual([]);
  expect(listItemStates(await openQueue())).toEqual(['pending event']);
});

test('sends nothing after its session ended', async () => {
  const { queue, api } = await createQueueContext(job);
  queue.stopSending();

  await recordAndFlush(queue, job, 'picked_up');

  expect(api.requests).toEqual([]);
});

test('stores an event without waiting for the GPS', async () => {
  jest.useFakeTimers();
  const { queue, adapters, openQueue } = await createQueueContext(job);
  adapters.location.getPosition = () => new Promise(() => {});

  await queue.recordEvent(job, { type: 'picked_up' });

  expect(listItemStates(await openQueue())).toEqual(['pending event']);
});

test('sends an event without coordinates when the GPS read times out', async () => {
  jest.useFakeTimers();
  const { queue, backend, adapters } = await createQueueContext(job);
  adapters.location.getPosition = () => new Promise(() => {});
  await queue.recordEvent(job, { type: 'picked_up' });

  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(backend.getJob(job.id).events).toMatchObject([{ type: 'picked_up', lat: null, lng: null }]);
});

test.each([
  [500, 'internal_error'],
  [429, 'rate_limited'],
  [403, undefined],
])('keeps retrying an event after status %i with code %s', async (status, code) => {
  const { queue, failRequests } = await createQueueContext(job);
  failRequests(status, code);
  await recordAndFlush(queue, job, 'picked_up');

  await flushRepeatedly(queue, 10);

  expect(listItemStates(queue)).toEqual(['pending event']);
});

test('keeps a rejected event with its error code', async () => {
  const { queue, backend } = await createQueueContext(job);
  backend.changeJob(job.id, { status: 'open', driverId: null });

  await recordAndFlush(queue, job, 'picked_up');

  expect(queue.itemsStore.getValue()).toMatchObject([{ state: 'rejected', errorCode: 'job_released' }]);
});

test('sends the event of one job while the request of another hangs', async () => {
  jest.useFakeTimers();
  const otherJob = buildConfirmedJob('arriving');
  const { queue, backend, api } = await createQueueContext(job, otherJob);
  api.routes[EVENTS_ROUTE] = () => new Promise(() => {});
  await queue.recordEvent(job, { type: 'picked_up' });

  await queue.recordEvent(otherJob, { type: 'en_route' });
  await jest.runAllTimersAsync();

  expect(backend.listEventTypes(otherJob.id)).toEqual(['en_route']);
});

test("keeps an event pending after a 200 response that is not the backend's", async () => {
  const { queue, api } = await createQueueContext(job);
  api.routes[EVENTS_ROUTE] = '<html>Down for maintenance</html>';

  await recordAndFlush(queue, job, 'picked_up');

  expect(listItemStates(queue)).toEqual(['pending event']);
});

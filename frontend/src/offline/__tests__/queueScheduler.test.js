import { AppState } from 'react-native';
import { buildConfirmedJob } from '../../__tests__/support/builders';
import { isOnlineStore } from '../../services/connectivity';
import { FLUSH_INTERVAL_MS, startQueue } from '../queueScheduler';
import { createQueueContext, recordAndFlush, SESSION } from './support/queueContext';

const job = buildConfirmedJob('en_route');

let stopQueue;

/** A running queue with one event that failed offline. The backend is reachable again, which nothing has reported. */
async function startQueueWithUnsentEvent() {
  const context = await createQueueContext(job);
  context.api.isReachable = false;
  stopQueue = startQueue(context.queue, SESSION);
  await recordAndFlush(context.queue, job, 'picked_up');
  context.api.isReachable = true;
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

test('sends on reconnect', async () => {
  const { backend } = await startQueueWithUnsentEvent();

  isOnlineStore.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up']);
});

test('sends on foreground', async () => {
  const { backend } = await startQueueWithUnsentEvent();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up']);
});

test('sends on the timer when NetInfo wrongly stays offline', async () => {
  const { backend } = await startQueueWithUnsentEvent();

  await jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS);

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up']);
});

test('keeps the event when NetInfo wrongly reports online', async () => {
  const { queue, api } = await startQueueWithUnsentEvent();
  api.isReachable = false;

  isOnlineStore.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.itemsStore.getValue()).toMatchObject([{ state: 'pending' }]);
});

test('sends one request while connectivity flaps', async () => {
  const { api } = await startQueueWithUnsentEvent();

  [true, false, true, false, true].forEach(isOnlineStore.setValue);
  await jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS);

  expect(api.requests).toHaveLength(1);
});

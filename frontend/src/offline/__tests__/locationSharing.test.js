import { buildConfirmedJob } from '../../__tests__/support/builders';
import { clockOffsetStore, synchronizeClock } from '../../services/serverClock';
import { reportTrackedPosition, saveTrackedJobIds } from '../locationSharing';
import { createQueueContext, recordAndFlush, SESSION } from './support/queueContext';

const POSITION = { lat: 35.86, lng: 14.48 };

/** The state of a phone on which only the location task runs. */
async function createTaskContext(job) {
  const context = await createQueueContext(job);
  await context.adapters.tokenStore.writeSession(SESSION);
  await saveTrackedJobIds(SESSION.userId, [job.id]);
  return {
    ...context,
    stopTracking: jest.spyOn(context.adapters.location, 'stopTracking'),
    listLocationRequests: () => context.api.getRequests(`PUT /jobs/${job.id}/location`),
  };
}

test('shares the position with the stored token', async () => {
  const { adapters, listLocationRequests } = await createTaskContext(buildConfirmedJob('en_route'));

  await reportTrackedPosition(adapters, POSITION);

  expect(listLocationRequests()).toMatchObject([{ body: POSITION }]);
  expect(listLocationRequests()[0].headers.Authorization).toBe(`Bearer ${SESSION.token}`);
});

test('flushes the queue while the app is not running', async () => {
  const job = buildConfirmedJob('en_route');
  const { queue, adapters, api, backend } = await createTaskContext(job);
  api.isReachable = false;
  await recordAndFlush(queue, job, 'picked_up');
  api.isReachable = true;

  await reportTrackedPosition(adapters, POSITION);

  expect(backend.listEventTypes(job.id)).toEqual(['picked_up']);
});

test('keeps tracking, and shares nothing, while the departure is unsent', async () => {
  const job = buildConfirmedJob('arriving');
  const { queue, adapters, failRequests, stopTracking, listLocationRequests } = await createTaskContext(job);
  failRequests(503, 'service_unavailable');
  await recordAndFlush(queue, job, 'en_route');

  await reportTrackedPosition(adapters, POSITION);

  expect(listLocationRequests()).toEqual([]);
  expect(stopTracking).not.toHaveBeenCalled();
});

test('keeps tracking while offline', async () => {
  const { adapters, api, stopTracking } = await createTaskContext(buildConfirmedJob('en_route'));
  api.isReachable = false;

  await reportTrackedPosition(adapters, POSITION);

  expect(stopTracking).not.toHaveBeenCalled();
});

test('stops tracking when the job ended on the backend', async () => {
  const { adapters, stopTracking } = await createTaskContext(buildConfirmedJob('cancelled'));

  await reportTrackedPosition(adapters, POSITION);

  expect(stopTracking).toHaveBeenCalled();
});

test.each([
  ['no account', null],
  ['another account', { token: 'other-token', userId: 'other-user' }],
])('stops tracking without a request when %s is signed in', async (description, session) => {
  const { adapters, api, stopTracking } = await createTaskContext(buildConfirmedJob('en_route'));
  await adapters.tokenStore.writeSession(session);

  await reportTrackedPosition(adapters, POSITION);

  expect(api.requests).toEqual([]);
  expect(stopTracking).toHaveBeenCalled();
});

test("dates the first position of a new process by the server's clock", async () => {
  const { adapters, listLocationRequests } = await createTaskContext(buildConfirmedJob('en_route'));
  synchronizeClock('2020-06-01T12:00:00Z');
  clockOffsetStore.setValue(0);

  await reportTrackedPosition(adapters, POSITION);

  expect(listLocationRequests()[0].body.at).toMatch(/^2020-06-01/);
});

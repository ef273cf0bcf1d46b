import { act, screen, waitFor } from '@testing-library/react-native';
import { buildConfirmedJob } from '../../../../__tests__/support/builders';
import { FakeApiError } from '../../../../__tests__/support/fakeApi';
import { renderActiveJob, takePhoto } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';

async function renderSharedJob(job) {
  const app = await renderActiveJob(job);
  await waitFor(() => expect(app.adapters.location.isTracking()).toBe(true));
  return app;
}

test('shares no location before En route', async () => {
  const { adapters } = await renderActiveJob(buildConfirmedJob('arriving'));

  expect(adapters.location.isTracking()).toBe(false);
});

test('asks for the location at En route, and then shares it', async () => {
  const job = buildConfirmedJob('arriving');
  const { api } = await renderActiveJob(job, { permissions: { location: 'undetermined' } });

  await pressButton('En route');

  await waitFor(() => expect(api.getRequests(`PUT /jobs/${job.id}/location`)).not.toEqual([]));
});

test('tells the driver that the location is shared', async () => {
  await renderSharedJob(buildConfirmedJob('en_route'));

  expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
});

test('stops sharing at the drop-off, also offline', async () => {
  const { adapters, api } = await renderSharedJob(buildConfirmedJob('picked_up'));
  api.isReachable = false;
  await takePhoto();

  await pressButton('Passenger dropped off');

  await waitFor(() => expect(adapters.location.isTracking()).toBe(false));
});

test('stops sharing when the poster cancels', async () => {
  const { adapters, changeJob } = await renderSharedJob(buildConfirmedJob('en_route'));

  await changeJob({ status: 'cancelled' });

  await waitFor(() => expect(adapters.location.isTracking()).toBe(false));
});

test('stops sharing when the session ends', async () => {
  const { adapters, api, changeJob } = await renderSharedJob(buildConfirmedJob('en_route'));
  api.routes['GET /me/jobs'] = () => Promise.reject(new FakeApiError(401, 'unauthenticated'));

  await changeJob({});

  await screen.findByText(/Your session has ended/);
  expect(adapters.location.isTracking()).toBe(false);
});

test('updates the remaining distance as the driver moves, labelled approximate without a road route', async () => {
  const job = buildConfirmedJob('en_route');
  const { adapters } = await renderSharedJob(job);

  await act(() => adapters.location.setPosition({ lat: job.pickupLat + 0.009, lng: job.pickupLng }));

  expect(await screen.findByText('2 min · 1.3 km approx.')).toBeOnTheScreen();
});

test('offers the system settings when location is denied', async () => {
  const { adapters } = await renderActiveJob(buildConfirmedJob('en_route'), { permissions: { location: 'denied' } });

  await pressButton('Open Settings');

  expect(adapters.system.calls).toEqual([{ name: 'openSettings' }]);
});

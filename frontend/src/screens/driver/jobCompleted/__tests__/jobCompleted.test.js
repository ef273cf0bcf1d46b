import { act, screen } from '@testing-library/react-native';
import { buildConfirmedJob, buildJob, buildPage } from '../../../../__tests__/support/builders';
import { FakeApiError } from '../../../../__tests__/support/fakeApi';
import { renderActiveJob, takePhoto } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';
import { flushRepeatedly } from '../../../../offline/__tests__/support/queueContext';
import { findRunningQueue } from '../../../../offline/queueScheduler';
import { MAX_PHOTO_RETRY_COUNT } from '../../../../offline/queueSender';

const job = buildConfirmedJob('picked_up');

async function recordDropoff() {
  await takePhoto();
  await pressButton('Passenger dropped off');
}

test('shows the net earnings after the drop-off', async () => {
  await renderActiveJob(job);

  await recordDropoff();

  await screen.findByText('Job completed');
  expect(screen.getByText('€50.00')).toBeOnTheScreen();
});

test('says that the photo and the location were sent', async () => {
  const { adapters } = await renderActiveJob(job);
  await act(() => adapters.location.setPosition({ lat: job.dropoffLat, lng: job.dropoffLng }));

  await recordDropoff();

  expect(await screen.findByText('Photo and location sent to the agency')).toBeOnTheScreen();
});

test('says when the drop-off has no location', async () => {
  await renderActiveJob(job, { permissions: { location: 'denied' } });

  await recordDropoff();

  expect(await screen.findByText('Photo sent. No location was recorded.')).toBeOnTheScreen();
});

test('does not call the job completed while the drop-off is unsent', async () => {
  const { api } = await renderActiveJob(job);
  api.isReachable = false;

  await recordDropoff();

  expect(await screen.findByText('2 updates waiting to send')).toBeOnTheScreen();
  expect(screen.queryByText('Job completed')).not.toBeOnTheScreen();
});

test('completes the job after the driver retries a failed photo', async () => {
  const evidenceRoute = `POST /jobs/${job.id}/evidence`;
  const routes = { [evidenceRoute]: () => Promise.reject(new FakeApiError(500, 'internal_error')) };
  const { api, backend, adapters } = await renderActiveJob(job, { routes });
  await recordDropoff();
  const queue = findRunningQueue(await adapters.tokenStore.readSession());
  await act(() => flushRepeatedly(queue, MAX_PHOTO_RETRY_COUNT + 1));
  api.routes[evidenceRoute] = backend.routes[evidenceRoute];

  await pressButton('Retry');

  expect(await screen.findByText('Job completed')).toBeOnTheScreen();
});

test('opens the suggested return job', async () => {
  const returnJob = buildJob({ pickupAddress: 'Harbour Hotel, Sliema', pickupAt: '2027-01-12T16:00:00.000Z' });
  const routes = {
    [`GET /jobs/${job.id}/return-jobs`]: buildPage([returnJob]),
    [`GET /jobs/${returnJob.id}`]: returnJob,
  };
  await renderActiveJob(job, { routes });
  await recordDropoff();

  await pressButton('View return job');

  expect(await screen.findByText('Harbour Hotel')).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/adapters';
import { buildDriver, buildTakenJob } from '../../__tests__/support/builders';
import { createFakeJobBackend } from '../../__tests__/support/fakeJobBackend';
import { renderActiveJob } from '../../__tests__/support/renderActiveJob';
import { renderApp } from '../../__tests__/support/renderApp';

const job = buildTakenJob();

test('shows a notification from the hub on the phone', async () => {
  const { adapters, hub } = await renderActiveJob(job);

  await hub.emitEvent('notificationCreated', { id: 'notification-1', kind: 'cancelled', jobId: job.id, details: job });

  await waitFor(() => expect(adapters.localNotifications.listShown()).toMatchObject([{ title: 'Job cancelled' }]));
});

test('opens the job of a tapped notification', async () => {
  const otherJob = buildTakenJob({ passengerName: 'Tomas Berg', pickupAt: '2027-01-12T18:00:00.000Z' });
  const { adapters } = await renderActiveJob(job, { otherJobs: [otherJob] });

  await act(async () => adapters.localNotifications.tapNotification({ jobId: otherJob.id }));

  expect(await screen.findByText('Tomas Berg')).toBeOnTheScreen();
});

test('opens the job of the notification that started the app', async () => {
  const adapters = createFakeAdapters();
  adapters.localNotifications.tapNotification({ jobId: job.id });

  await renderApp({ user: buildDriver(), routes: createFakeJobBackend(job).routes, adapters });

  expect(await screen.findByRole('button', { name: 'Name sign' })).toBeOnTheScreen();
});

test('opens an active job offline with its timeline, although it was never opened before', async () => {
  const takenEvent = { id: 'event-1', type: 'taken', at: job.takenAt };
  const routes = { ...createFakeJobBackend(job).routes, [`GET /jobs/${job.id}`]: { ...job, events: [takenEvent] } };
  const { api, adapters } = await renderApp({ user: buildDriver(), routes });
  await waitFor(() => expect(api.getRequests(`GET /jobs/${job.id}`)).not.toEqual([]));
  api.isReachable = false;

  await act(async () => adapters.localNotifications.tapNotification({ jobId: job.id }));

  expect(await screen.findByText('Job taken')).toBeOnTheScreen();
});

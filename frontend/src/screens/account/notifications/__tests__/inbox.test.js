import { screen, waitFor } from '@testing-library/react-native';
import { buildDriver, buildPage, buildTakenJob, NOW } from '../../../../__tests__/support/builders';
import { pressButton, renderApp } from '../../../../__tests__/support/renderApp';

const job = buildTakenJob();

async function renderInbox(kind, details, ids = ['notification']) {
  const notification = {
    kind,
    jobId: job.id,
    sentAt: NOW,
    readAt: null,
    details: { ...job, audience: 'driver', ...details },
  };
  let readAt = null;
  const app = await renderApp({
    user: buildDriver(),
    routes: {
      'GET /me/jobs': buildPage([job]),
      [`GET /jobs/${job.id}`]: job,
      'GET /notifications': () =>
        buildPage(
          ids.map((id) => ({ ...notification, id, readAt })),
          { unreadCount: readAt ? 0 : ids.length },
        ),
      'POST /notifications/read': () => {
        readAt = NOW;
      },
    },
  });
  await pressButton(`Notifications · ${ids.length} unread`);
  return app;
}

test('opens the job of a notification', async () => {
  await renderInbox('assigned');

  await pressButton(/The job is yours/);

  expect(await screen.findByText('Marina Court Hotel')).toBeOnTheScreen();
});

test('marks an opened notification as read', async () => {
  const { api } = await renderInbox('assigned');

  await pressButton(/The job is yours/);

  expect(api.getRequests('POST /notifications/read')).toMatchObject([{ body: { ids: ['notification'] } }]);
});

test('moves notifications to "Earlier today" on "Mark all read"', async () => {
  await renderInbox('assigned');

  await pressButton('Mark all read');

  expect(await screen.findByText('EARLIER TODAY')).toBeOnTheScreen();
});

test('says which details changed', async () => {
  await renderInbox('changed', { cause: 'edited', changedFields: ['pickupAt', 'dropoffAddress', 'dropoffLat'] });

  expect(await screen.findByText(/Changed: pickup time, drop-off address\./)).toBeOnTheScreen();
});

test('confirms a job from its reminder', async () => {
  const { api } = await renderInbox('confirm_reminder');

  await pressButton('I’m arriving');

  await waitFor(() =>
    expect(api.getRequests(`POST /jobs/${job.id}/events`)).toMatchObject([{ body: { type: 'arriving' } }]),
  );
});

test("offers the confirmation once for a job's two reminders", async () => {
  await renderInbox('confirm_reminder', {}, ['second', 'first']);

  expect(await screen.findAllByRole('button', { name: 'I’m arriving' })).toHaveLength(1);
});

test('shows an offline confirmation as not confirmed', async () => {
  const { api } = await renderInbox('confirm_reminder');
  api.isReachable = false;

  await pressButton('I’m arriving');

  expect(await screen.findByText('Not confirmed yet')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { buildTakenJob } from '../../__tests__/support/builders';
import { renderActiveJob } from '../../__tests__/support/renderActiveJob';
import { pressButton } from '../../__tests__/support/renderApp';

const job = buildTakenJob();

function waitForReminderCount({ localNotifications }, expectedCount) {
  return waitFor(() => expect(localNotifications.listScheduled()).toHaveLength(expectedCount));
}

test('cancels the reminders once the driver has confirmed and left', async () => {
  const { adapters } = await renderActiveJob(job);
  await waitForReminderCount(adapters, 2);

  await pressButton('I’m arriving');
  await pressButton('En route');

  await waitForReminderCount(adapters, 0);
});

test('keeps the reminders while the confirmation is only queued', async () => {
  const { adapters, api } = await renderActiveJob(job);
  await waitForReminderCount(adapters, 2);
  api.isReachable = false;

  await pressButton('I’m arriving');

  await screen.findByText('You’re offline');
  expect(adapters.localNotifications.listScheduled()).toHaveLength(2);
});

test('schedules the reminders after the driver allows notifications', async () => {
  const { adapters } = await renderActiveJob(job, { permissions: { localNotifications: 'undetermined' } });

  await pressButton('Allow notifications');

  await waitForReminderCount(adapters, 2);
});

test('schedules the reminders again after the driver allows exact alarms', async () => {
  const { adapters } = await renderActiveJob(job, { permissions: { exactAlarms: 'undetermined' } });
  await waitForReminderCount(adapters, 2);
  await screen.findByText('Get your reminders on time');
  await adapters.localNotifications.cancelAll();

  await pressButton('Allow alarms');

  await waitForReminderCount(adapters, 2);
});

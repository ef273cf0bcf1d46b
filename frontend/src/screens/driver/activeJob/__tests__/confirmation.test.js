import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTakenJob, DRIVER_ID } from '../../../../__tests__/support/builders';
import { renderActiveJob } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';
import { clockOffsetStore } from '../../../../services/serverClock';

const job = buildTakenJob();

const MONITOR_RELEASE = {
  status: 'open',
  driverId: null,
  assignment: {
    endEventType: 'released_auto',
    endedBy: 'monitor',
    feeOutcome: 'forfeited',
    fee: 1500,
    currency: 'EUR',
  },
};

async function confirmOffline() {
  const app = await renderActiveJob(job);
  app.api.isReachable = false;
  await pressButton('I’m arriving');
  await screen.findByText('You’re offline');
  return app;
}

function reconnect({ api, adapters }) {
  api.isReachable = true;
  return act(async () => [false, true].forEach(adapters.network.setIsConnected));
}

test('states the deadline and what missing it costs', async () => {
  await renderActiveJob(job);

  expect(screen.getByText(/After 13:30 the job returns to the pool and your €15.00 fee/)).toBeOnTheScreen();
});

test("counts down by the server's clock", async () => {
  await renderActiveJob(job, { now: '2027-01-12T12:06:15.000Z' });

  expect(await screen.findByLabelText('23 min left to confirm')).toBeOnTheScreen();
});

test("still counts down by the server's clock after an offline restart", async () => {
  await renderActiveJob(job, { now: '2027-01-12T11:40:05.000Z' });
  await waitFor(async () => expect(await AsyncStorage.getItem(`queryCache:${DRIVER_ID}`)).toContain(job.id));
  await screen.unmount();
  clockOffsetStore.setValue(0);

  await renderActiveJob(job, { isApiReachable: false });

  expect(await screen.findByLabelText('49 min left to confirm')).toBeOnTheScreen();
});

test('tells the driver not to set off once the deadline has passed', async () => {
  await renderActiveJob(job, { now: '2027-01-12T12:30:30.000Z' });

  expect(await screen.findByText(/Don’t set off unless this screen says Confirmed/)).toBeOnTheScreen();
});

test('blocks the confirmation until 24 hours before pickup', async () => {
  await renderActiveJob(buildTakenJob({ pickupAt: '2027-01-14T13:30:00.000Z' }));

  expect(await screen.findByText('You can confirm from Wed 13 Jan, 14:30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I’m arriving' })).toBeDisabled();
});

test('never shows an offline confirmation as confirmed', async () => {
  await confirmOffline();

  expect(screen.getByText(/counts only if it reaches us by 13:30/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Confirmed|Arrival confirmed)$/)).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'En route' })).not.toBeOnTheScreen();
});

test('shows the job as confirmed once the backend accepts the queued confirmation', async () => {
  const app = await confirmOffline();

  await reconnect(app);

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('says that the job was returned to the pool when the confirmation arrives too late', async () => {
  const app = await confirmOffline();
  app.backend.changeJob(job.id, MONITOR_RELEASE);

  await reconnect(app);

  expect(await screen.findByText('I’m arriving: This job was returned to the pool')).toBeOnTheScreen();
});

test("says what the monitor's release did to the fee", async () => {
  const { changeJob } = await renderActiveJob(job);

  await changeJob(MONITOR_RELEASE);

  expect(await screen.findByText(/an hour before pickup. Your €15.00 fee isn’t refunded/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildConfirmedJob, buildTakenJob, NOW } from '../../../../__tests__/support/builders';
import { renderActiveJob } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';

const DELAYED_PICKUP_AT = '2027-01-12T15:00:00.000Z';
const DELAY = {
  pickupAt: DELAYED_PICKUP_AT,
  termsChangedAt: NOW,
  events: [{ id: 'event-1', type: 'delayed', at: NOW, pickupAt: DELAYED_PICKUP_AT }],
};

test('shows the new pickup time after a delay', async () => {
  const { changeJob } = await renderActiveJob(buildConfirmedJob('arriving'));

  await changeJob(DELAY);

  expect(await screen.findByText('Pickup delayed to 16:00')).toBeOnTheScreen();
});

test('warns when a delay makes the job overlap another', async () => {
  const laterJob = buildTakenJob({ pickupAt: '2027-01-12T16:00:00.000Z', pickupArea: 'Sliema' });
  const { changeJob } = await renderActiveJob(buildConfirmedJob('arriving'), { otherJobs: [laterJob] });

  await changeJob(DELAY);

  expect(await screen.findByText("You also have Sliema to St Julian's at 17:00.")).toBeOnTheScreen();
});

test('offers a refunded release after a delay', async () => {
  await renderActiveJob(buildConfirmedJob('arriving', DELAY));

  await pressButton('Release it and get €15.00 back');

  expect(await screen.findByText('Your €15.00 fee will be refunded')).toBeOnTheScreen();
});

test('says that the details changed after an edit', async () => {
  const { changeJob } = await renderActiveJob(buildTakenJob());

  await changeJob({ notes: 'Child seat', events: [{ id: 'event-1', type: 'edited', at: NOW }] });

  expect(await screen.findByText('Job details changed')).toBeOnTheScreen();
});

test('warns a driver who has not left 30 minutes before pickup', async () => {
  await renderActiveJob(buildConfirmedJob('arriving'), { now: '2027-01-12T13:01:00.000Z' });

  expect(await screen.findByText('Time to leave for the pickup')).toBeOnTheScreen();
});

test('states the refund when the poster cancels', async () => {
  const { changeJob } = await renderActiveJob(buildConfirmedJob('arriving'));
  const assignment = { endEventType: 'cancelled', feeOutcome: 'refunded', fee: 1500, currency: 'EUR' };

  await changeJob({ status: 'cancelled', assignment });

  expect(await screen.findByText('Lantern Bay Transfers cancelled it. Your €15.00 fee is refunded.')).toBeOnTheScreen();
});

test('says that no reminder can appear when notifications are denied', async () => {
  await renderActiveJob(buildTakenJob(), { permissions: { localNotifications: 'denied' } });

  expect(await screen.findByText('This phone can’t remind you before the deadline.')).toBeOnTheScreen();
});

test('asks for exact alarms when reminders could be late', async () => {
  await renderActiveJob(buildTakenJob(), { permissions: { exactAlarms: 'undetermined' } });

  expect(await screen.findByText('Get your reminders on time')).toBeOnTheScreen();
});

test('warns that an offline departure does not protect the fee yet', async () => {
  const { api } = await renderActiveJob(buildConfirmedJob('arriving'));
  api.isReachable = false;

  await pressButton('En route');

  expect(await screen.findByText(/Until this sends, you can lose the job and your €15.00 fee/)).toBeOnTheScreen();
});

describe('with an open vehicle problem', () => {
  const job = buildConfirmedJob('problem', { previousStatus: 'en_route', problemReasonCode: 'vehicle_problem' });

  test('says that a cancellation costs the fee', async () => {
    await renderActiveJob(job);

    expect(screen.getByText(/because of your vehicle, your €15.00 fee isn’t refunded/)).toBeOnTheScreen();
  });

  test('warns that the poster does not know of an offline resumption', async () => {
    const { api } = await renderActiveJob(job);
    api.isReachable = false;

    await pressButton('Resume job');

    expect(await screen.findByText('Lantern Bay Transfers doesn’t know you’ve resumed')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { buildJob, buildTakenJob, DRIVER_ID, NOW } from '../../../__tests__/support/builders';
import { pressButton } from '../../../__tests__/support/renderApp';
import { renderTransferStatus } from './support/posterActions';

const IN_20_MINUTES = '2027-01-12T09:00:00Z';
const BEFORE_NOW = '2027-01-12T08:31:55Z';

test.each([
  ['an open job', buildJob(), 'Waiting for a driver'],
  ['an overdue job', buildJob({ pickupAt: BEFORE_NOW }), 'No driver took this job'],
  ['an open job in its last hour', buildJob({ pickupAt: IN_20_MINUTES }), 'Too late for drivers to take'],
  ['an urgent job', buildJob({ pickupAt: IN_20_MINUTES, releasedAt: NOW }), 'Back in the pool as Urgent'],
  ['an offer', buildJob({ offeredDriverId: DRIVER_ID, offerExpiresAt: IN_20_MINUTES }), /see it until 10:00/],
  ['an unconfirmed job', buildTakenJob(), /Without a confirmation by 13:30/],
  ['a job at risk', buildTakenJob({ status: 'arriving', pickupAt: IN_20_MINUTES }), 'At risk: Luke Borg hasn’t left'],
  ['a missed pickup', buildTakenJob({ status: 'arriving', pickupAt: BEFORE_NOW }), 'Late: Luke Borg hasn’t left'],
  ['a waiting driver', buildTakenJob({ status: 'en_route', waitingSince: BEFORE_NOW }), 'Waiting at pickup · 8 min'],
  ['a missing location', buildTakenJob({ status: 'en_route' }), 'The driver’s location isn’t available yet'],
  ['an estimated distance', buildJob({ isDistanceApproximate: true }), '11.2 km approx.'],
])('describes %s', async (description, job, expectedText) => {
  await renderTransferStatus(job);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("shows the age of the driver's last location", async () => {
  await renderTransferStatus(
    buildTakenJob({ status: 'picked_up', lastLocation: { lat: 35.9, lng: 14.5, at: BEFORE_NOW } }),
  );

  expect(await screen.findByText('Last location · 8 min ago')).toBeOnTheScreen();
});

test("quotes the driver's problem report with the time waited", async () => {
  const event = { id: 'event', type: 'problem', at: NOW, reason: 'Called twice', waitedMinutes: 45 };
  const problem = { status: 'problem', previousStatus: 'en_route', problemReasonCode: 'passenger_no_show' };

  await renderTransferStatus(buildTakenJob({ ...problem, events: [event] }));

  expect(await screen.findByText(/Waited 45 min · “Called twice”/)).toBeOnTheScreen();
});

test('shows the driver as soon as the job is taken', async () => {
  const app = await renderTransferStatus(buildJob());
  await screen.findByText('Waiting for a driver');

  await app.updateJob(buildTakenJob());

  expect(await screen.findByText('KLY 482')).toBeOnTheScreen();
});

test('calls the driver', async () => {
  const { adapters } = await renderTransferStatus(buildTakenJob());

  await pressButton('Call Luke Borg');

  expect(adapters.system.calls).toEqual([{ name: 'openUrl', value: 'tel:+35679000142' }]);
});

test('names a driver who deleted their data "Deleted account"', async () => {
  const driver = { displayName: null, plate: null, vehicleModel: null };

  await renderTransferStatus(buildTakenJob({ status: 'completed', driver }));

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});

test('offers no change once the passenger is on board', async () => {
  await renderTransferStatus(buildTakenJob({ status: 'picked_up' }));

  await screen.findByText('On board');
  expect(screen.queryByRole('button', { name: /Cancel job|Edit job|Delay pickup|Replace driver/ })).toBeNull();
});

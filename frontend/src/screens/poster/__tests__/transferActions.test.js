import { screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildTakenJob, DRIVER_ID, NOW } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { fillField, pressButton, pressControl } from '../../../__tests__/support/renderApp';
import { buildPlace, choosePickupTime, renderTransferStatus, submitJobForm } from './support/posterActions';

const CONFIRMED_JOB = buildTakenJob({ status: 'arriving' });
const AT_RISK_JOB = buildTakenJob({ status: 'arriving', pickupAt: '2027-01-12T09:00:00Z' });

/** `listEvents()` returns the bodies of the events that the app sent. */
async function renderWithEvents(job, response = job) {
  const eventRoute = `POST /jobs/${job.id}/events`;
  const app = await renderTransferStatus(job, { routes: { [eventRoute]: response } });
  return { ...app, listEvents: () => app.api.getRequests(eventRoute).map(({ body }) => body) };
}

async function sendDelayWithLostResponse() {
  const app = await renderWithEvents(CONFIRMED_JOB, () => Promise.reject(new FakeApiError(504)));
  await pressButton('Delay pickup');
  await pressButton('Send new time');
  await screen.findByText(/Something went wrong/);
  return app;
}

test('states the refund before cancelling', async () => {
  await renderTransferStatus(CONFIRMED_JOB);

  await pressButton(/Cancel job/);

  expect(screen.getByText('Luke Borg gets the €15.00 fee back')).toBeOnTheScreen();
});

test('states that a vehicle problem forfeits the fee before replacing the driver', async () => {
  await renderTransferStatus(
    buildTakenJob({ status: 'problem', previousStatus: 'arriving', problemReasonCode: 'vehicle_problem' }),
  );

  await pressButton('Replace driver');

  expect(screen.getByText('Luke Borg doesn’t get the €15.00 fee back')).toBeOnTheScreen();
});

test('cancels the job with the reason', async () => {
  const app = await renderWithEvents(CONFIRMED_JOB, { ...CONFIRMED_JOB, status: 'cancelled' });
  await pressButton(/Cancel job/);
  await fillField('Reason', 'Flight cancelled');

  await pressButton('Yes, cancel it');

  await screen.findByText('The job is cancelled');
  expect(app.listEvents()).toMatchObject([{ type: 'cancelled', reason: 'Flight cancelled' }]);
});

test('keeps the sheet and the reason when cancelling fails', async () => {
  await renderWithEvents(CONFIRMED_JOB, () => Promise.reject(new FakeApiError(409, 'invalid_transition')));
  await pressButton(/Cancel job/);
  await fillField('Reason', 'Flight cancelled');

  await pressButton('Yes, cancel it');

  await screen.findByText(/The job has moved on/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Flight cancelled');
});

test('returns an at-risk job to the pool', async () => {
  const app = await renderWithEvents(AT_RISK_JOB);
  await pressButton('Replace driver');

  await pressButton('Return job to pool');

  await screen.findByText('The job is back in the pool');
  expect(app.listEvents()).toMatchObject([
    { type: 'released_manual', reason: 'The driver hasn’t left for the pickup' },
  ]);
});

test('requires a reason to replace the driver', async () => {
  await renderTransferStatus(AT_RISK_JOB);
  await pressButton('Replace driver');
  await fillField('Reason', ' ');

  await pressButton('Return job to pool');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('delays the pickup by a preset', async () => {
  const app = await renderWithEvents(CONFIRMED_JOB);
  await pressButton('Delay pickup');
  await pressControl('radio', '+1 h');

  await pressButton('Send new time');

  await screen.findByText('New pickup time sent');
  expect(app.listEvents()).toMatchObject([{ type: 'delayed', pickupAt: '2027-01-12T14:30:00.000Z' }]);
});

test('rejects a delay to an earlier time', async () => {
  const app = await renderTransferStatus(CONFIRMED_JOB);
  await pressButton('Delay pickup');
  await choosePickupTime(app, '2027-01-12', '14:00');

  await pressButton('Send new time');

  expect(await screen.findByText('Choose a time after the current pickup.')).toBeOnTheScreen();
});

test('repeats the event id when the same delay is retried', async () => {
  const app = await sendDelayWithLostResponse();

  await pressButton('Send new time');

  await waitFor(() => expect(app.listEvents()[1].id).toBe(app.listEvents()[0].id));
});

test('uses a new event id when the delay changes before the retry', async () => {
  const app = await sendDelayWithLostResponse();
  await pressControl('radio', '+2 h');

  await pressButton('Send new time');

  await waitFor(() => expect(app.listEvents()[1].id).not.toBe(app.listEvents()[0].id));
});

test('withdraws an offer', async () => {
  const job = buildJob();
  const { api } = await renderTransferStatus({ ...job, offeredDriverId: DRIVER_ID, offerExpiresAt: NOW });
  api.routes[`DELETE /jobs/${job.id}/offer`] = () => {
    api.routes[`GET /jobs/${job.id}`] = { ...job, version: 2 };
  };
  await pressButton('Withdraw offer');

  await pressButton('Send to pool');

  expect(await screen.findByText('Waiting for a driver')).toBeOnTheScreen();
});

test("posts a return trip from only a date and a time in the drop-off's zone", async () => {
  const routes = { 'GET /places/nearest': buildPlace('Dover, United Kingdom', { tz: 'Europe/London' }) };
  const app = await renderTransferStatus(CONFIRMED_JOB, { routes });
  await pressButton(/Post return trip/);

  await choosePickupTime(app, '2027-01-19', '10:00');

  expect(await submitJobForm(app)).toMatchObject({
    pickupAddress: CONFIRMED_JOB.dropoffAddress,
    dropoffAddress: CONFIRMED_JOB.pickupAddress,
    pickupAt: '2027-01-19T10:00:00.000Z',
    passengerName: 'Helen Ashworth',
    flightNumber: null,
  });
});

test('posts a duplicate with the same addresses, flight and price', async () => {
  const { pickupAddress, dropoffAddress, flightNumber, earnings, fee } = CONFIRMED_JOB;
  const app = await renderTransferStatus(CONFIRMED_JOB);
  await pressButton(/Duplicate/);

  await choosePickupTime(app, '2027-01-19', '14:30');

  expect(await submitJobForm(app)).toMatchObject({ pickupAddress, dropoffAddress, flightNumber, earnings, fee });
});

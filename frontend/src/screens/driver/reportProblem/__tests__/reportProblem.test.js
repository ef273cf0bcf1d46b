import { act, screen, waitFor } from '@testing-library/react-native';
import { buildConfirmedJob, buildTakenJob } from '../../../../__tests__/support/builders';
import { renderActiveJob, takePhoto } from '../../../../__tests__/support/renderActiveJob';
import { fillField, pressButton, pressControl } from '../../../../__tests__/support/renderApp';

const job = buildConfirmedJob('en_route');

async function openReport(choiceLabel, reportedJob = job) {
  const app = await renderActiveJob(reportedJob);
  await pressButton('Report problem/cancel');
  await pressControl('radio', choiceLabel);
  return app;
}

test('blocks a problem report without a photo', async () => {
  await openReport('Vehicle problem');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('sends a problem with its reason', async () => {
  const { backend } = await openReport('Passenger didn’t show');
  await fillField('Details (optional)', 'No answer on the phone');
  await takePhoto();

  await pressButton('Send report');

  await screen.findByText('Reported · Passenger didn’t show');
  expect(backend.getJob(job.id).events).toMatchObject([
    { type: 'problem', reasonCode: 'passenger_no_show', reason: 'No answer on the phone' },
  ]);
});

test('requires details for another kind of problem', async () => {
  await openReport('Other');
  await takePhoto();

  await pressButton('Send report');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('says that the poster does not know of a problem reported offline', async () => {
  const { api } = await openReport('Vehicle problem');
  await takePhoto();
  api.isReachable = false;

  await pressButton('Send report');

  expect(await screen.findByText(/Lantern Bay Transfers doesn’t know yet/)).toBeOnTheScreen();
});

test('warns that a problem does not suspend the confirmation deadline', async () => {
  await openReport('Accident or road closed', buildTakenJob());

  expect(screen.getByText(/resume and confirm by 13:30/)).toBeOnTheScreen();
});

test('resumes at the stage that the problem interrupted', async () => {
  await renderActiveJob(buildConfirmedJob('problem', { previousStatus: 'picked_up', problemReasonCode: 'other' }));

  await pressButton('Resume job');

  expect(await screen.findByText('On board')).toBeOnTheScreen();
});

test('offers no release once the passenger is on board', async () => {
  await openReport('Other', buildConfirmedJob('picked_up'));

  expect(screen.queryByRole('radio', { name: 'I need to cancel' })).not.toBeOnTheScreen();
});

test.each([
  ['2027-01-12T13:30:00.000Z', 'Your €15.00 fee won’t be refunded'],
  ['2027-01-14T13:30:00.000Z', 'Your €15.00 fee will be refunded'],
])('states the fee outcome before the release of a job at %s', async (pickupAt, expectedText) => {
  await openReport('I need to cancel', buildTakenJob({ pickupAt }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('releases the job with its reason after a confirmation', async () => {
  const { backend } = await openReport('I need to cancel');
  await fillField('Why are you cancelling?', 'I am ill');
  await pressButton('Release job');

  await pressButton('Yes, release it');

  await screen.findByRole('button', { name: /Take job/ });
  expect(backend.getJob(job.id).events).toMatchObject([{ type: 'released_manual', reason: 'I am ill' }]);
});

test('blocks a release offline', async () => {
  const { api, adapters } = await openReport('I need to cancel');
  api.isReachable = false;

  await act(async () => adapters.network.setIsConnected(false));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Release job' })).toBeDisabled());
});

test('asks before discarding typed details', async () => {
  await openReport('Other');
  await fillField('Details', 'The barrier is closed');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('warns that a no-show before En route can cost the fee', async () => {
  await openReport('Passenger didn’t show', buildConfirmedJob('arriving'));

  expect(screen.getByText(/if they cancel after 14:30, your €15.00 fee isn’t refunded/)).toBeOnTheScreen();
});

describe('more than 24 hours before pickup', () => {
  const laterJob = buildTakenJob({ pickupAt: '2027-01-14T13:30:00.000Z' });

  test('points from a vehicle problem to the refunded release', async () => {
    await openReport('Vehicle problem', laterJob);

    expect(screen.getByText(/choose “I need to cancel” instead to get it back/)).toBeOnTheScreen();
  });

  test('says until when a release is refunded', async () => {
    await openReport('I need to cancel', laterJob);

    expect(screen.getByText(/This applies until Wed 13 Jan, 14:30/)).toBeOnTheScreen();
  });
});

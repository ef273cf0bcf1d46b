import { act, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../../../dev/fakes/adapters';
import { buildDriver, buildJob, buildPage, buildTakenJob } from '../../../../__tests__/support/builders';
import { FakeApiError } from '../../../../__tests__/support/fakeApi';
import { pressButton, renderApp } from '../../../../__tests__/support/renderApp';
import { Button } from '../../../../components/ui';

const CONFIRM_ROUTE = 'POST /fee-payments/payment/confirm';

function CardSheet({ onResult }) {
  return <Button label="Submit card" onPress={() => onResult('submitted')} />;
}

async function renderJobDetail({ job = buildJob(), user = buildDriver(), routes } = {}) {
  const app = await renderApp({
    user,
    link: `jobs/${job.id}`,
    adapters: { ...createFakeAdapters(), CardSheet },
    routes: {
      [`GET /jobs/${job.id}`]: job,
      [`POST /jobs/${job.id}/fee-payments`]: { id: 'payment' },
      [CONFIRM_ROUTE]: buildTakenJob({ id: job.id }),
      ...routes,
    },
  });
  return { ...app, job };
}

async function openCardSheet() {
  await pressButton('Take job · fee €15.00');
  await pressButton('Pay €15.00');
}

test.each([
  ['Add your vehicle before you take a job.', { user: buildDriver({ vehicle: null }) }],
  ['This job needs class Sedan. Your vehicle is class Van.', { job: buildJob({ vehicleClass: 'sedan' }) }],
  ['This job needs 8 seats. Your vehicle has 7.', { job: buildJob({ passengers: 8 }) }],
  [
    'This is too close to your 14:30 job from Malta Airport.',
    { routes: { 'GET /me/jobs': buildPage([buildTakenJob()]) } },
  ],
])('disables Take with the reason "%s"', async (reason, options) => {
  await renderJobDetail(options);

  await screen.findByText(reason);

  expect(screen.getByRole('button', { name: /^Take job/ })).toBeDisabled();
});

test('disables Take while offline', async () => {
  const { adapters } = await renderJobDetail();
  await screen.findByRole('button', { name: /^Take job/ });

  await act(async () => adapters.network.setIsConnected(false));

  expect(screen.getByRole('button', { name: /^Take job/ })).toBeDisabled();
});

test('takes a job without a fee with no card sheet', async () => {
  await renderJobDetail({ job: buildJob({ fee: 0 }) });
  await pressButton('Take job · no fee');

  await pressButton('Take job');

  expect(await screen.findByText('The job is yours')).toBeOnTheScreen();
});

test('states that taking an urgent job confirms it', async () => {
  await renderJobDetail({ job: buildJob({ pickupAt: '2027-01-12T09:20:00Z', releasedAt: '2027-01-12T08:20:00Z' }) });

  await pressButton('Take job · fee €15.00');

  expect(await screen.findByText('Taking it confirms you’re arriving')).toBeOnTheScreen();
});

test('reports the refund although the job disappeared during the payment', async () => {
  const { api, hub, job } = await renderJobDetail({
    routes: { [CONFIRM_ROUTE]: () => Promise.reject(new FakeApiError(409, 'job_already_taken')) },
  });
  await openCardSheet();
  delete api.routes[`GET /jobs/${job.id}`];
  await hub.emitEvent('jobChanged', { jobId: job.id, version: 2, job: null });

  await pressButton('Submit card');

  expect(await screen.findByText('Your €15.00 fee is refunded')).toBeOnTheScreen();
});

test('says that nothing was charged when the job is taken before the payment starts', async () => {
  const job = buildJob();
  await renderJobDetail({
    job,
    routes: { [`POST /jobs/${job.id}/fee-payments`]: () => Promise.reject(new FakeApiError(409, 'job_already_taken')) },
  });

  await openCardSheet();

  expect(await screen.findByText('You haven’t been charged')).toBeOnTheScreen();
});

test('keeps checking a payment whose outcome is unknown', async () => {
  const { api } = await renderJobDetail();
  await openCardSheet();
  api.isReachable = false;
  await pressButton('Submit card');
  await screen.findByText('Checking your payment');

  api.isReachable = true;

  expect(await screen.findByText('The job is yours')).toBeOnTheScreen();
});

test("hides the next driver's status from a former driver", async () => {
  const assignment = { endEventType: 'released_auto', endedBy: 'monitor' };
  await renderJobDetail({ job: buildJob({ status: 'arriving', driverId: null, assignment }) });

  await screen.findByText('This job was returned to the pool');

  expect(screen.queryByText('Confirmed')).not.toBeOnTheScreen();
});

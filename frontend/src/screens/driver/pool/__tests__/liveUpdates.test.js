import { addMinutes } from '@kerbline/domain';
import { screen } from '@testing-library/react-native';
import { buildDriver, buildJob, buildPage } from '../../../../__tests__/support/builders';
import { renderApp } from '../../../../__tests__/support/renderApp';
import { RouteSummary } from '../../../../components/job/RouteSummary';

// Each render of a card renders one RouteSummary.
jest.mock('../../../../components/job/RouteSummary', () => ({
  RouteSummary: jest.fn(jest.requireActual('../../../../components/job/RouteSummary').RouteSummary),
}));

const FIRST_PICKUP_AT = '2027-01-12T13:30:00.000Z';

async function renderPool(jobCount, options) {
  const jobs = Array.from({ length: jobCount }, (_, index) =>
    buildJob({ pickupArea: `Area ${index}`, pickupAt: addMinutes(FIRST_PICKUP_AT, index).toISOString() }),
  );
  const app = await renderApp({ user: buildDriver(), routes: { 'GET /pool': buildPage(jobs) }, ...options });
  await screen.findByText('Area 0');
  return { ...app, jobs };
}

async function publishEarliestJob(hub) {
  const job = buildJob({ pickupArea: 'Mdina', pickupAt: addMinutes(FIRST_PICKUP_AT, -1).toISOString() });
  await hub.emitEvent('jobChanged', { jobId: job.id, version: job.version, job });
  await screen.findByText('Mdina');
  return job;
}

test('renders one card for one event in a pool of 1,000 jobs', async () => {
  const { hub } = await renderPool(1000);
  RouteSummary.mockClear();

  const job = await publishEarliestJob(hub);

  expect(RouteSummary.mock.calls.map(([props]) => props.job.id)).toEqual([job.id]);
});

test('sends no request for an event in a pool of 1,000 jobs', async () => {
  const { hub, api } = await renderPool(1000);
  api.requests = [];

  await publishEarliestJob(hub);

  expect(api.requests).toEqual([]);
});

test('removes a job that left the pool', async () => {
  const { hub, jobs } = await renderPool(1);

  await hub.emitEvent('jobChanged', { jobId: jobs[0].id, version: 2, job: null });

  expect(await screen.findByText('No open jobs right now')).toBeOnTheScreen();
});

test('polls while the hub is unreachable', async () => {
  const { api } = await renderPool(1, { isHubReachable: false });

  api.routes['GET /pool'] = buildPage([buildJob({ pickupArea: 'Mdina' })]);

  expect(await screen.findByText('Mdina')).toBeOnTheScreen();
});

import { PostedTab } from '@kerbline/domain';
import { screen } from '@testing-library/react-native';
import { buildDriver, buildJob, buildPage, buildTakenJob } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { fillField, pressButton, pressControl } from '../../../__tests__/support/renderApp';
import { renderPosterApp } from './support/posterActions';

const LIST_ROUTE = 'GET /me/posted-jobs';
const PROBLEM_JOB = buildTakenJob({
  status: 'problem',
  previousStatus: 'en_route',
  problemReasonCode: 'passenger_no_show',
});

function createListHandler(jobsByTab, attentionCounts = {}) {
  return ({ params: { tab, search = '' } }) => {
    const listMatches = (name) => (jobsByTab[name] ?? []).filter((job) => job.passengerName.includes(search));
    const tabCounts = Object.fromEntries(Object.values(PostedTab).map((name) => [name, listMatches(name).length]));
    return buildPage(listMatches(tab), { tabCounts, attentionCounts });
  };
}

function renderPostedJobs(jobsByTab, attentionCounts) {
  return renderPosterApp({ routes: { [LIST_ROUTE]: createListHandler(jobsByTab, attentionCounts) } });
}

async function searchJobs(text) {
  await pressButton('Search');
  await fillField('Passenger, flight or address', text);
}

test('shows the count of each tab', async () => {
  await renderPostedJobs({ assigned: [buildTakenJob(), buildTakenJob()] });

  expect(await screen.findByRole('tab', { name: '2 Assigned' })).toBeOnTheScreen();
});

test('shows the status, driver, plate and last update of an assigned job', async () => {
  await renderPostedJobs({ assigned: [buildTakenJob({ updatedAt: '2027-01-09T08:00:00Z' })] });

  await pressControl('tab', /Assigned$/);

  const card = await screen.findByRole('button', { name: /Luke Borg/ });
  expect(card).toHaveTextContent(/Not confirmed.*Luke Borg.*KLY 482.*Updated 3 days ago/);
});

test('moves a job to Assigned when a driver takes it', async () => {
  const job = buildJob({ passengerName: 'Helen Ashworth' });
  const { api, hub } = await renderPostedJobs({ open: [job] });
  await screen.findByRole('tab', { name: '1 Open' });
  api.routes[LIST_ROUTE] = createListHandler({ assigned: [buildTakenJob({ id: job.id })] });

  await hub.emitEvent('jobChanged', { jobId: job.id, version: 2, job: null, isParticipant: true });

  expect(await screen.findByRole('tab', { name: '1 Assigned' })).toBeOnTheScreen();
});

test('counts the jobs that need attention', async () => {
  await renderPostedJobs({}, { problem: 1, overdue: 0, location_mismatch: 2 });

  expect(await screen.findByText('3 jobs need attention')).toBeOnTheScreen();
  expect(screen.getByText('1 problem · 2 location mismatches')).toBeOnTheScreen();
});

test('leads from the attention banner to the job with the problem', async () => {
  await renderPostedJobs({ in_progress: [PROBLEM_JOB] }, { problem: 1 });

  await pressButton(/1 job needs attention/);

  expect(await screen.findByText('Passenger didn’t show')).toBeOnTheScreen();
});

test('leads to the tab that has a search match', async () => {
  await renderPostedJobs({ done: [buildTakenJob({ status: 'completed' })] });
  await searchJobs(' Ashworth ');

  await pressButton('Show “Done”');

  expect(await screen.findByText('Helen Ashworth · KM 101')).toBeOnTheScreen();
});

test('says that no job matches a search', async () => {
  await renderPostedJobs({ assigned: [buildTakenJob()] });

  await searchJobs('Zammit');

  expect(await screen.findByText('No jobs match')).toBeOnTheScreen();
});

test('leads from an empty tab to the form', async () => {
  await renderPostedJobs({});

  await pressButton('Post a job');

  expect(await screen.findByRole('button', { name: 'Post job' })).toBeOnTheScreen();
});

test('does not show a failed request as an empty list', async () => {
  await renderPosterApp({ routes: { [LIST_ROUTE]: () => Promise.reject(new FakeApiError(500)) } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No open jobs')).toBeNull();
});

test('has the inbox bell instead of Fleet for a driver', async () => {
  await renderPosterApp({ user: buildDriver() });

  await pressControl('tab', 'Posted');

  await screen.findByText('No open jobs');
  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fleet' })).toBeNull();
});

import { screen, waitFor } from '@testing-library/react-native';
import { buildDriver, buildPage, buildTakenJob } from '../../../../__tests__/support/builders';
import { pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

async function renderCalendar(jobs) {
  const detailRoutes = Object.fromEntries(jobs.map((job) => [`GET /jobs/${job.id}`, job]));
  const app = await renderApp({ user: buildDriver(), routes: { 'GET /me/jobs': buildPage(jobs), ...detailRoutes } });
  await pressControl('tab', 'Calendar');
  return app;
}

test('lists the jobs of the pressed day with their status', async () => {
  await renderCalendar([buildTakenJob({ pickupAt: '2027-01-14T13:30:00Z' })]);

  await pressButton('Thursday 14 January 2027 · 1 job');

  expect(
    await screen.findByRole('button', { name: /14:30.*Malta Airport to St Julian's.*Not confirmed/ }),
  ).toBeOnTheScreen();
});

test("marks the date in the job's zone, not the phone's", async () => {
  await renderCalendar([buildTakenJob({ pickupAt: '2027-01-14T21:30:00Z', tz: 'Europe/Istanbul' })]);

  expect(await screen.findByRole('button', { name: 'Friday 15 January 2027 · 1 job' })).toBeOnTheScreen();
});

test('marks today while another day is selected', async () => {
  await renderCalendar([]);

  await pressButton('Thursday 14 January 2027');

  expect(await screen.findByRole('button', { name: 'Tuesday 12 January 2027 · Today' })).toBeOnTheScreen();
});

test('requests the next month when it is opened', async () => {
  const { api } = await renderCalendar([]);

  await pressButton('Next month');

  await waitFor(() =>
    expect(api.getRequests('GET /me/jobs').at(-1).params).toMatchObject({ from: '2027-02-01', to: '2027-02-28' }),
  );
});

test('opens a completed job without stage buttons', async () => {
  await renderCalendar([buildTakenJob({ status: 'completed', pickupAt: '2027-01-05T13:30:00Z' })]);
  await pressButton(/Tuesday 5 January/);

  await pressButton(/Completed/);

  await screen.findByText('You earned');
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});

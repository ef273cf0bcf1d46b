import { screen } from '@testing-library/react-native';
import { buildConfirmedJob, buildDriver, buildPage, buildTakenJob, NOW } from '../../../../__tests__/support/builders';
import { renderApp } from '../../../../__tests__/support/renderApp';

test("shows the following job's deadline while another job is underway", async () => {
  const jobs = [buildConfirmedJob('picked_up', { pickupAt: NOW }), buildTakenJob()];

  await renderApp({ user: buildDriver(), routes: { 'GET /me/jobs': buildPage(jobs) } });

  expect(await screen.findByRole('button', { name: /NOT CONFIRMED.*Confirm by 13:30/ })).toBeOnTheScreen();
});

test('calls a job current while it is underway past midnight', async () => {
  const job = buildConfirmedJob('picked_up', { pickupAt: '2027-01-11T22:50:00Z' });
  await renderApp({ user: buildDriver(), routes: { 'GET /me/jobs': buildPage([job]) }, now: '2027-01-11T23:10:00Z' });

  expect(await screen.findByText('YOUR CURRENT JOB')).toBeOnTheScreen();
});

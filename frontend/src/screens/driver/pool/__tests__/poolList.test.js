import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDriver, buildJob, buildPage, buildTakenJob, DRIVER_ID } from '../../../../__tests__/support/builders';
import { FakeApiError } from '../../../../__tests__/support/fakeApi';
import { pressButton, renderApp } from '../../../../__tests__/support/renderApp';

const user = buildDriver();

function renderPool(jobs, options) {
  return renderApp({ user, routes: { 'GET /pool': buildPage(jobs) }, ...options });
}

test('shows the empty state for an empty pool', async () => {
  await renderPool([]);

  expect(await screen.findByText('No open jobs right now')).toBeOnTheScreen();
});

test('loads the pool on "Try again" after a failure', async () => {
  const { api } = await renderApp({
    user,
    routes: { 'GET /pool': () => Promise.reject(new FakeApiError(500, 'internal_error')) },
  });
  await screen.findByText('This didn’t load');
  api.routes['GET /pool'] = buildPage([buildJob({ pickupArea: 'Mdina' })]);

  await pressButton('Try again');

  expect(await screen.findByText('Mdina')).toBeOnTheScreen();
});

test('labels a straight-line distance as approximate', async () => {
  await renderPool([buildJob({ distanceKm: 10.5, isDistanceApproximate: true })]);

  expect(await screen.findByText('10.5 km approx. · 3 passengers · Van')).toBeOnTheScreen();
});

test('marks a job that was released in its last hours as urgent', async () => {
  await renderPool([buildJob({ pickupAt: '2027-01-12T09:20:20Z', releasedAt: '2027-01-12T08:20:20Z' })]);

  expect(await screen.findByText('Urgent · in 40 min')).toBeOnTheScreen();
});

test("shows a job in another zone under that zone's date, time and name", async () => {
  await renderPool([buildJob({ pickupAt: '2027-01-12T21:30:00Z', tz: 'Europe/Istanbul' })]);

  expect(await screen.findByRole('button', { name: /00:30\s*Istanbul/ })).toBeOnTheScreen();
  expect(screen.getByText('TOMORROW · WED 13 JAN')).toBeOnTheScreen();
});

test('hides a job whose pickup time has passed', async () => {
  await renderPool([buildJob({ pickupAt: '2027-01-12T08:39:00Z' })]);

  expect(await screen.findByText('No open jobs right now')).toBeOnTheScreen();
});

test("shows the driver's next job with its deadline", async () => {
  await renderApp({ user, routes: { 'GET /me/jobs': buildPage([buildTakenJob()]) } });

  expect(await screen.findByRole('button', { name: /YOUR NEXT JOB.*Confirm by 13:30/ })).toBeOnTheScreen();
});

test('starts offline with the cached pool under a banner', async () => {
  await renderPool([buildJob({ pickupArea: 'Mdina' })]);
  await waitFor(async () => expect(await AsyncStorage.getItem(`queryCache:${DRIVER_ID}`)).toContain('Mdina'));
  await screen.unmount();

  await renderPool([], { isApiReachable: false, isHubReachable: false });

  expect(await screen.findByText(/You’re offline · updated/)).toBeOnTheScreen();
  expect(screen.getByText('Mdina')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { buildDriver, buildJob, buildPage } from '../../../../__tests__/support/builders';
import { pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

const AIRPORT = { lat: 35.849, lng: 14.496 };
const todayJob = buildJob({ pickupArea: 'Luqa' });
const tomorrowJob = buildJob({
  pickupArea: 'Victoria',
  pickupLat: 36.044,
  pickupLng: 14.24,
  pickupAt: '2027-01-13T09:00:00Z',
});

async function renderPool(jobs = [todayJob, tomorrowJob]) {
  const app = await renderApp({ user: buildDriver(), routes: { 'GET /pool': buildPage(jobs) } });
  app.adapters.location.setPosition(AIRPORT);
  await screen.findByText('Luqa');
  return app;
}

async function selectFilter(filterName, optionName) {
  await pressButton(filterName);
  await pressControl('radio', optionName);
}

test("sends the distance and the driver's position to the backend", async () => {
  const { api } = await renderPool();

  await selectFilter('Distance', 'Within 10 km');

  await waitFor(() =>
    expect(api.getRequests('GET /pool').at(-1).params).toMatchObject({ ...AIRPORT, maxDistanceKm: 10 }),
  );
});

test('filters the cached pool while offline', async () => {
  const { api } = await renderPool();
  api.isReachable = false;

  await selectFilter('Date', 'Tomorrow');

  await screen.findByText(/You’re offline/);
  expect(screen.getByText('Victoria')).toBeOnTheScreen();
  expect(screen.queryByText('Luqa')).not.toBeOnTheScreen();
});

test('clears filters that match no job', async () => {
  await renderPool([todayJob]);
  await selectFilter('Date', 'Tomorrow');

  await pressButton('Clear filters');

  expect(await screen.findByText('Luqa')).toBeOnTheScreen();
});

test('offers the settings when the location permission is denied', async () => {
  const { adapters } = await renderPool();
  adapters.location.setPermission('denied');
  await pressButton('Distance');

  await pressButton(/Location is off/);

  expect(adapters.system.calls).toMatchObject([{ name: 'openSettings' }]);
});

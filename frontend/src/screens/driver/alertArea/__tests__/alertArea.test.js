import { screen } from '@testing-library/react-native';
import { buildDriver, buildPage } from '../../../../__tests__/support/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

const SLIEMA = { name: 'Sliema', address: 'Sliema, Malta', area: 'Sliema', kind: 'town', lat: 35.91, lng: 14.5 };
const ALERT_AREA = { name: 'Sliema', lat: 35.91, lng: 14.5, radiusKm: 50 };

async function renderAlertArea(userOverrides) {
  const user = buildDriver(userOverrides);
  const routes = { 'GET /places': buildPage([SLIEMA]), 'PATCH /me': ({ body }) => ({ ...user, ...body }) };
  const app = await renderApp({ user, routes });
  await pressControl('tab', 'Profile');
  await pressButton(/Job alerts/);
  return app;
}

async function saveAlertArea({ api }) {
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Profile' });
  return api.getRequests('PATCH /me').at(-1).body;
}

test('saves the chosen place and radius', async () => {
  const app = await renderAlertArea();
  await pressControl('switch', 'Alert me to new jobs');

  await pressButton(/^Centre of your area/);
  await fillField('Airport, hotel or address', 'sliema');
  await pressButton(SLIEMA.address);
  await pressControl('radio', '50 km');

  expect(await saveAlertArea(app)).toEqual({ alertArea: ALERT_AREA });
});

test('requires a place when alerts are on', async () => {
  await renderAlertArea();
  await pressControl('switch', 'Alert me to new jobs');

  await pressButton('Save');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('clears the area when alerts are turned off', async () => {
  const app = await renderAlertArea({ alertArea: ALERT_AREA });

  await pressControl('switch', 'Alert me to new jobs');

  expect(await saveAlertArea(app)).toEqual({ alertArea: null });
});

test('shows a saved radius that is not a preset', async () => {
  await renderAlertArea({ alertArea: { ...ALERT_AREA, radiusKm: 7 } });

  expect(await screen.findByRole('radio', { name: '7 km' })).toBeChecked();
});

test('says that alerts need a vehicle', async () => {
  await renderAlertArea({ vehicle: null });

  expect(await screen.findByText('Alerts start once we know its class.')).toBeOnTheScreen();
});

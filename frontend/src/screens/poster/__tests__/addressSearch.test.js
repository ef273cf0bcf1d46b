import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../__tests__/support/builders';
import { fillField, pressButton } from '../../../__tests__/support/renderApp';
import {
  buildPlace,
  fillJobForm,
  HOTEL,
  movePin,
  renderNewJob,
  SEARCH_LABEL,
  submitJobForm,
  TERMINAL,
} from './support/posterActions';

const AIRPORT = buildPlace('Malta International Airport (MLA), Malta', { kind: 'airport' });
const MARINA = buildPlace('Msida Marina, Msida', { kind: 'port' });
const PIN = { lat: 35.95, lng: 14.4 };

/** `resultsByQuery` maps a search text to its places, or to a promise of them. */
async function renderAddressSearch(resultsByQuery = {}, nearestPlace = buildPlace('Mosta, Malta')) {
  const placesByQuery = { '': [TERMINAL], ...resultsByQuery };
  const app = await renderNewJob({
    routes: {
      'GET /places': async ({ params }) => buildPage((await placesByQuery[params.query]) ?? []),
      'GET /places/nearest': nearestPlace,
    },
  });
  await pressButton(/^Pickup:/);
  return app;
}

function listSearchParameters({ api }) {
  return api.getRequests('GET /places').map(({ params }) => params);
}

async function openPinForTypedAddress(address) {
  await fillField(SEARCH_LABEL, address);
  await pressButton(/Pin this address on the map/);
}

test('selects a suggestion with one tap', async () => {
  await renderAddressSearch({ marina: [MARINA] });
  await fillField(SEARCH_LABEL, ' marina ');

  await pressButton(MARINA.address);

  expect(screen.getByRole('button', { name: `Pickup: ${MARINA.address}` })).toBeOnTheScreen();
});

test('ignores the late response for an earlier text', async () => {
  const lateResponse = Promise.withResolvers();
  const app = await renderAddressSearch({ ma: lateResponse.promise, marina: [MARINA] });
  await fillField(SEARCH_LABEL, 'ma');
  await waitFor(() => expect(listSearchParameters(app).at(-1).query).toBe('ma'));
  await fillField(SEARCH_LABEL, 'marina');
  await screen.findByRole('button', { name: MARINA.address });

  await act(async () => lateResponse.resolve([AIRPORT]));
  await userEvent.press(screen.getByLabelText(SEARCH_LABEL));

  expect(screen.queryByRole('button', { name: AIRPORT.address })).toBeNull();
});

test("searches near the poster's latest address", async () => {
  const app = await renderAddressSearch({ marina: [MARINA] });
  await screen.findByRole('button', { name: TERMINAL.address });

  await fillField(SEARCH_LABEL, 'marina');

  await screen.findByRole('button', { name: MARINA.address });
  expect(listSearchParameters(app)).toContainEqual({ query: 'marina', lat: TERMINAL.lat, lng: TERMINAL.lng });
});

test("searches in the phone's time zone for a poster without addresses", async () => {
  const app = await renderAddressSearch({ '': [], Malta: [HOTEL] });

  await fillField(SEARCH_LABEL, 'marina');

  await waitFor(() =>
    expect(listSearchParameters(app)).toContainEqual({ query: 'marina', lat: HOTEL.lat, lng: HOTEL.lng }),
  );
});

test('says that no place matches', async () => {
  await renderAddressSearch();

  await fillField(SEARCH_LABEL, 'Villa Zyx');

  expect(await screen.findByText('No places found')).toBeOnTheScreen();
});

test('does not show a failed search as an empty result', async () => {
  const { api } = await renderAddressSearch();
  await screen.findByRole('button', { name: TERMINAL.address });
  api.isReachable = false;

  await fillField(SEARCH_LABEL, 'marina');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No places found')).toBeNull();
});

test('asks for the meeting point after an airport', async () => {
  await renderAddressSearch({ mla: [AIRPORT] });
  await fillField(SEARCH_LABEL, 'mla');

  await pressButton(AIRPORT.address);

  expect(screen.getByText(/put the pin on the meeting point/)).toBeOnTheScreen();
});

test('uses the address as edited under the map', async () => {
  await renderAddressSearch({ mla: [AIRPORT] });
  await fillField(SEARCH_LABEL, 'mla');
  await pressButton(AIRPORT.address);

  await fillField('Address that the driver sees', 'Malta Airport, VIP terminal');
  await pressButton('Use this address');

  expect(await screen.findByRole('button', { name: 'Pickup: Malta Airport, VIP terminal' })).toBeOnTheScreen();
});

test('rejects a typed address whose pin was not moved', async () => {
  await renderAddressSearch();
  await openPinForTypedAddress('Villa Zyx');

  await pressButton('Use this address');

  expect(screen.getByText(/The pin isn’t placed yet/)).toBeOnTheScreen();
});

test('takes the time zone from the position of the pin', async () => {
  const app = await renderAddressSearch({}, buildPlace('Belek, Türkiye', { tz: 'Europe/Istanbul' }));
  await openPinForTypedAddress('Villa Zyx');

  await movePin(app, { lat: 36.86, lng: 31.05 });
  await pressButton('Use this address');

  expect(await screen.findByRole('button', { name: /^Time in Istanbul/ })).toBeOnTheScreen();
});

test('names a pin without a typed address after the nearest place', async () => {
  const app = await renderAddressSearch();
  await pressButton(/Choose on the map/);

  await movePin(app, PIN);
  await pressButton('Use this address');

  expect(await screen.findByRole('button', { name: 'Pickup: Mosta, Malta' })).toBeOnTheScreen();
});

test('posts the coordinates of an adjusted pin', async () => {
  const app = await renderNewJob({ routes: { 'GET /places/nearest': HOTEL } });
  await fillJobForm(app);
  await pressButton(/^Pickup/);
  await pressButton(/Adjust the pin/);

  await movePin(app, PIN);
  await pressButton('Use this address');

  expect(await submitJobForm(app)).toMatchObject({ pickupLat: PIN.lat, pickupLng: PIN.lng });
});

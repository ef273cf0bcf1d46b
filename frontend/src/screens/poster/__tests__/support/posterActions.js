import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../../../dev/fakes/adapters';
import { buildAgency, buildJob, buildPage } from '../../../../__tests__/support/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

export const SEARCH_LABEL = 'Airport, hotel or address';

export function buildPlace(address, overrides = {}) {
  const [name, area] = address.split(', ');
  return { name, address, area, kind: 'recent', lat: 35.9, lng: 14.5, tz: 'Europe/Malta', ...overrides };
}

export const TERMINAL = buildPlace('Arrivals hall, Luqa', { lat: 35.8494, lng: 14.4957 });
export const HOTEL = buildPlace('Tower Hotel, Sliema', { lat: 35.9156, lng: 14.5027 });

/** Renders the app for an agency, with a map and a date picker that the functions below operate. */
export function renderPosterApp({ routes, ...options } = {}) {
  return renderApp({
    user: buildAgency(),
    adapters: { ...createFakeAdapters(), MapView: jest.fn(() => null), DateTimePicker: jest.fn(() => null) },
    routes: {
      'GET /places': buildPage([TERMINAL, HOTEL]),
      'GET /me/fleet': { inviteCode: 'KJWH-E54F', drivers: [] },
      'POST /jobs': ({ body }) => buildJob(body),
      ...routes,
    },
    ...options,
  });
}

export async function renderNewJob(options) {
  const app = await renderPosterApp(options);
  await pressControl('tab', 'New job');
  return app;
}

/** Opens Transfer status. `updateJob(changes)` changes the job on the backend and sends the hub event. */
export async function renderTransferStatus(job, { routes, ...options } = {}) {
  const jobRoute = `GET /jobs/${job.id}`;
  const app = await renderPosterApp({ link: `jobs/${job.id}`, routes: { [jobRoute]: job, ...routes }, ...options });

  function updateJob(changes) {
    const version = job.version + 1;
    app.api.routes[jobRoute] = { ...job, ...changes, id: job.id, version };
    return app.hub.emitEvent('jobChanged', { jobId: job.id, version, job: null, isParticipant: true });
  }

  return { ...app, updateJob };
}

function getLatestProps(mockComponent) {
  return mockComponent.mock.lastCall[0];
}

export async function choosePickupTime({ adapters }, date, time) {
  await pressButton(/^Date/);
  await act(async () => getLatestProps(adapters.DateTimePicker).onConfirm(date));
  await pressButton(/^Time/);
  await act(async () => getLatestProps(adapters.DateTimePicker).onConfirm(time));
}

export async function movePin({ adapters }, center) {
  const map = await screen.findByLabelText('Map with the pin at its centre');
  await fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await act(async () => getLatestProps(adapters.MapView).onCameraChange({ center, zoom: 15 }, { isGesture: true }));
}

export async function fillJobForm(app, { date = '2027-01-13', time = '14:30', earnings = '65', fee = '15' } = {}) {
  await pressButton(/^Pickup:/);
  await pressButton(TERMINAL.address);
  await pressButton(/^Drop-off:/);
  await pressButton(new RegExp(`^${HOTEL.address}`));
  await choosePickupTime(app, date, time);
  await fillField('Passenger name', 'Helen Ashworth');
  await fillField('Earnings', earnings);
  await fillField('Fee', fee);
}

/** Posts the form, waits for Transfer status, and resolves to the body of the last request. */
export async function submitJobForm({ api }) {
  await pressButton('Post job');
  await screen.findByText('Your job is posted');
  return api.getRequests('POST /jobs').at(-1).body;
}

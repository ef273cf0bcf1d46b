import { createFakeAdapters } from '@kerbline/dev/fakes/adapters';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import { App } from '@kerbline/frontend/App';
import { pressButton } from '@kerbline/frontend/src/__tests__/support/renderApp';
import { apiClient } from '@kerbline/frontend/src/services/apiClient';
import { act, cleanup, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { createBackendClient } from '../support/backendClient';
import { startDevelopmentProcess } from '../support/developmentProcess';

const FIRST_START_TIME = '2027-01-12T08:00:00Z';
const MINUTES_BETWEEN_TESTS = 7 * MINUTES_PER_DAY;
const httpAdapter = apiClient.defaults.adapter;

/**
 * Starts a backend for the test file. Each test gets a new `agency` and `driver`, and starts at 09:00 in Malta
 * a week after the previous one (`now`), so that the pool is empty.
 */
export function createAcceptanceContext() {
  const context = {};
  let server;

  beforeAll(async () => {
    server = await startDevelopmentProcess(['dev/server.js', '--no-seed'], { VALHALLA_URL: '' });
    context.backend = createBackendClient(server.apiUrl);
  });
  beforeEach(async () => {
    context.now = context.now ? addMinutes(context.now, MINUTES_BETWEEN_TESTS) : new Date(FIRST_START_TIME);
    await context.backend.setClock(context.now);
    context.agency = await context.backend.registerAgency();
    context.driver = await context.backend.registerDriver();
  });
  afterAll(() => server.stop());
  return context;
}

export function postJob({ backend, agency, now }, minutesUntilPickup) {
  return backend.postJob(agency, { pickupAt: addMinutes(now, minutesUntilPickup) });
}

/** Returns a job with a pickup in 3 hours that the driver has taken, after the stages `eventTypes`. */
export async function createTakenJob(context, eventTypes = []) {
  const { backend, driver, now } = context;
  const job = await backend.takeJob(driver, await postJob(context, 180));
  for (const type of eventTypes) {
    await backend.sendEvent(driver, job, { type, at: now });
  }
  return job;
}

/** Starts the whole App against the backend, in place of any running one. Returns its fake adapters. */
export async function launchApp({ backend }, { user, link } = {}) {
  await cleanup();
  const adapters = createFakeAdapters();
  if (user) {
    await adapters.tokenStore.writeSession({ token: user.token, userId: user.id });
  }
  apiClient.defaults.adapter = httpAdapter;
  Linking.getInitialURL.mockResolvedValue(link ? `kerbline://${link}` : null);
  await render(<App adapters={adapters} apiUrl={backend.apiUrl} />);
  return adapters;
}

export async function setAirplaneMode(adapters, isEnabled) {
  const rejectRequest = (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  apiClient.defaults.adapter = isEnabled ? rejectRequest : httpAdapter;
  await act(async () => adapters.network.setIsConnected(!isEnabled));
}

/** Goes from the Pool to the card sheet of its only job. */
export async function openCardSheet() {
  await pressButton(/Malta Airport.*€65\.00/);
  await pressButton('Take job · fee €15.00');
  await pressButton('Pay €15.00');
}

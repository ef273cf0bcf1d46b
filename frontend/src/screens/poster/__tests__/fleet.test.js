import { screen } from '@testing-library/react-native';
import { buildDriver, DRIVER_ID } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { pressButton } from '../../../__tests__/support/renderApp';
import { renderPosterApp } from './support/posterActions';

const FLEET = { inviteCode: 'KJWH-E54F', drivers: [buildDriver({ jobStatus: 'picked_up' })] };

async function renderFleet(routes) {
  const app = await renderPosterApp({ routes: { 'GET /me/fleet': FLEET, ...routes } });
  await pressButton('Fleet');
  return app;
}

test("lists a driver's plate, class and job status", async () => {
  await renderFleet();

  expect(await screen.findByRole('button', { name: /Luke Borg/ })).toHaveTextContent(/KLY 482.*Van.*On board/);
});

test('copies the invite code', async () => {
  const { adapters } = await renderFleet();

  await pressButton('Copy');

  await screen.findByText('Invite code copied');
  expect(adapters.system.calls).toEqual([{ name: 'copyText', value: 'KJWH-E54F' }]);
});

test('shares an invitation with the company name and the code', async () => {
  const { adapters } = await renderFleet();

  await pressButton('Share invite');

  expect(adapters.system.calls).toEqual([
    { name: 'shareText', value: expect.stringMatching(/Lantern Bay Transfers.*KJWH-E54F/) },
  ]);
});

test('replaces the invite code after a confirmation', async () => {
  await renderFleet({ 'POST /me/fleet/invite-code': { ...FLEET, inviteCode: 'PQRS-2345' } });
  await pressButton('Get a new code');

  await pressButton('Replace code');

  expect(await screen.findByText('PQRS-2345')).toBeOnTheScreen();
});

test('removes a driver', async () => {
  const { api } = await renderFleet();
  api.routes[`DELETE /me/fleet/drivers/${DRIVER_ID}`] = () => {
    api.routes['GET /me/fleet'] = { ...FLEET, drivers: [] };
  };
  await pressButton(/Luke Borg/);

  await pressButton('Remove from fleet');

  expect(await screen.findByText('No drivers yet')).toBeOnTheScreen();
});

test('offers a retry when the fleet does not load', async () => {
  await renderFleet({ 'GET /me/fleet': () => Promise.reject(new FakeApiError(500)) });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

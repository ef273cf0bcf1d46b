import { screen } from '@testing-library/react-native';
import { AGENCY_ID, buildDriver } from '../../../../__tests__/support/builders';
import { FakeApiError } from '../../../../__tests__/support/fakeApi';
import { fillField, pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

const FLEET = { agencyId: AGENCY_ID, companyName: 'Lantern Bay Transfers' };
const JOIN_ROUTE = 'POST /me/fleet-memberships';

async function renderMemberships(fleets, routes) {
  await renderApp({ user: buildDriver({ fleets }), routes });
  await pressControl('tab', 'Profile');
  await pressButton(/Fleets/);
}

async function submitInviteCode(inviteCode) {
  await fillField('Invite code', inviteCode);
  await pressButton('Join fleet');
}

test.each([
  ['a new fleet', []],
  ['a fleet that the driver is already in', [FLEET]],
])('lists %s once after joining it', async (description, fleets) => {
  await renderMemberships(fleets, { [JOIN_ROUTE]: FLEET });

  await submitInviteCode('kjwh e54f');

  await screen.findByText('You joined Lantern Bay Transfers');
  expect(screen.getAllByRole('button', { name: 'Leave Lantern Bay Transfers' })).toHaveLength(1);
});

test('shows an unknown code as an inline error', async () => {
  const error = new FakeApiError(400, 'validation_failed', { inviteCode: 'invalid_invite_code' });
  await renderMemberships([], { [JOIN_ROUTE]: () => Promise.reject(error) });

  await submitInviteCode('WRONG');

  expect(await screen.findByText(/doesn’t match a fleet/)).toBeOnTheScreen();
});

test('leaves a fleet after a confirmation', async () => {
  await renderMemberships([FLEET], { [`DELETE /me/fleet-memberships/${AGENCY_ID}`]: null });
  await pressButton('Leave Lantern Bay Transfers');

  await pressButton('Leave fleet');

  expect(await screen.findByText('You’re not in a fleet')).toBeOnTheScreen();
});

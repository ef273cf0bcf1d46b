import { registerAgency, registerDriver } from './accountBuilders.js';
import { createTransfer, fetchResource } from './jobRequests.js';

export function fetchFleet(context, agency) {
  return fetchResource(context, agency, '/me/fleet');
}

export function joinFleet(context, driver, inviteCode) {
  return context.sendRequest('POST', '/me/fleet-memberships', { user: driver, body: { inviteCode } });
}

/** Returns a new agency as `poster`, and a `driver` in its fleet. */
export async function createFleet(context) {
  const [poster, driver] = await Promise.all([registerAgency(context), registerDriver(context)]);
  const { inviteCode } = await fetchFleet(context, poster);
  await joinFleet(context, driver, inviteCode);
  return { poster, driver };
}

export async function createOffer(context) {
  const { poster, driver } = await createFleet(context);
  return createTransfer(context, 'open', { poster, driver, offeredDriverId: driver.id });
}

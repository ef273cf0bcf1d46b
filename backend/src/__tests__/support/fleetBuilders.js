import { registerAgency, registerDriver } from './accountBuilders.js';
import { createTransfer, fetchResource } from './jobBuilders.js';

export function joinFleet(context, driver, inviteCode) {
  return context.sendRequest('POST', '/me/fleet-memberships', { user: driver, body: { inviteCode } });
}

/** Returns a new agency as `poster`, and a `driver` in its fleet. */
export async function createFleet(context) {
  const [poster, driver] = await Promise.all([registerAgency(context), registerDriver(context)]);
  const { inviteCode } = await fetchResource(context, poster, '/me/fleet');
  await joinFleet(context, driver, inviteCode);
  return { poster, driver };
}

export async function createOffer(context) {
  const { poster, driver } = await createFleet(context);
  return createTransfer(context, 'open', { poster, driver, offeredDriverId: driver.id });
}

import { saveVehicle, updateProfile } from '@kerbline/backend/src/accounts/profile.js';
import { registerUser } from '@kerbline/backend/src/accounts/registerUser.js';
import { findUserByEmail } from '@kerbline/backend/src/accounts/userRepository.js';
import { getFleet, joinFleet } from '@kerbline/backend/src/fleets/fleets.js';
import { savePayoutAccount } from '@kerbline/backend/src/payouts/payoutAccounts.js';
import { registrationSchema } from '@kerbline/domain';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts.js';

// The example number for Malta in the IBAN registry.
const DEMO_IBAN = 'MT84MALT011000012345MTLCAST001S';
const AIRPORT_ALERT_AREA = { name: 'Malta Airport', lat: 35.8494, lng: 14.4957, radiusKm: 5 };

async function findOrRegisterUser(context, { vehicle, ...account }) {
  const existingUser = await findUserByEmail(context.database, account.email);
  if (existingUser) {
    return { ...existingUser, vehicle, isNew: false };
  }
  const { user } = await registerUser(context, registrationSchema.parse({ ...account, password: DEMO_PASSWORD }));
  if (vehicle) {
    await saveVehicle(context, user.id, vehicle);
  }
  return { ...user, vehicle, isNew: true };
}

/** Returns the demo users by name. An account that exists keeps the changes that were made to it. */
export async function seedAccounts(context) {
  const [luke, nadia, owen, lanternBay, bastion] = await Promise.all(
    DEMO_ACCOUNTS.map((account) => findOrRegisterUser(context, account)),
  );
  if (luke.isNew) {
    await updateProfile(context, luke, { whatsappOptIn: true, alertArea: AIRPORT_ALERT_AREA });
    await savePayoutAccount(context, luke.id, { holderName: luke.displayName, iban: DEMO_IBAN });
  }
  if (lanternBay.isNew) {
    const { inviteCode } = await getFleet(context, lanternBay.id);
    await Promise.all([luke, nadia].map((driver) => joinFleet(context, driver.id, inviteCode)));
  }
  return { luke, nadia, owen, lanternBay, bastion };
}

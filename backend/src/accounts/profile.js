import { randomUUID } from 'node:crypto';
import { Role } from '@kerbline/domain';
import { runTransaction } from '../database/transaction.js';
import { listDriverFleets } from '../fleets/fleetRepository.js';
import { ForbiddenError } from '../http/errors.js';
import { findAlertArea, saveAlertArea } from './alertAreaRepository.js';
import { findUser, findVehicle, updateUser, upsertVehicle } from './userRepository.js';

export async function getProfile({ database, gateways }, userId) {
  const [user, vehicle = null, alertArea = null, fleets] = await Promise.all([
    findUser(database, userId),
    findVehicle(database, userId),
    findAlertArea(database, userId),
    listDriverFleets(database, userId),
  ]);
  return { ...user, vehicle, alertArea, fleets, isWhatsappAvailable: Boolean(gateways.message) };
}

export async function updateProfile(context, user, { alertArea, companyName, ...fields }) {
  if (alertArea && user.role !== Role.DRIVER) {
    throw new ForbiddenError(`alertArea requires role "${Role.DRIVER}", but the user has role "${user.role}"`);
  }
  const changes = companyName && user.role === Role.AGENCY ? { ...fields, companyName } : fields;
  await runTransaction(context, async ({ database }) => {
    if (Object.keys(changes).length > 0) {
      await updateUser(database, user.id, changes);
    }
    if (alertArea !== undefined) {
      await saveAlertArea(database, user.id, alertArea);
    }
  });
  if (fields.pushToken) {
    await context.gateways.push?.register(fields.pushToken);
  }
  return getProfile(context, user.id);
}

export async function saveVehicle({ database }, ownerId, vehicleFields) {
  await upsertVehicle(database, { id: randomUUID(), ownerId, ...vehicleFields });
  return findVehicle(database, ownerId);
}

import { randomUUID } from 'node:crypto';
import { findUser, findVehicle, upsertVehicle } from './userRepository.js';

export async function getProfile({ database }, userId) {
  const [user, vehicle = null] = await Promise.all([findUser(database, userId), findVehicle(database, userId)]);
  return { ...user, vehicle };
}

export async function saveVehicle({ database }, ownerId, vehicleFields) {
  await upsertVehicle(database, { id: randomUUID(), ownerId, ...vehicleFields });
  return findVehicle(database, ownerId);
}

import { findUser, findVehicle } from '../accounts/userRepository.js';
import { listDriverSchedule } from './jobRepository.js';

/** Returns the arguments of the domain's getTakeError that describe the driver. */
export async function loadTakeCriteria({ database, clock }, driverId) {
  const user = await findUser(database, driverId);
  const vehicle = await findVehicle(database, driverId);
  return { driver: { ...user, vehicle }, driverJobs: await listDriverSchedule(database, driverId), now: clock.now() };
}

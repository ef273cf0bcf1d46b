import { ACTIVE_STATUSES } from '@kerbline/domain';
import { findUser, updateUser } from '../accounts/userRepository.js';
import { ValidationError } from '../http/errors.js';
import {
  findAgencyByInviteCode,
  listActiveJobStatuses,
  listFleetDrivers,
  setInitialInviteCode,
  upsertMembership,
} from './fleetRepository.js';
import { formatInviteCode, generateInviteCode, normalizeInviteCode } from './inviteCodes.js';

function toFleetDriver({ driverId, displayName, ...vehicle }, activeJobs) {
  const statuses = activeJobs.filter((job) => job.driverId === driverId).map(({ status }) => status);
  // ACTIVE_STATUSES is in order of progress and ends with `problem`, so the last match has the highest priority.
  const jobStatus = ACTIVE_STATUSES.findLast((status) => statuses.includes(status)) ?? null;
  return { id: driverId, displayName, vehicle: vehicle.id ? vehicle : null, jobStatus };
}

export async function getFleet({ database }, agencyId) {
  await setInitialInviteCode(database, agencyId, generateInviteCode());
  const [agency, drivers, activeJobs] = await Promise.all([
    findUser(database, agencyId),
    listFleetDrivers(database, agencyId),
    listActiveJobStatuses(database, agencyId),
  ]);
  return {
    inviteCode: formatInviteCode(agency.inviteCode),
    drivers: drivers.map((driver) => toFleetDriver(driver, activeJobs)),
  };
}

export async function regenerateInviteCode(context, agencyId) {
  await updateUser(context.database, agencyId, { inviteCode: generateInviteCode() });
  return getFleet(context, agencyId);
}

export async function joinFleet({ database }, driverId, inviteCode) {
  const agency = await findAgencyByInviteCode(database, normalizeInviteCode(inviteCode));
  if (!agency) {
    throw new ValidationError({ inviteCode: 'invalid_invite_code' });
  }
  await upsertMembership(database, { agencyId: agency.agencyId, driverId });
  return agency;
}

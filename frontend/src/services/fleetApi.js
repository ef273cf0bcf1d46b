import { apiClient } from './apiClient';

export function fetchFleet() {
  return apiClient.get('/me/fleet');
}

export function regenerateInviteCode() {
  return apiClient.post('/me/fleet/invite-code', {});
}

export function removeFleetDriver(driverId) {
  return apiClient.delete(`/me/fleet/drivers/${driverId}`);
}

export function joinFleet({ inviteCode }) {
  return apiClient.post('/me/fleet-memberships', { inviteCode });
}

export function leaveFleet(agencyId) {
  return apiClient.delete(`/me/fleet-memberships/${agencyId}`);
}

import { apiClient } from './apiClient';

export function registerAccount(registration) {
  return apiClient.post('/auth/register', registration);
}

export function createSession(credentials) {
  return apiClient.post('/auth/login', credentials);
}

export function revokeSession() {
  return apiClient.post('/auth/logout', {});
}

export function requestPasswordReset({ email }) {
  return apiClient.post('/auth/forgot', { email });
}

export function resetPassword({ token, password }) {
  return apiClient.post('/auth/reset', { token, password });
}

export function fetchProfile() {
  return apiClient.get('/me');
}

export function updateProfile(changes) {
  return apiClient.patch('/me', changes);
}

export function saveVehicle(vehicle) {
  return apiClient.put('/me/vehicle', vehicle);
}

export function fetchDeletionStatus() {
  return apiClient.get('/me/deletion-status');
}

export function requestDeletion() {
  return apiClient.delete('/me');
}

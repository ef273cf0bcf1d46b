import { apiClient } from './apiClient';

export function fetchNotificationsPage(cursor) {
  return apiClient.get('/notifications', { params: { cursor } });
}

/** Marks the notifications `ids` as read, or all of them without `ids`. */
export function markNotificationsRead(ids) {
  return apiClient.post('/notifications/read', { ids });
}

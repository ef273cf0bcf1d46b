import { apiClient } from './apiClient';

/** `parameters` has `query` and optionally `lat` and `lng`. An empty query gives the user's recent addresses. */
export async function searchPlaces(parameters) {
  const { items } = await apiClient.get('/places', { params: parameters });
  return items;
}

export function fetchNearestPlace({ lat, lng }) {
  return apiClient.get('/places/nearest', { params: { lat, lng } });
}

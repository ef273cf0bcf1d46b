import { apiClient } from './apiClient';

/** Resolves to the route fields of a job, for the way from `position` to its `stop`: "pickup" or "dropoff". */
export function fetchNextStopRoute(jobId, stop, position) {
  return apiClient.get(`/jobs/${jobId}/next-stop-route`, { params: { stop, ...position } });
}

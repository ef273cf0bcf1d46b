import { apiClient, resolveNotFoundToNull } from './apiClient';

const MAX_PAGE_SIZE = 100;

export function fetchPoolPage(filters, cursor) {
  return apiClient.get('/pool', { params: { ...filters, cursor, limit: MAX_PAGE_SIZE } });
}

/** Returns one page of the jobs that the user drives. `filters` has `from`, `to`, `status` and `order`. */
export function fetchDriverJobsPage(filters, cursor) {
  return apiClient.get('/me/jobs', { params: { ...filters, cursor } });
}

export async function fetchAllDriverJobs(filters) {
  const jobs = [];
  let cursor = null;
  do {
    const page = await fetchDriverJobsPage({ ...filters, limit: MAX_PAGE_SIZE }, cursor);
    jobs.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return jobs;
}

/** `filters` has `tab` and `search`. */
export function fetchPostedJobsPage(filters, cursor) {
  return apiClient.get('/me/posted-jobs', { params: { ...filters, cursor } });
}

/** Resolves to null for a job that the user may not see. */
export function fetchJob(jobId) {
  return apiClient.get(`/jobs/${encodeURIComponent(jobId)}`).catch(resolveNotFoundToNull);
}

export function fetchReturnJobs(jobId) {
  return apiClient.get(`/jobs/${jobId}/return-jobs`);
}

export function postJob(job) {
  return apiClient.post('/jobs', job);
}

export function editJob(jobId, changes) {
  return apiClient.patch(`/jobs/${jobId}`, changes);
}

export function sendJobEvent(jobId, event, requestOptions) {
  return apiClient.post(`/jobs/${jobId}/events`, event, requestOptions);
}

export function sendDriverLocation(jobId, location, requestOptions) {
  return apiClient.put(`/jobs/${jobId}/location`, location, requestOptions);
}

export function endOffer(jobId) {
  return apiClient.delete(`/jobs/${jobId}/offer`);
}

import { isInPool } from '@kerbline/domain';
import { applyPoolChange } from './poolCache';
import { queryKeys } from './queryKeys';
import { getServerNow } from './serverClock';

/** Stores the job detail that a write returned, and refreshes the lists that depend on it. */
export function storeJob(queryClient, job) {
  const queryKey = queryKeys.job(job.id);
  queryClient.setQueryData(queryKey, (cachedJob) => (cachedJob?.version > job.version ? cachedJob : job));
  if (!isInPool(job, getServerNow(), job.offeredDriverId)) {
    applyPoolChange(queryClient, { jobId: job.id, version: job.version, job: null });
  }
  queryClient.invalidateQueries({ queryKey: queryKeys.ownJobs });
}

function listCachedJobs(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? data ?? []);
}

/** Returns the newest copy of the job `jobId` in any cached list, or undefined. It lacks the detail-only fields. */
export function findListedJob(queryClient, jobId) {
  return [queryKeys.ownJobs, queryKeys.pools]
    .flatMap((queryKey) => listCachedJobs(queryClient, queryKey))
    .filter(({ id }) => id === jobId)
    .sort((a, b) => b.version - a.version)[0];
}

import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { fetchJob } from '../services/jobApi';
import { findListedJob } from '../services/jobCache';
import { queryKeys } from '../services/queryKeys';

async function fetchNewestJob({ client, queryKey }) {
  const [, jobId] = queryKey;
  const job = await fetchJob(jobId);
  // A write may have returned a later version while this request was in flight.
  const cachedJob = client.getQueryData(queryKey);
  return cachedJob?.version > job?.version ? cachedJob : job;
}

export function buildJobQueryOptions(jobId) {
  return queryOptions({ ...PERSISTED_QUERY_OPTIONS, queryKey: queryKeys.job(jobId), queryFn: fetchNewestJob });
}

/**
 * Returns `{ job, query }`. `job` is null if it is not visible, and undefined while nothing is known.
 * Until the detail is loaded, `job` comes from a cached list and has no `events`, `evidence` or `routePolyline`.
 */
export function useJob(jobId) {
  const queryClient = useQueryClient();
  const query = useQuery(buildJobQueryOptions(jobId));
  const listedJob = useMemo(() => findListedJob(queryClient, jobId), [queryClient, jobId]);
  const isListedJobNewer =
    listedJob && (query.data ? listedJob.version > query.data.version : !query.isFetchedAfterMount || query.isError);
  return { job: isListedJobNewer ? listedJob : query.data, query };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addHubListener } from '../services/hubConnection';
import { fetchReturnJobs } from '../services/jobApi';
import { queryKeys } from '../services/queryKeys';

/** Returns the return jobs of the driver's job `jobId`, and fetches them again when one of them changes. */
export function useReturnJobs(jobId) {
  const { data, refetch } = useQuery({ queryKey: queryKeys.returnJobs(jobId), queryFn: () => fetchReturnJobs(jobId) });

  useEffect(
    () => addHubListener('jobChanged', (change) => data?.items.some(({ id }) => id === change.jobId) && refetch()),
    [data, refetch],
  );

  return data?.items ?? [];
}

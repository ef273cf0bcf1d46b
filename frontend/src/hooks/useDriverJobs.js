import { ACTIVE_STATUSES, Role } from '@kerbline/domain';
import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { fetchAllDriverJobs } from '../services/jobApi';
import { queryKeys } from '../services/queryKeys';
import { useCurrentUser } from './useProfile';

/** Queries all jobs that the user drives and that match `filters`, by pickup time. Disabled for an agency. */
export function useDriverJobs(filters) {
  const { role } = useCurrentUser();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.driverJobs(filters),
    queryFn: () => fetchAllDriverJobs(filters),
    enabled: role === Role.DRIVER,
  });
}

export function useActiveJobs() {
  return useDriverJobs({ status: ACTIVE_STATUSES.join(',') });
}

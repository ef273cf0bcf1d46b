import { useQuery } from '@tanstack/react-query';
import { fetchProfile } from '../services/accountApi';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { queryKeys } from '../services/queryKeys';

const PROFILE_STALE_TIME_MS = 60_000;

export function useProfileQuery() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.profile,
    queryFn: fetchProfile,
    staleTime: PROFILE_STALE_TIME_MS,
  });
}

/** Returns the signed-in user. Signed-in screens mount only once it is loaded. */
export function useCurrentUser() {
  return useProfileQuery().data;
}

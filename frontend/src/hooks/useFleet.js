import { Role } from '@kerbline/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchFleet, regenerateInviteCode, removeFleetDriver } from '../services/fleetApi';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../services/toasts';
import { useCurrentUser } from './useProfile';

/** Queries `{ inviteCode, drivers }`. Disabled for a driver. */
export function useFleet() {
  const { role } = useCurrentUser();
  return useQuery({ queryKey: queryKeys.fleet, queryFn: fetchFleet, enabled: role === Role.AGENCY });
}

export function useRegenerateInviteCode() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: regenerateInviteCode,
    onSuccess: (fleet) => queryClient.setQueryData(queryKeys.fleet, fleet),
    onError: (error) => showErrorToast(error),
  });
}

export function useRemoveFleetDriver() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: removeFleetDriver,
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.fleet }),
  });
}

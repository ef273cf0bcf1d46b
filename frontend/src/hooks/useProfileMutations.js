import { useMutation, useQueryClient } from '@tanstack/react-query';
import { updateProfile } from '../services/accountApi';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../services/toasts';

/** Returns a function that merges fields which the backend has saved into the cached user. */
export function useStoreProfileFields() {
  const queryClient = useQueryClient();
  return (fields) => queryClient.setQueryData(queryKeys.profile, (user) => ({ ...user, ...fields }));
}

export function useUpdateProfile() {
  const storeProfileFields = useStoreProfileFields();
  return useMutation({
    mutationFn: (changes) => updateProfile(changes),
    onSuccess: storeProfileFields,
    onError: (error) => showErrorToast(error),
  });
}

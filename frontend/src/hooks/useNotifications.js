import { useMutation, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { fetchNotificationsPage, markNotificationsRead } from '../services/notificationApi';
import { queryKeys } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.notifications,
    fetchPage: fetchNotificationsPage,
    // The bell mounts in every tab. useServerSync keeps this query current.
    refetchOnMount: false,
  });
}

export function useUnreadCount() {
  return useNotifications().firstPage?.unreadCount ?? 0;
}

/** The mutation takes an array of ids, or undefined for all notifications. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids) => markNotificationsRead(ids),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}

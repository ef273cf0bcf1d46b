import { useSyncExternalStore } from 'react';
import { isOnlineStore } from '../services/connectivity';

export function useIsOnline() {
  return useSyncExternalStore(isOnlineStore.subscribe, isOnlineStore.getValue);
}

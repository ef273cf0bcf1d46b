import { AppState } from 'react-native';
import { isOnlineStore } from './connectivity';
import { addHubListener, startHubConnection } from './hubConnection';
import { applyPoolChange } from './poolCache';
import { queryKeys } from './queryKeys';

const POLL_INTERVAL_MS = 5000;
const REFRESH_INTERVAL_MS = 60_000;

function applyJobChange(queryClient, change) {
  applyPoolChange(queryClient, change);
  queryClient.invalidateQueries({ queryKey: queryKeys.job(change.jobId) });
  if (change.isParticipant) {
    queryClient.invalidateQueries({ queryKey: queryKeys.ownJobs });
  }
}

/**
 * Keeps the query cache current: by hub events, by polling while the hub is down, and by a refetch after a
 * reconnect, on foreground and every minute. Returns the function that stops it.
 */
export function startServerSync(queryClient, token) {
  function refetchQueries() {
    if (AppState.currentState !== 'background') {
      queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
  }

  // A request that started before the connection may have missed an event, so this refetch replaces it.
  const hub = startHubConnection({ token, onConnect: () => queryClient.invalidateQueries() });

  function pollWhileDisconnected() {
    if (!hub.isConnected() || !isOnlineStore.getValue()) {
      refetchQueries();
    }
  }

  const timers = [
    setInterval(pollWhileDisconnected, POLL_INTERVAL_MS),
    setInterval(refetchQueries, REFRESH_INTERVAL_MS),
  ];
  const appStateSubscription = AppState.addEventListener(
    'change',
    (appState) => appState === 'active' && refetchQueries(),
  );
  const unsubscribeFunctions = [
    addHubListener('jobChanged', (change) => applyJobChange(queryClient, change)),
    addHubListener('notificationCreated', () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications })),
    isOnlineStore.subscribe((isOnline) => isOnline && refetchQueries()),
  ];

  return function stopServerSync() {
    hub.stop();
    timers.forEach(clearInterval);
    appStateSubscription.remove();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

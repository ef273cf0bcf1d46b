import { AppState } from 'react-native';
import { isOnlineStore } from '../services/connectivity';

export const FLUSH_INTERVAL_MS = 10_000;

const runningQueuesByToken = new Map();

/** Returns the queue that the app runs for `session`, or undefined when only the location task is alive. */
export function findRunningQueue(session) {
  return runningQueuesByToken.get(session.token);
}

/**
 * Flushes the loaded `queue` now, on reconnect, on foreground and on a timer, because connectivity is only a hint.
 * Returns the function that stops it.
 */
export function startQueue(queue, session) {
  const timer = setInterval(queue.flushQueue, FLUSH_INTERVAL_MS);
  const unsubscribe = isOnlineStore.subscribe((isOnline) => isOnline && queue.flushQueue());
  const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && queue.flushQueue());
  runningQueuesByToken.set(session.token, queue);
  queue.flushQueue();

  return function stopQueue() {
    queue.stopSending();
    runningQueuesByToken.delete(session.token);
    clearInterval(timer);
    unsubscribe();
    subscription.remove();
  };
}

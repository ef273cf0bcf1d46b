import { App } from '@kerbline/frontend/App';
import { createStore } from '@kerbline/frontend/src/services/createStore';
import { useSyncExternalStore } from 'react';
import { createFakeAdapters } from '../fakes/adapters';
import { API_URL } from './devApi';
import { createPreviewControls } from './previewControls';

const ALARM_CHECK_INTERVAL_MS = 1000;
const LOCATION_TASK_INTERVAL_MS = 15_000;

/** The app animates with the native driver, as it should on a phone. react-native-web warns that it has none. */
function suppressNativeDriverWarning() {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith('Animated: `useNativeDriver` is not supported')) {
      logWarning(message, ...details);
    }
  };
}

/** Sets up the fake phone in this window, and returns the root component that runs the app on it. */
export function createPreviewApp() {
  const adapters = createFakeAdapters({ sessionStorage: window.sessionStorage, localStorage: window.localStorage });
  const startCountStore = createStore(0);

  suppressNativeDriverWarning();
  setInterval(() => adapters.localNotifications.showDueNotifications(Date.now()), ALARM_CHECK_INTERVAL_MS);
  setInterval(adapters.location.runLocationTask, LOCATION_TASK_INTERVAL_MS);
  window.previewControls = createPreviewControls(adapters, () =>
    startCountStore.setValue(startCountStore.getValue() + 1),
  );

  return function PreviewApp() {
    const startCount = useSyncExternalStore(startCountStore.subscribe, startCountStore.getValue);
    return <App key={startCount} adapters={adapters} apiUrl={API_URL} />;
  };
}

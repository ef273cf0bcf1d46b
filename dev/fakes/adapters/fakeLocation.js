import { createStore } from '@kerbline/frontend/src/services/createStore';
import { createFakePermission } from './fakePermission';

const QORMI = { lat: 35.8794, lng: 14.4722 };
const TRACKING_INTERVAL_MS = 15_000;

/** `onTrackedPosition` replaces the phone's background task: while tracking, it runs periodically and on each move. */
export function createFakeLocation(onTrackedPosition) {
  const positionStore = createStore(QORMI);
  let trackingTimer = null;

  function reportPosition() {
    return trackingTimer === null ? undefined : onTrackedPosition(positionStore.getValue());
  }

  return {
    ...createFakePermission(),
    getPosition: async () => positionStore.getValue(),
    watchPosition(listener) {
      listener(positionStore.getValue());
      return positionStore.subscribe(listener);
    },
    async startTracking() {
      trackingTimer ??= setInterval(reportPosition, TRACKING_INTERVAL_MS);
      reportPosition();
    },
    async stopTracking() {
      clearInterval(trackingTimer);
      trackingTimer = null;
    },

    isTracking: () => trackingTimer !== null,
    setPosition(position) {
      positionStore.setValue(position);
      return reportPosition();
    },
  };
}

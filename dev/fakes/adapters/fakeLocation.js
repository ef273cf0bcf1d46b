import { createStore } from '@kerbline/frontend/src/services/createStore';
import { createFakePermission } from './fakePermission';

const QORMI = { lat: 35.8794, lng: 14.4722 };

/** `onTrackedPosition` is the body of the phone's location task. While tracking, it runs at the start and on each move. */
export function createFakeLocation(onTrackedPosition) {
  const positionStore = createStore(QORMI);
  let isTracking = false;

  async function runLocationTask() {
    if (isTracking) {
      await onTrackedPosition(positionStore.getValue());
    }
  }

  return {
    ...createFakePermission(),
    getPosition: async () => positionStore.getValue(),
    watchPosition(listener) {
      listener(positionStore.getValue());
      return positionStore.subscribe(listener);
    },
    async startTracking() {
      isTracking = true;
      runLocationTask();
    },
    async stopTracking() {
      isTracking = false;
    },

    isTracking: () => isTracking,
    runLocationTask,
    setPosition(position) {
      positionStore.setValue(position);
      return runLocationTask();
    },
  };
}

import { createStore } from './createStore';

// The Date header has a resolution of one second, so a smaller difference is noise.
const OFFSET_TOLERANCE_MS = 2000;

export const clockOffsetStore = createStore(0);

/** Returns the backend's current time. Deadlines and countdowns use it, because the device clock can be wrong. */
export function getServerNow() {
  return new Date(Date.now() + clockOffsetStore.getValue());
}

export function synchronizeClock(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - clockOffsetStore.getValue()) > OFFSET_TOLERANCE_MS) {
    clockOffsetStore.setValue(offsetMs);
  }
}

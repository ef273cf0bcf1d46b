import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from './createStore';

// The Date header has a resolution of one second, so a smaller difference is noise.
const OFFSET_TOLERANCE_MS = 2000;
const STORAGE_KEY = 'clockOffsetMs';

export const clockOffsetStore = createStore(0);

/** Returns the backend's current time. Deadlines and countdowns use it, because the device clock can be wrong. */
export function getServerNow() {
  return new Date(Date.now() + clockOffsetStore.getValue());
}

export function synchronizeClock(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - clockOffsetStore.getValue()) > OFFSET_TOLERANCE_MS) {
    clockOffsetStore.setValue(offsetMs);
    AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => {});
  }
}

/** Applies the last measured offset, because an offline start has no response to measure one from. Never rejects. */
export async function restoreClockOffset() {
  const storedOffsetMs = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  if (storedOffsetMs !== null) {
    clockOffsetStore.setValue(Number(storedOffsetMs));
  }
}

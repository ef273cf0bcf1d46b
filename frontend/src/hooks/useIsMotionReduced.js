import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from '../services/createStore';

// Read once at start, so that a sheet knows the setting on its first render.
const isMotionReducedStore = createStore(false);
AccessibilityInfo.isReduceMotionEnabled().then(isMotionReducedStore.setValue);
AccessibilityInfo.addEventListener('reduceMotionChanged', isMotionReducedStore.setValue);

export function useIsMotionReduced() {
  return useSyncExternalStore(isMotionReducedStore.subscribe, isMotionReducedStore.getValue);
}

import { reportTrackedPosition } from '../offline/locationSharing';
import { setApiUrl } from '../services/apiClient';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { exactAlarms, listenForNotificationTaps, localNotifications } from './localNotifications';
import { defineLocationTask, location } from './location';
import { selectMapView } from './map/selectMapView';
import { network } from './network';
import { photoStore } from './photoStore';
import { StripeCardSheet } from './StripeCardSheet';
import { system } from './system';
import { tokenStore } from './tokenStore';

/** What App receives as `adapters`. Each has a fake with the same interface in dev/fakes. */
export const nativeAdapters = {
  MapView: selectMapView(),
  DateTimePicker: NativeDateTimePicker,
  CardSheet: StripeCardSheet,
  camera,
  photoStore,
  location,
  localNotifications,
  exactAlarms,
  tokenStore,
  network,
  system,
  crashReporter: createCrashReporter(),
};

/** Call at the module scope of an entry point: the system can run these handlers without mounting App. */
export function registerBackgroundHandlers(apiUrl) {
  setApiUrl(apiUrl);
  defineLocationTask((position) => reportTrackedPosition(nativeAdapters, position));
  listenForNotificationTaps();
}

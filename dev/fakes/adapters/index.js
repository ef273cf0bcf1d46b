import { reportTrackedPosition } from '@kerbline/frontend/src/offline/locationSharing';
import { PreviewMapView } from '../map/PreviewMapView';
import { createFakeCamera } from './camera/fakeCamera';
import { FakeCardSheet } from './FakeCardSheet';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeLocalNotifications } from './fakeLocalNotifications';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePermission } from './fakePermission';
import { createFakePhotoStore } from './fakePhotoStore';
import { createFakeSystem } from './fakeSystem';
import { createFakeTokenStore } from './fakeTokenStore';

/** Returns a fake for every adapter of the app. With a browser's storages, the session and photos survive a reload. */
export function createFakeAdapters({ sessionStorage, localStorage } = {}) {
  const adapters = {
    MapView: PreviewMapView,
    DateTimePicker: FakeDateTimePicker,
    CardSheet: FakeCardSheet,
    camera: createFakeCamera(),
    photoStore: createFakePhotoStore(localStorage),
    location: createFakeLocation((position) => reportTrackedPosition(adapters, position)),
    localNotifications: createFakeLocalNotifications(),
    exactAlarms: createFakePermission(),
    tokenStore: createFakeTokenStore(sessionStorage),
    network: createFakeNetwork(),
    system: createFakeSystem(),
    crashReporter: { recordError: (error) => console.error(error) },
  };
  return adapters;
}

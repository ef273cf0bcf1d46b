import { PreviewMapView } from '../map/PreviewMapView';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeTokenStore } from './fakeTokenStore';

/** Returns a fake for every adapter of the app. With `sessionStorage`, the session survives a page reload. */
export function createFakeAdapters({ sessionStorage } = {}) {
  return {
    MapView: PreviewMapView,
    DateTimePicker: FakeDateTimePicker,
    tokenStore: createFakeTokenStore(sessionStorage),
    network: createFakeNetwork(),
    crashReporter: { recordError: (error) => console.error(error) },
  };
}

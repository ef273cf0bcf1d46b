import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeMapView } from './NativeMapView';
import { SchematicMapView } from './SchematicMapView';

function GoogleMapView(mapProps) {
  return <NativeMapView isGoogle {...mapProps} />;
}

/** Google's map crashes without its key. Such a build uses Apple's map on iOS, and no base map on Android. */
export function selectMapView() {
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) {
    return GoogleMapView;
  }
  return Platform.OS === 'ios' ? NativeMapView : SchematicMapView;
}

import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { fromMapRegion, getPointAtOffset, toMapRegion } from '../../components/map';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { TRANSITION_MS, useTheme } from '../../theme';
import { buildGoogleMapStyle } from './googleMapStyle';
import { MapCircle, MapLine, MapMarker } from './MapOverlays';

function shiftCamera(camera, offsetY) {
  return { ...camera, center: getPointAtOffset(camera, 0, offsetY) };
}

/** The map adapter on react-native-maps: Google's map with `isGoogle`, else Apple's. FittedMap documents the props. */
export function NativeMapView({
  isGoogle,
  size,
  camera,
  cameraKey,
  attributionInset = 0,
  markers,
  lines,
  circles,
  isInteractive,
  onCameraChange,
  onPress,
}) {
  const theme = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const mapRef = useRef(null);
  // Apple's map does not report `isGesture`.
  const wasDraggedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => buildGoogleMapStyle(theme.colors), [theme]);

  // The padding lifts the provider's logo. A region then describes only the area above the padding.
  const paddedSize = { width: size.width, height: size.height - attributionInset };
  const region = toMapRegion(shiftCamera(camera, -attributionInset / 2), paddedSize);

  const moveToCamera = useEffectEvent(() => {
    if (isReady) {
      mapRef.current.animateToRegion(region, isMotionReduced ? 0 : TRANSITION_MS);
    }
    onCameraChange?.(camera, { isGesture: false });
  });
  useEffect(() => moveToCamera(), [cameraKey, isReady]);

  function handleRegionChange(nextRegion, details) {
    const isGesture = Boolean(details?.isGesture) || wasDraggedRef.current;
    wasDraggedRef.current = false;
    onCameraChange?.(shiftCamera(fromMapRegion(nextRegion, size), attributionInset / 2), { isGesture });
  }

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
      <MapView
        ref={mapRef}
        provider={isGoogle ? PROVIDER_GOOGLE : undefined}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        // Android throws if the padding is set before its map exists.
        mapPadding={isReady ? { top: 0, right: 0, bottom: attributionInset, left: 0 } : undefined}
        customMapStyle={mapStyle}
        userInterfaceStyle={theme.name}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPanDrag={() => {
          wasDraggedRef.current = true;
        }}
        onRegionChangeComplete={handleRegionChange}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      >
        {circles.map((circle) => (
          <MapCircle key={circle.id} circle={circle} />
        ))}
        {lines.map((line) => (
          <MapLine key={line.id} line={line} isGoogle={isGoogle} />
        ))}
        {markers.map((marker) => (
          <MapMarker key={`${marker.id}:${theme.name}`} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});

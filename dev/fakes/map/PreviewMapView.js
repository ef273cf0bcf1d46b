import { getPointAtOffset, getWorldSize, projectPoint } from '@kerbline/frontend/src/components/map/mapViewport';
import { Touchable, Typography } from '@kerbline/frontend/src/components/ui';
import { SPACING, useTheme } from '@kerbline/frontend/src/theme';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PreviewMapArtwork } from './PreviewMapArtwork';

const TAP_TOLERANCE = 4;
const ZOOM_PER_WHEEL_PIXEL = 1 / 250;
const MIN_ZOOM = 2;
const MAX_ZOOM = 19;

function PreviewMarker({ marker: { element, anchor = { x: 0.5, y: 0.5 }, zIndex, label, onPress }, position }) {
  const transform = [{ translateX: `${-anchor.x * 100}%` }, { translateY: `${-anchor.y * 100}%` }];
  const style = [styles.marker, { left: position.x, top: position.y, zIndex, transform }];
  if (!onPress) {
    return <View style={[style, styles.inert]}>{element}</View>;
  }
  return (
    <Touchable aria-label={label} style={style} onPress={onPress}>
      {element}
    </Touchable>
  );
}

function MovableMap({ size, camera: initialCamera, markers, lines, circles, isInteractive, onCameraChange, onPress }) {
  const [camera, setCamera] = useState(initialCamera);
  const dragStart = useRef(null);

  const reportInitialCamera = useEffectEvent(() => onCameraChange?.(initialCamera, { isGesture: false }));
  useEffect(() => {
    reportInitialCamera();
  }, []);

  function getDragOffset({ nativeEvent }) {
    return [dragStart.current.pageX - nativeEvent.pageX, dragStart.current.pageY - nativeEvent.pageY];
  }

  const gestureHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      dragStart.current = { pageX, pageY, camera };
    },
    onResponderMove(event) {
      setCamera({ ...camera, center: getPointAtOffset(dragStart.current.camera, ...getDragOffset(event)) });
    },
    onResponderRelease(event) {
      const isTap = Math.hypot(...getDragOffset(event)) < TAP_TOLERANCE;
      return isTap ? onPress?.() : onCameraChange?.(camera, { isGesture: true });
    },
    onWheel({ deltaY }) {
      const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom - deltaY * ZOOM_PER_WHEEL_PIXEL));
      setCamera({ ...camera, zoom });
      onCameraChange?.({ ...camera, zoom }, { isGesture: true });
    },
  };

  const center = projectPoint(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  function toScreenPosition(point) {
    const { x, y } = projectPoint(point);
    return { x: (x - center.x) * worldSize + size.width / 2, y: (y - center.y) * worldSize + size.height / 2 };
  }

  return (
    <View style={styles.map}>
      <View {...(isInteractive && gestureHandlers)}>
        <PreviewMapArtwork
          size={size}
          camera={camera}
          lines={lines}
          circles={circles}
          toScreenPosition={toScreenPosition}
        />
      </View>
      {markers.map((marker) => (
        <PreviewMarker key={marker.id} marker={marker} position={toScreenPosition(marker.point)} />
      ))}
    </View>
  );
}

/** The map adapter of the preview and the tests. Drag to pan, and turn the wheel to zoom. */
export function PreviewMapView({ cameraKey, attributionInset = 0, ...mapProps }) {
  const { colors } = useTheme();
  return (
    <>
      <MovableMap key={cameraKey} {...mapProps} />
      <Typography
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}
        style={[styles.attribution, { bottom: attributionInset + SPACING.xs, backgroundColor: colors.mapLand }]}
      >
        © OpenStreetMap
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, userSelect: 'none' },
  marker: { position: 'absolute', width: 'max-content' },
  inert: { pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    left: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
});

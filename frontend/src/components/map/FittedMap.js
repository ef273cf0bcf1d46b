import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../theme';
import { fitCamera } from './mapViewport';

const DEFAULT_PADDING = { top: 36, right: 36, bottom: 36, left: 36 };

/**
 * The injected map, framed around `fitPoints`. It moves again only when `fitKey` or its size changes.
 *
 *   markers: [{ id, point, element, anchor?: { x, y }, zIndex?, label?, onPress? }]; a new look needs a new `id`
 *   lines:   [{ id, points, isDashed? }]
 *   circles: [{ id, center, radiusMeters }]
 *
 * `onCameraChange({ center, zoom }, { isGesture })` runs after each move. Children are drawn above the map.
 * `attributionInset` is the height that other views cover at the bottom, which the map's credit must clear.
 */
export function FittedMap({
  label,
  fitPoints,
  fitKey,
  padding,
  attributionInset,
  markers = [],
  lines = [],
  circles = [],
  isInteractive = false,
  onCameraChange,
  onPress,
  style,
  children,
}) {
  const styles = useStyles();
  const { MapView } = useAdapters();
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
    }
  }

  return (
    <View testID="map" role="group" aria-label={label} style={[styles.container, style]} onLayout={handleLayout}>
      {size && (
        <MapView
          size={size}
          camera={fitCamera(fitPoints, size, { ...DEFAULT_PADDING, ...padding })}
          cameraKey={`${fitKey}:${size.width}:${size.height}`}
          attributionInset={attributionInset}
          markers={markers}
          lines={lines}
          circles={circles}
          isInteractive={isInteractive}
          onCameraChange={onCameraChange}
          onPress={onPress}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
}));

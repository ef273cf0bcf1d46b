import { getDistanceKm } from '@kerbline/domain';
import { useEffect, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { useTheme } from '../../theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const LINE_WIDTH = 5;
const DASH_PATTERN_DP = [12, 10];
const FITTED_LINE_LENGTH_DP = 300;
const METERS_PER_KM = 1000;

// Google's map redraws a tracked marker into a bitmap on every frame, so tracking ends once the marker is drawn.
const MARKER_TRACKING_MS = 500;

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function MapMarker({ marker: { point, element, anchor = CENTER_ANCHOR, zIndex, label, onPress } }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isTracked, setIsTracked] = useState(true);

  useEffect(() => {
    const timer = size.width > 0 ? setTimeout(() => setIsTracked(false), MARKER_TRACKING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [size]);

  return (
    <Marker
      stopPropagation
      accessibilityLabel={label}
      coordinate={toCoordinate(point)}
      // Google's map reads `anchor`, and Apple's `centerOffset`.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={zIndex}
      tracksViewChanges={isTracked}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {element}
      </View>
    </Marker>
  );
}

/** Apple's map measures dashes in dp. Google's measures them in pixels on Android, and in metres on iOS. */
function buildDashPattern(points, isGoogle) {
  if (!isGoogle) {
    return DASH_PATTERN_DP;
  }
  const lineLengthMeters = Math.max(1, getDistanceKm(points[0], points.at(-1)) * METERS_PER_KM);
  const unitsPerDp = Platform.OS === 'android' ? PixelRatio.get() : lineLengthMeters / FITTED_LINE_LENGTH_DP;
  return DASH_PATTERN_DP.map((length) => length * unitsPerDp);
}

export function MapLine({ line: { points, isDashed }, isGoogle }) {
  const { colors } = useTheme();
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={colors.accent}
      strokeWidth={LINE_WIDTH}
      // Android draws the dashes of a line with round caps as dots.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? buildDashPattern(points, isGoogle) : undefined}
    />
  );
}

export function MapCircle({ circle: { center, radiusMeters } }) {
  const { colors } = useTheme();
  return (
    <Circle
      center={toCoordinate(center)}
      radius={radiusMeters}
      strokeColor={colors.accent}
      strokeWidth={2}
      fillColor={colors.mapHighlight}
    />
  );
}

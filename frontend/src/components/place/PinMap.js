import { getDistanceKm } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, FLOATING_SHADOW, RADIUS, SPACING } from '../../theme';
import { FittedMap } from '../map';
import { Badge, Banner } from '../ui';
import { listBoundingPoints } from './boundingPoints';

const CLOSE_VIEW_RADIUS_KM = 0.6;
const WIDE_VIEW_RADIUS_KM = 4;
const WORLD_VIEW_POINTS = [
  { lat: -40, lng: -100 },
  { lat: 60, lng: 100 },
];

// The map also reports its initial position, with a rounding error.
const MIN_MOVE_KM = 0.005;
const COORDINATE_DECIMAL_COUNT = 6;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** A map that moves under a fixed pin with an optional `label`. Without `point` it starts with the whole world. */
export function PinMap({ point, isZoomedOut, label, hint, hasError, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const radiusKm = isZoomedOut ? WIDE_VIEW_RADIUS_KM : CLOSE_VIEW_RADIUS_KM;

  function handleCameraChange({ center }, { isGesture }) {
    const hasMoved = point ? getDistanceKm(point, center) > MIN_MOVE_KM : isGesture;
    if (hasMoved) {
      onMove({ lat: roundCoordinate(center.lat), lng: roundCoordinate(center.lng) });
    }
  }

  return (
    <FittedMap
      isInteractive
      label={t('place.mapLabel')}
      fitPoints={point ? listBoundingPoints(point, radiusKm) : WORLD_VIEW_POINTS}
      style={styles.map}
      onCameraChange={handleCameraChange}
    >
      <View style={styles.upperHalf}>
        {label && <Badge tone="primary" label={label} style={styles.label} />}
        <View style={styles.pinHead} />
        <View style={styles.pinStem} />
      </View>
      <Banner tone={hasError ? 'danger' : 'primary'} icon="move-outline" message={hint} style={styles.hint} />
    </FittedMap>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, marginTop: SPACING.sm },
  upperHalf: {
    ...StyleSheet.absoluteFill,
    bottom: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  label: { marginBottom: SPACING.xs },
  pinHead: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.full,
    borderWidth: 10,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
  pinStem: { width: 3, height: 16, marginTop: -1, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  hint: { margin: SPACING.md, pointerEvents: 'none' },
}));

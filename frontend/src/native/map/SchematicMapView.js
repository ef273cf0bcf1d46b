import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Polyline, Svg } from 'react-native-svg';
import { getWorldSize, projectPoint } from '../../components/map';
import { Touchable, Typography } from '../../components/ui';
import { SPACING, useTheme } from '../../theme';

function SchematicMarker({ marker: { element, anchor, zIndex, label, onPress }, position: [left, top] }) {
  const Container = onPress ? Touchable : View;
  const transform = [{ translateX: `${-100 * (anchor?.x ?? 0.5)}%` }, { translateY: `${-100 * (anchor?.y ?? 0.5)}%` }];
  return (
    <Container aria-label={label} style={{ position: 'absolute', left, top, zIndex, transform }} onPress={onPress}>
      {element}
    </Container>
  );
}

/** The lines and markers of a map on a plain, fixed background, for a build that has no map provider. */
export function SchematicMapView({ size, camera, cameraKey, attributionInset = 0, markers, lines, onCameraChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const reportCamera = useEffectEvent(() => onCameraChange?.(camera, { isGesture: false }));
  useEffect(() => {
    reportCamera();
  }, [cameraKey]);

  function getScreenPosition(point) {
    const [{ x, y }, center] = [point, camera.center].map(projectPoint);
    const worldSize = getWorldSize(camera.zoom);
    return [size.width / 2 + (x - center.x) * worldSize, size.height / 2 + (y - center.y) * worldSize];
  }

  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {lines.map(({ id, points, isDashed }) => (
          <Polyline
            key={id}
            points={points.map(getScreenPosition).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeDasharray={isDashed ? '10 8' : undefined}
          />
        ))}
      </Svg>
      {markers.map((marker) => (
        <SchematicMarker key={marker.id} marker={marker} position={getScreenPosition(marker.point)} />
      ))}
      <Typography variant="caption" color="textSecondary" style={[styles.caption, { bottom: attributionInset }]}>
        {t('activeJob.noStreetMap')}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', left: SPACING.md, marginBottom: SPACING.xs },
});

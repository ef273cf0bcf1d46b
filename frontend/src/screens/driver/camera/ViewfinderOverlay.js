import { checkEventLocation, getLocalTime } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Typography } from '../../../components/ui';
import { useDriverPosition } from '../../../hooks/useDriverPosition';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDistance, joinDetails } from '../../../i18n/format';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';

const CORNER_PLACEMENTS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Framing marks, and what the photo will record: the time and, for a drop-off, the result of the location check. */
export function ViewfinderOverlay({ job, eventType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useServerNow();
  const { hasLocationMismatch, distanceMeters } = checkEventLocation(job, { type: eventType, ...useDriverPosition() });
  const isChecked = distanceMeters !== null;
  const locationText = hasLocationMismatch
    ? t('camera.awayFromDropoff', { distance: formatDistance(distanceMeters / 1000) })
    : t('camera.atDropoff');

  return (
    <View style={styles.overlay}>
      <Row gap="xs" style={styles.stamp}>
        {isChecked && <Icon name="location" size={15} color={hasLocationMismatch ? 'warningText' : 'successText'} />}
        <Typography variant="smallSemibold" style={styles.stampText}>
          {joinDetails(isChecked && locationText, getLocalTime(now, job.tz))}
        </Typography>
      </Row>
      <View style={styles.frame}>
        {CORNER_PLACEMENTS.map((placement, index) => (
          <View key={index} style={[styles.corner, placement]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, gap: SPACING.lg, padding: SPACING.lg, pointerEvents: 'none' },
  stamp: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  stampText: { flexShrink: 1 },
  frame: { height: '68%', marginTop: 'auto' },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADIUS.tile,
    borderColor: colors.onGradient,
  },
}));

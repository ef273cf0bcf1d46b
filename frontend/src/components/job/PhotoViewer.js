import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayAndTime } from '../../i18n/format';
import { createThemedStyles, SPACING, ThemeOverride } from '../../theme';
import { IconButton, NavigationHeader, Row, Typography, useScreenInsets } from '../ui';
import { EvidenceImage } from './EvidenceImage';

function ViewerContent({ job, index, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const now = useServerNow();
  const photo = job.evidence[index];
  const photoCount = job.evidence.length;

  return (
    <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <NavigationHeader
        variant="close"
        title={formatDayAndTime(photo.takenAt, job.tz, now)}
        subtitle={Number.isFinite(photo.lat) ? t('evidence.hasLocation') : t('evidence.noLocation')}
        onBack={onClose}
      />
      <EvidenceImage evidenceId={photo.id} size="full" />
      {photoCount > 1 && (
        <Row justify="space-between" style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('evidence.previous')}
            onPress={() => onIndexChange((index + photoCount - 1) % photoCount)}
          />
          <Typography variant="bodySemibold">
            {t('evidence.position', { number: index + 1, total: photoCount })}
          </Typography>
          <IconButton
            icon="chevron-forward"
            label={t('evidence.next')}
            onPress={() => onIndexChange((index + 1) % photoCount)}
          />
        </Row>
      )}
    </View>
  );
}

/** Shows `job.evidence[index]` full screen, always in the dark theme. */
export function PhotoViewer(viewerProps) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('evidence.title')}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={viewerProps.onClose}
    >
      <ThemeOverride value="dark">
        <ViewerContent {...viewerProps} />
      </ThemeOverride>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  pager: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));

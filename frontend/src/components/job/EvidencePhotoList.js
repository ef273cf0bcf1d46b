import { getLocalTime } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../i18n/format';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Card, Row, Touchable, Typography } from '../ui';
import { EvidenceImage } from './EvidenceImage';
import { PhotoViewer } from './PhotoViewer';

/** A card with the uploaded photos of `job`. A tap opens one full screen. Renders nothing without photos. */
export function EvidencePhotoList({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState(null);
  if (!job.evidence?.length) {
    return null;
  }
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Typography role="heading" variant="heading3">
          {t('evidence.title')}
        </Typography>
        <Typography variant="small" color="textSecondary">
          {t('evidence.photoCount', { count: job.evidence.length })}
        </Typography>
      </Row>
      <View style={styles.grid}>
        {job.evidence.map((photo, index) => {
          const time = getLocalTime(photo.takenAt, job.tz);
          return (
            <Touchable
              key={photo.id}
              aria-label={t('evidence.photoLabel', { time })}
              style={styles.thumbnail}
              onPress={() => setOpenIndex(index)}
            >
              <EvidenceImage evidenceId={photo.id} />
              <View style={styles.caption}>
                <Typography variant="captionSemibold" color="onGradient">
                  {joinDetails(time, photo.isLate && t('timeline.receivedLate'))}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </View>
      {job.evidence[openIndex] && (
        <PhotoViewer job={job} index={openIndex} onIndexChange={setOpenIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  thumbnail: {
    width: '48.8%',
    aspectRatio: 1.6,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  caption: {
    position: 'absolute',
    top: 6,
    left: 6,
    maxWidth: '90%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.photoOverlay,
  },
}));

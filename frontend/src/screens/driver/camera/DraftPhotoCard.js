import { JobEventType, MAX_PHOTOS_PER_ASSIGNMENT } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Column, FieldMessage, Icon, Row, Touchable, Typography } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useDraftPhotos, useOfflineQueue, useQueueItems } from '../../../hooks/useOfflineQueue';
import { ItemKind, ItemState } from '../../../offline/queueItems';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme';

/** The last photo that the backend accepts is reserved for the drop-off, which cannot be recorded without one. */
function useCanAddPhoto(job, eventType) {
  const localPhotos = useQueueItems(job.id).filter(
    ({ kind, state }) => kind === ItemKind.PHOTO && state !== ItemState.REJECTED,
  );
  const reservedCount = eventType === JobEventType.DROPPED_OFF ? 0 : 1;
  return (job.evidence?.length ?? 0) + localPhotos.length + reservedCount < MAX_PHOTOS_PER_ASSIGNMENT;
}

function DraftThumbnail({ item, number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoStore } = useAdapters();
  const queue = useOfflineQueue();
  return (
    <View style={styles.tile}>
      <Image
        accessible
        aria-label={t('photos.label', { number })}
        source={{ uri: photoStore.getPhotoUri(item.id) }}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={t('photos.remove', { number })}
        style={styles.removeButton}
        onPress={() => queue.discardItems([item])}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={16} color="onGradient" />
        </View>
      </Touchable>
    </View>
  );
}

/** The photos that the next event of `eventType` will carry, with the way to the camera. */
export function DraftPhotoCard({ job, eventType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const draftPhotos = useDraftPhotos(job.id, eventType);
  const canAddPhoto = useCanAddPhoto(job, eventType);
  const hasPhotos = draftPhotos.length > 0;
  const openCamera = () => navigation.navigate('Camera', { jobId: job.id, eventType });

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Typography role="heading" variant="heading3">
            {t(`photos.titles.${eventType}`)}
          </Typography>
          {hasPhotos ? (
            <Badge tone="success" icon="checkmark" label={t('photos.added', { number: draftPhotos.length })} />
          ) : (
            <Badge tone="danger" label={t('photos.required')} />
          )}
        </Row>
        {!hasPhotos && (
          <Typography variant="small" color="textSecondary">
            {t(`photos.instructions.${eventType}`)}
          </Typography>
        )}
      </Column>
      {hasPhotos ? (
        <View style={styles.grid}>
          {draftPhotos.map((item, index) => (
            <DraftThumbnail key={item.id} item={item} number={index + 1} />
          ))}
          {canAddPhoto && (
            <Touchable aria-label={t('photos.add')} style={[styles.tile, styles.addTile]} onPress={openCamera}>
              <Icon name="camera-outline" size={24} color="primaryText" />
              <Typography variant="smallSemibold" color="primaryText" align="center">
                {t('photos.add')}
              </Typography>
            </Touchable>
          )}
        </View>
      ) : (
        <Button icon="camera" label={t('photos.take')} isDisabled={!canAddPhoto} onPress={openCamera} />
      )}
      {!canAddPhoto && <FieldMessage tone="neutral" message={t('errors.photo_limit_reached')} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  tile: { width: '48.8%', height: 96, overflow: 'hidden', borderRadius: RADIUS.tile },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  removeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    padding: 6,
  },
  removeDisc: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.photoOverlay },
}));

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  LightStatusBar,
  Row,
  Screen,
  Touchable,
  Typography,
  useScreenInsets,
} from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOfflineQueue } from '../../../hooks/useOfflineQueue';
import { getServerNow } from '../../../services/serverClock';
import { showErrorToast } from '../../../services/toasts';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { CameraHeader } from './CameraHeader';
import { ViewfinderOverlay } from './ViewfinderOverlay';

const SHUTTER_SIZE = 80;

const showCameraError = () => showErrorToast({ code: 'camera_failed' });

function ShutterButton({ isDisabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('camera.shutter')} disabled={isDisabled} style={styles.shutter} onPress={onPress}>
      <View style={[styles.shutterDisc, isDisabled && styles.disabledShutterDisc]} />
    </Touchable>
  );
}

/** The viewfinder, and then the photo with "Retake" and "Use photo". */
export function CaptureScreen({ job, eventType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const { Viewfinder } = useAdapters().camera;
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  const capture = useMutation({
    mutationFn: async () => ({ takenAt: getServerNow().toISOString(), ...(await viewfinderRef.current.takePhoto()) }),
    onError: showCameraError,
  });
  const photo = capture.data;
  const save = useMutation({
    mutationFn: () => queue.addDraftPhoto(job, eventType, photo),
    onError: () => showErrorToast({ code: 'storage_failed' }),
  });
  const isSaving = save.isPending || save.isSuccess;

  const header = (
    <CameraHeader job={job} eventType={eventType}>
      {!photo && (
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          color={isFlashOn ? 'warningText' : 'text'}
          label={isFlashOn ? t('camera.turnFlashOff') : t('camera.turnFlashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      )}
    </CameraHeader>
  );
  return (
    <Screen header={header}>
      <LightStatusBar />
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          isFlashOn={isFlashOn}
          onReady={() => setIsReady(true)}
          onError={showCameraError}
        />
        {photo ? (
          <Image
            accessible
            aria-label={t('camera.preview')}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.preview]}
          />
        ) : (
          <ViewfinderOverlay job={job} eventType={eventType} />
        )}
      </View>
      <View style={[styles.controls, { paddingBottom: insets.bottom + SPACING.md }]}>
        <Typography align="center">
          {photo ? t('camera.previewHint') : t(`photos.instructions.${eventType}`)}
        </Typography>
        {photo ? (
          <Row gap="md" style={styles.previewActions}>
            <Button
              variant="outline"
              label={t('camera.retake')}
              isDisabled={isSaving}
              style={styles.previewAction}
              onPress={capture.reset}
            />
            <Button
              label={t('camera.usePhoto')}
              isBusy={isSaving}
              style={styles.previewAction}
              onPress={() => save.mutate(undefined, { onSuccess: () => navigation.goBack() })}
            />
          </Row>
        ) : (
          <ShutterButton isDisabled={!isReady || capture.isPending} onPress={() => capture.mutate()} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: { flex: 1, marginTop: SPACING.sm, overflow: 'hidden' },
  preview: { backgroundColor: colors.background },
  controls: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.text },
  disabledShutterDisc: { backgroundColor: colors.inputBorder },
  previewActions: { minHeight: SHUTTER_SIZE },
  previewAction: { flex: 1 },
}));

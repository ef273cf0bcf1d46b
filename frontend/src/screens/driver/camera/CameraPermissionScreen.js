import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, EmptyState, ListCard, Row, ScrollScreen, Typography } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { PermissionStatus } from '../../../services/permissionStatus';
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { CameraHeader } from './CameraHeader';

const STEP_NAMES = ['open', 'allow', 'return'];

function DeniedContent({ eventType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <EmptyState
        icon="camera-outline"
        iconColor="dangerText"
        title={t('camera.deniedTitle')}
        message={t(`camera.deniedMessages.${eventType}`)}
      />
      <ListCard>
        {STEP_NAMES.map((name, index) => (
          <Row key={name} gap="md" style={styles.step}>
            <View style={styles.stepNumber}>
              <Typography variant="smallSemibold" color="primaryText">
                {index + 1}
              </Typography>
            </View>
            <Typography style={styles.stepText}>
              <Trans i18nKey={`camera.steps.${name}`} components={{ bold: <Typography variant="bodySemibold" /> }} />
            </Typography>
          </Row>
        ))}
      </ListCard>
      <Banner icon="lock-closed-outline" message={t(`camera.blocked.${eventType}`)} />
    </View>
  );
}

/** Explains the camera before the system asks, and after a denial shows how to enable it. */
export function CameraPermissionScreen({ job, eventType, permission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useAdapters();
  const isDenied = permission.status === PermissionStatus.DENIED;
  const footer = (
    <>
      {isDenied ? (
        <Button icon="settings-outline" label={t('common.openSettings')} onPress={() => system.openSettings()} />
      ) : (
        <Button icon="camera" label={t('camera.allow')} onPress={permission.requestPermission} />
      )}
      <Button variant="link" label={t('camera.backToJob')} onPress={navigation.goBack} />
    </>
  );
  return (
    <ScrollScreen header={<CameraHeader job={job} eventType={eventType} />} footer={footer}>
      {isDenied ? (
        <DeniedContent eventType={eventType} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t('camera.undeterminedTitle')}
          message={t('camera.undeterminedMessage')}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.md, marginVertical: 'auto' },
  step: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryFill,
  },
  stepText: { flex: 1 },
}));

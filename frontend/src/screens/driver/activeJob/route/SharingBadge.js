import { isUnderway } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/ui';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useIsSharingLocation } from '../../../../hooks/useLocationSharing';
import { SPACING } from '../../../../theme';

/** Tells the driver, in the corner of a map, that the poster of `job` receives their position. */
export function SharingBadge({ job, bottomInset = 0 }) {
  const { t } = useTranslation();
  const isSharing = useIsSharingLocation();
  const isOnline = useIsOnline();
  if (!isSharing || !isUnderway(job)) {
    return null;
  }
  return (
    <Badge
      tone={isOnline ? 'success' : 'warning'}
      icon="radio-outline"
      // A wider badge would cover the map's attribution.
      allowFontScaling={false}
      label={isOnline ? t('activeJob.sharingLocation') : t('activeJob.sharingPaused')}
      style={[styles.badge, { bottom: bottomInset + SPACING.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: SPACING.sm, pointerEvents: 'none' },
});

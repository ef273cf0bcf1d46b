import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** Announces its Skeleton blocks as one loading state. `isScreen` adds a screen's gutters. */
export function SkeletonGroup({ isScreen, children }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, isScreen && styles.screen]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  screen: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useEvidencePhoto } from '../../hooks/useEvidencePhoto';
import { SPACING, useTheme } from '../../theme';
import { Icon, Typography } from '../ui';

/** An uploaded photo that fills its parent, with its loading and error states. */
export function EvidenceImage({ evidenceId, size = 'thumbnail' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, isPending } = useEvidencePhoto(evidenceId, size);

  if (uri) {
    return (
      <Image
        testID="evidence-image"
        source={{ uri }}
        resizeMode={size === 'full' ? 'contain' : 'cover'}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.placeholder]}>
      {isPending ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      ) : (
        <>
          <Icon name="image-outline" color="textSecondary" />
          <Typography variant="caption" color="textSecondary" align="center">
            {t('evidence.loadFailed')}
          </Typography>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});

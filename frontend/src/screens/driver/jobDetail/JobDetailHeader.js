import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, NavigationHeader, useScreenInsets } from '../../../components/ui';
import { createThemedStyles, SPACING } from '../../../theme';

/** A back button above the map or, with `isOpaque`, a bar that keeps scrolled text clear of it and of the status bar. */
export function JobDetailHeader({ title, isOpaque }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useScreenInsets();

  if (isOpaque) {
    return (
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <NavigationHeader title={title} />
      </View>
    );
  }
  return (
    <IconButton
      variant="floating"
      icon="chevron-back"
      label={t('common.back')}
      style={[styles.backButton, { top: insets.top + SPACING.xs }]}
      onPress={navigation.goBack}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  backButton: { position: 'absolute', left: SPACING.lg },
}));

import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gradient, Logo } from '../../components/ui';

/** Continues the native splash screen. It has no text, because the fonts may still be loading. */
export function LaunchScreen() {
  const { t } = useTranslation();

  return (
    <Gradient accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <StatusBar style="light" />
      <Logo size={112} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

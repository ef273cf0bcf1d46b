import { StyleSheet } from 'react-native';
import { Gradient, Logo } from '../../components/ui';

/** Continues the native splash screen. It has no text, because the fonts may still be loading. */
export function LaunchScreen() {
  return (
    <Gradient style={styles.screen}>
      <Logo size={112} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

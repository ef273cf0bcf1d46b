import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { CONTROL_HEIGHT, FLOATING_SHADOW, SPACING } from '../../theme';
import { Banner } from './Banner';
import { useScreenInsets } from './useScreenInsets';

function ToastBanner({ tone, icon, toast }) {
  if (!toast.isVisible) {
    return null;
  }
  return (
    <View role="alert" style={styles.container}>
      <Banner tone={tone} icon={icon} title={toast.text1} message={toast.text2} style={FLOATING_SHADOW} />
    </View>
  );
}

const TOAST_CONFIG = {
  success: (toast) => <ToastBanner tone="success" icon="checkmark-circle" toast={toast} />,
  error: (toast) => <ToastBanner tone="danger" icon="alert-circle" toast={toast} />,
};

/** Displays toasts below the header's buttons. The most recently mounted host is used, so each Modal mounts its own. */
export function ToastHost() {
  const insets = useScreenInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + CONTROL_HEIGHT + SPACING.sm} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: SPACING.lg },
});

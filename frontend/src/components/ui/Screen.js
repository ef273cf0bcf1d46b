import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { useScreenInsets } from './useScreenInsets';

/** A screen's frame: safe areas, keyboard avoidance, a fixed `header` and a fixed `footer` for the main action. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need the padding behaviour.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer && <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

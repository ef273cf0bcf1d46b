import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles, SPACING, useTheme } from '../../theme';
import { useScreenInsets } from './useScreenInsets';

/** Fades out the content that scrolls behind the floating tab bar. */
function TabBarFade({ height }) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return <LinearGradient colors={[`${background}00`, background, background]} style={[styles.fade, { height }]} />;
}

/**
 * A screen's frame: safe areas, keyboard avoidance, a fixed `header` and a fixed `footer` for the main action.
 * With `isFullBleed`, content such as a map stays visible behind the tab bar.
 */
export function Screen({ header, footer, isFullBleed, children }) {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need the padding behaviour.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? insets.keyboardOffset : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {insets.isInTabs && !footer && !isFullBleed && <TabBarFade height={insets.contentBottom} />}
      {footer && (
        <View style={[styles.footer, insets.isInTabs && styles.tabFooter, { paddingBottom: insets.bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabFooter: { backgroundColor: colors.background },
}));

import { createThemedStyles, FLOATING_SHADOW, FONT_ASSETS, SPACING } from '@kerbline/frontend/src/theme';
import { useFonts } from 'expo-font';
import { useRef } from 'react';
import { View } from 'react-native';
import { PreviewPanel } from './panel/PreviewPanel';

const BEZEL_WIDTH = 10;
const FRAME_STYLE = { flex: 1, border: 0 };

/** The app in a phone-sized iframe, beside the panel that controls its fake adapters and the backend's clock. */
export function PreviewShell() {
  const styles = useStyles();
  const frameRef = useRef(null);
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  return (
    <View style={styles.shell}>
      <View style={styles.phone}>
        <iframe ref={frameRef} title="Kerbline app" src={window.location.href} style={FRAME_STYLE} />
      </View>
      <View style={styles.panel}>{areFontsLoaded && <PreviewPanel frameRef={frameRef} />}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
    backgroundColor: colors.controlTrack,
  },
  phone: {
    width: 390 + 2 * BEZEL_WIDTH,
    height: 844 + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 36,
    borderWidth: BEZEL_WIDTH,
    borderColor: 'black',
    backgroundColor: colors.background,
    ...FLOATING_SHADOW,
  },
  panel: { flex: 1, maxWidth: 800, height: 844 + 2 * BEZEL_WIDTH, maxHeight: '100%' },
}));

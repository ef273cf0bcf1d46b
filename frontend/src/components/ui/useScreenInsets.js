import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../../theme';

/** Returns the padding that clears the system bars (`top`, `bottom`) and also the floating tab bar (`contentBottom`). */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = Math.max(insets.bottom, SPACING.md);
  return {
    top: Math.max(insets.top, SPACING.sm),
    bottom,
    isInTabs,
    // A keyboard covers the home indicator, so a KeyboardAvoidingView may move the `bottom` padding behind it.
    keyboardOffset: SPACING.md - bottom,
    contentBottom: bottom + SPACING.md + (isInTabs ? TAB_BAR_HEIGHT : 0),
  };
}

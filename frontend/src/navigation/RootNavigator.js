import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../theme';
import { SIGNED_OUT_SCREENS } from './authScreens';
import { ScreenStack } from './ScreenStack';
import { SignedInNavigator } from './SignedInNavigator';

function buildNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, text, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, text, border, card: colors.surface } };
}

export function RootNavigator({ linkingOptions }) {
  const { session } = useSession();
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      linking={session ? linkingOptions.signedIn : linkingOptions.signedOut}
    >
      {session ? <SignedInNavigator /> : <ScreenStack screens={SIGNED_OUT_SCREENS} />}
    </NavigationContainer>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../theme';
import { SIGNED_OUT_SCREENS } from './authScreens';
import { ScreenStack } from './ScreenStack';
import { SignedInNavigator } from './SignedInNavigator';

const RESET_PASSWORD_LINK = { ResetPassword: 'reset-password' };
const PREFIXES = ['kerbline://'];

const SIGNED_OUT_LINKING = {
  prefixes: PREFIXES,
  config: { initialRouteName: 'SignIn', screens: { SignIn: '', ...RESET_PASSWORD_LINK } },
};
const SIGNED_IN_LINKING = {
  prefixes: PREFIXES,
  config: { initialRouteName: 'Tabs', screens: { Tabs: '', Job: 'jobs/:jobId', ...RESET_PASSWORD_LINK } },
};

function buildNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, text, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, text, border, card: colors.surface } };
}

export function RootNavigator() {
  const { session } = useSession();
  const theme = useTheme();
  return (
    <NavigationContainer theme={buildNavigationTheme(theme)} linking={session ? SIGNED_IN_LINKING : SIGNED_OUT_LINKING}>
      {session ? <SignedInNavigator /> : <ScreenStack screens={SIGNED_OUT_SCREENS} />}
    </NavigationContainer>
  );
}

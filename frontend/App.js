import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui';
import { AdaptersContext } from './src/context/AdaptersContext';
import { SessionProvider } from './src/context/SessionContext';
import { useLanguageRestoration } from './src/hooks/useLanguage';
import { createLinkingOptions } from './src/navigation/linking';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/app/CrashBoundary';
import { LaunchScreen } from './src/screens/app/LaunchScreen';
import { setApiUrl } from './src/services/apiClient';
import { isOnlineStore } from './src/services/connectivity';
import { FONT_ASSETS } from './src/theme';

/** The whole app. An entry point supplies the backend's `apiUrl` and the `adapters` for native modules. */
export function App({ adapters, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [linkingOptions] = useState(createLinkingOptions);
  const isLanguageRestored = useLanguageRestoration();
  const isReady = (areFontsLoaded || Boolean(fontError)) && isLanguageRestored;

  useLayoutEffect(() => setApiUrl(apiUrl), [apiUrl]);
  useEffect(() => adapters.network.subscribe(isOnlineStore.setValue), [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <StatusBar style="auto" />
          <CrashBoundary onError={adapters.crashReporter.recordError}>
            {isReady ? (
              <SessionProvider fallback={<LaunchScreen />}>
                <RootNavigator linkingOptions={linkingOptions} />
              </SessionProvider>
            ) : (
              <LaunchScreen />
            )}
          </CrashBoundary>
          <ToastHost />
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

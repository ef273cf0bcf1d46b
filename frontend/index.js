// Entry point of the phone app.
import { registerRootComponent } from 'expo';
import { App } from './App';
import { nativeAdapters, registerBackgroundHandlers } from './src/native';
import { validateApiUrl } from './src/services/validateApiUrl';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

validateApiUrl(apiUrl, { isRelease: !__DEV__ });
registerBackgroundHandlers(apiUrl);
registerRootComponent(() => <App adapters={nativeAdapters} apiUrl={apiUrl} />);

// Entry point of a development build: the native adapters, except for the card sheet of the fake processor.
import { App } from '@kerbline/frontend/App';
import { nativeAdapters, registerBackgroundHandlers } from '@kerbline/frontend/src/native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { FakeCardSheet } from '../fakes/adapters/FakeCardSheet';

// The development backend runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig.hostUri.replace(/:\d+$/, '');
const apiUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const adapters = { ...nativeAdapters, CardSheet: FakeCardSheet };

registerBackgroundHandlers(apiUrl);
registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);

// Entry point of the browser preview: the phone app with fake adapters.
import '@expo/metro-runtime';
import { App } from '@kerbline/frontend/App';
import { registerRootComponent } from 'expo';
import { createFakeAdapters } from './fakes/adapters';

const apiUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`;
const adapters = createFakeAdapters({ sessionStorage: window.sessionStorage });

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);

import { create as createAxios } from 'axios';
import { DEMO_PASSWORD } from '../seed/demoAccounts';

export const API_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`;

// The offline switch blocks XMLHttpRequest, which the app uses. This client uses fetch, and so keeps working.
const devClient = createAxios({ baseURL: API_URL, adapter: 'fetch' });

export async function createDemoSession(email) {
  const { data } = await devClient.post('/auth/login', { email, password: DEMO_PASSWORD });
  return { token: data.token, userId: data.user.id };
}

/** Resolves to `{ now, gatewayLog }`. */
export async function fetchBackendState() {
  const { data, headers } = await devClient.get('/dev/gateway-log');
  return { now: new Date(headers.date), gatewayLog: data };
}

export async function setBackendClock(now) {
  await devClient.put('/dev/clock', { now });
}

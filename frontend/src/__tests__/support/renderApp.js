import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeAdapters } from '../../../../dev/fakes/adapters';
import { App } from '../../../App';
import { isOnlineStore } from '../../services/connectivity';
import { buildPage, NOW } from './builders';
import { installFakeApi } from './fakeApi';
import { installFakeHub } from './fakeHub';

const DEFAULT_ROUTES = {
  'GET /pool': buildPage([]),
  'GET /me/jobs': buildPage([]),
  'GET /me/posted-jobs': buildPage([], {
    tabCounts: { open: 0, assigned: 0, in_progress: 0, done: 0, cancelled: 0 },
    attentionCounts: { problem: 0, at_risk: 0, overdue: 0, location_mismatch: 0 },
  }),
  'GET /notifications': buildPage([], { unreadCount: 0 }),
};

/**
 * Renders the whole App on fake adapters, a fake API and a fake hub. Returns `{ api, hub, adapters }`.
 * `user` starts it signed in, and `link` opens a deep link such as "jobs/ID".
 */
export async function renderApp({
  user,
  routes,
  link,
  now = NOW,
  isApiReachable = true,
  isHubReachable,
  adapters = createFakeAdapters(),
} = {}) {
  const api = installFakeApi({ ...DEFAULT_ROUTES, 'GET /me': user, ...routes }, now);
  api.isReachable = isApiReachable;
  const hub = installFakeHub({ isReachable: isHubReachable });
  isOnlineStore.setValue(true);
  Linking.getInitialURL.mockResolvedValue(link ? `kerbline://${link}` : null);
  if (user) {
    await adapters.tokenStore.writeSession({ token: `token-of-${user.id}`, userId: user.id });
  }
  await render(<App adapters={adapters} apiUrl="http://127.0.0.1" />);
  return { api, hub, adapters };
}

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

import { i18n } from '../i18n';
import { openAccountCache } from './accountCache';
import { setSessionToken } from './apiClient';
import { createStore } from './createStore';
import { queryKeys } from './queryKeys';
import { restoreClockOffset } from './serverClock';
import { showErrorToast, showSuccessToast } from './toasts';

/**
 * Keeps the token store, the API client and the account's cache in step.
 * `sessionStore` holds undefined until restoreSession ends, then `{ token, userId, cache }` or null.
 */
export function createSessionManager(tokenStore) {
  const sessionStore = createStore(undefined);

  async function endSession() {
    setSessionToken(null);
    await Promise.all([tokenStore.clearSession(), sessionStore.getValue()?.cache.erase()]);
    sessionStore.setValue(null);
  }

  async function handleSessionExpiry() {
    // Anonymisation revokes the session, and that user cannot sign in again.
    const user = sessionStore.getValue()?.cache.queryClient.getQueryData(queryKeys.profile);
    await endSession();
    if (user?.deletionRequestedAt) {
      showSuccessToast(i18n.t('deletion.signedOut'));
    } else {
      showErrorToast({ code: 'unauthenticated' });
    }
  }

  async function activateSession({ token, userId }, user) {
    const cache = await openAccountCache(userId);
    if (user) {
      cache.queryClient.setQueryData(queryKeys.profile, user);
    }
    setSessionToken(token, handleSessionExpiry);
    sessionStore.setValue({ token, userId, cache });
  }

  /** Takes the response of sign-in or registration. */
  async function startSession({ token, user }) {
    const session = { token, userId: user.id };
    await tokenStore.writeSession(session);
    await activateSession(session, user);
  }

  async function restoreSession() {
    await restoreClockOffset();
    // An entry that the keystore can no longer decrypt counts as signed out.
    const session = await tokenStore.readSession().catch(() => null);
    if (session) {
      await activateSession(session);
      return;
    }
    setSessionToken(null);
    sessionStore.setValue(null);
  }

  return { sessionStore, restoreSession, startSession, endSession };
}

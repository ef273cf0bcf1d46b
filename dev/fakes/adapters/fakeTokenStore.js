const STORAGE_KEY = 'session';

/** Keeps the session in memory and, if given, in a browser tab's `sessionStorage`, so that each tab has its own user. */
export function createFakeTokenStore(sessionStorage) {
  let storedSession = JSON.parse(sessionStorage?.getItem(STORAGE_KEY) ?? 'null');

  async function writeSession(session) {
    storedSession = session;
    sessionStorage?.setItem(STORAGE_KEY, JSON.stringify(session));
  }

  return { readSession: async () => storedSession, writeSession, clearSession: () => writeSession(null) };
}

import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { createQueryClient } from '../services/accountCache';
import { createSessionManager } from '../services/sessionManager';
import { useAdapters } from './AdaptersContext';

const SessionContext = createContext(null);
const signedOutQueryClient = createQueryClient();

/** Returns `{ session, startSession, endSession }`. `session` is `{ token, userId }`, or null when signed out. */
export function useSession() {
  return useContext(SessionContext);
}

/** Provides the session and its query cache. Children remount when the account changes. */
export function SessionProvider({ fallback, children }) {
  const { tokenStore } = useAdapters();
  const [manager] = useState(() => createSessionManager(tokenStore));
  const session = useSyncExternalStore(manager.sessionStore.subscribe, manager.sessionStore.getValue);

  useEffect(() => {
    manager.restoreSession();
  }, [manager]);
  useEffect(() => session?.cache.close, [session]);

  if (session === undefined) {
    return fallback;
  }
  return (
    <SessionContext value={{ session, startSession: manager.startSession, endSession: manager.endSession }}>
      <QueryClientProvider key={session?.token} client={session?.cache.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

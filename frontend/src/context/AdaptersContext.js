import { createContext, useContext } from 'react';

/** Holds the adapters that the entry point passed to App. native/index.js lists them. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}

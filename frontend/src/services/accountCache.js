import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

// Increment when a cached response changes shape. An older cache is then discarded and fetched again.
const CACHE_FORMAT_VERSION = '1';
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const STORAGE_KEY_PREFIX = 'queryCache:';
const STALE_TIME_MS = 5000;

/** Spread into a query's options to keep its data on the phone for offline starts. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: CACHE_LIFETIME_MS };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Connectivity is only a hint, so requests are always attempted. useServerSync repeats failed queries.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: CACHE_LIFETIME_MS } },
    },
  });
}

// The default would drop a query whose last refetch failed, which is exactly the data that is needed offline.
function shouldDehydrateQuery({ meta, state }) {
  return Boolean(meta?.isPersisted) && state.data !== undefined && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;
}

/** Restores the query cache of `userId` and keeps it persisted. Returns `{ queryClient, close, erase }`. */
export async function openAccountCache(userId) {
  const queryClient = createQueryClient();
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY_PREFIX + userId,
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one can still be pending when the cache is erased.
      setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
    },
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };

  // The library removes an unreadable cache and rethrows. The app then starts with an empty one.
  await persistQueryClientRestore(options).catch(() => {});
  const unsubscribe = persistQueryClientSubscribe(options);

  function close() {
    isOpen = false;
    unsubscribe();
    queryClient.clear();
  }

  async function erase() {
    isOpen = false;
    await persister.removeClient();
  }

  return { queryClient, close, erase };
}

export async function eraseAllAccountCaches() {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(storageKeys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}

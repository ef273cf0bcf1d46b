import { useEffect, useSyncExternalStore } from 'react';
import { createStore } from '../services/createStore';
import { useOnForeground } from './useOnForeground';

// One store per adapter, so that a permission granted on one screen reaches every other user of that adapter.
const statusStoresByAdapter = new WeakMap();

function getStatusStore(adapter) {
  if (!statusStoresByAdapter.has(adapter)) {
    statusStoresByAdapter.set(adapter, createStore(undefined));
  }
  return statusStoresByAdapter.get(adapter);
}

/**
 * Returns `{ status, requestPermission }` for an `adapter` that has getPermission and requestPermission.
 * `status` is a PermissionStatus, undefined at first. requestPermission resolves to the new status.
 */
export function usePermission(adapter) {
  const statusStore = getStatusStore(adapter);
  const status = useSyncExternalStore(statusStore.subscribe, statusStore.getValue);

  useOnForeground(() => adapter.getPermission().then(statusStore.setValue));
  useEffect(() => {
    adapter.getPermission().then(statusStore.setValue);
  }, [adapter, statusStore]);

  async function requestPermission() {
    statusStore.setValue(await adapter.requestPermission());
    return statusStore.getValue();
  }

  return { status, requestPermission };
}

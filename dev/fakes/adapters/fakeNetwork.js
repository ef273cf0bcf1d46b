import { createStore } from '@kerbline/frontend/src/services/createStore';

export function createFakeNetwork() {
  const isConnectedStore = createStore(true);
  return { subscribe: isConnectedStore.subscribe, setIsConnected: isConnectedStore.setValue };
}

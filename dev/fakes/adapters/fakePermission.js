import { createStore } from '@kerbline/frontend/src/services/createStore';
import { PermissionStatus } from '@kerbline/frontend/src/services/permissionStatus';

/** A permission that starts granted. A request grants an undetermined one, and leaves a denied one denied. */
export function createFakePermission() {
  const statusStore = createStore(PermissionStatus.GRANTED);

  return {
    getPermission: async () => statusStore.getValue(),
    async requestPermission() {
      if (statusStore.getValue() === PermissionStatus.UNDETERMINED) {
        statusStore.setValue(PermissionStatus.GRANTED);
      }
      return statusStore.getValue();
    },
    setPermission: statusStore.setValue,
    watchPermission: statusStore.subscribe,
  };
}

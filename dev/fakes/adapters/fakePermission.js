import { PermissionStatus } from '@kerbline/frontend/src/services/permissionStatus';

/** A permission that starts granted. A request grants an undetermined one, and leaves a denied one denied. */
export function createFakePermission() {
  let status = PermissionStatus.GRANTED;
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === PermissionStatus.UNDETERMINED) {
        status = PermissionStatus.GRANTED;
      }
      return status;
    },
    setPermission(nextStatus) {
      status = nextStatus;
    },
  };
}

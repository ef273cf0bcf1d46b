import { PermissionStatus } from '../services/permissionStatus';

/** Converts an Expo permission response. After one denial Android can ask again, which counts as undetermined. */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return PermissionStatus.GRANTED;
  }
  return canAskAgain ? PermissionStatus.UNDETERMINED : PermissionStatus.DENIED;
}

import { PermissionStatus } from './permissionStatus';

export const POSITION_TIMEOUT_MS = 5000;

async function readPermittedPosition(location) {
  return (await location.getPermission()) === PermissionStatus.GRANTED ? location.getPosition() : null;
}

/** Resolves to `{ lat, lng }`, or to null without permission, on an error or after the timeout. It never prompts. */
export function readPosition(location) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    readPermittedPosition(location)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

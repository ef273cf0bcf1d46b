import { useState } from 'react';
import { useAdapters } from '../../../context/AdaptersContext';
import { usePermission } from '../../../hooks/usePermission';
import { PermissionStatus } from '../../../services/permissionStatus';
import { readPosition } from '../../../services/readPosition';

/** `requestPosition()` asks for the location permission if necessary, and resolves to `{ lat, lng }` or null. */
export function usePositionRequest() {
  const { location } = useAdapters();
  const { status: permission, requestPermission } = usePermission(location);
  const [isLocating, setIsLocating] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function requestPosition() {
    setIsLocating(true);
    if (permission !== PermissionStatus.GRANTED) {
      await requestPermission();
    }
    const position = await readPosition(location);
    setHasFailed(position === null);
    setIsLocating(false);
    return position;
  }

  return { permission, isLocating, hasFailed, requestPosition };
}

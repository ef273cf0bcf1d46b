import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { PermissionStatus } from '../services/permissionStatus';
import { usePermission } from './usePermission';

/** Returns the phone's `{ lat, lng }` as it moves, or null without permission and before the first fix. */
export function useDriverPosition() {
  const { location } = useAdapters();
  const isAllowed = usePermission(location).status === PermissionStatus.GRANTED;
  const [position, setPosition] = useState(null);

  useEffect(() => (isAllowed ? location.watchPosition(setPosition) : undefined), [location, isAllowed]);

  return isAllowed ? position : null;
}

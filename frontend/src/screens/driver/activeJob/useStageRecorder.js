import { JobEventType } from '@kerbline/domain';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../../context/AdaptersContext';
import { useRecordEvent } from '../../../hooks/useOfflineQueue';
import { usePermission } from '../../../hooks/usePermission';
import { PermissionStatus } from '../../../services/permissionStatus';

// The next stage's button appears under the finger, and a stage cannot be undone. A double tap must not reach it.
const DOUBLE_TAP_WINDOW_MS = 600;

/** Returns `{ recordStage(eventType), isBusy }` for the stage buttons of `job`. */
export function useStageRecorder(job) {
  const recordEvent = useRecordEvent();
  const { status, requestPermission } = usePermission(useAdapters().location);
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    const timer = isBusy ? setTimeout(() => setIsBusy(false), DOUBLE_TAP_WINDOW_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isBusy, job.status]);

  async function recordStage(type) {
    setIsBusy(true);
    if (type === JobEventType.EN_ROUTE && status === PermissionStatus.UNDETERMINED) {
      await requestPermission();
    }
    await recordEvent(job, { type });
  }

  return { recordStage, isBusy };
}

import { useContext, useMemo, useSyncExternalStore } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { OfflineQueueContext } from '../context/OfflineQueueContext';
import { applyQueuedEvents } from '../offline/applyQueuedEvents';
import { isDraftPhoto, isUnsent } from '../offline/queueItems';
import { showErrorToast } from '../services/toasts';

export function useOfflineQueue() {
  return useContext(OfflineQueueContext);
}

/** Returns the items of the job `jobId`, or of all jobs without it. */
export function useQueueItems(jobId) {
  const { itemsStore } = useOfflineQueue();
  const items = useSyncExternalStore(itemsStore.subscribe, itemsStore.getValue);
  return useMemo(() => (jobId ? items.filter(({ job }) => job.id === jobId) : items), [items, jobId]);
}

export function useUnsentItemCount(jobId) {
  return useQueueItems(jobId).filter(isUnsent).length;
}

export function useDraftPhotos(jobId, eventType) {
  return useQueueItems().filter((item) => isDraftPhoto(item, jobId, eventType));
}

/** Returns `job` with its queued stages applied. A queued confirmation only sets `isConfirmationQueued`. */
export function useQueuedJob(job) {
  const items = useQueueItems();
  return useMemo(() => job && applyQueuedEvents(job, items), [job, items]);
}

/** useQueuedJob for a list, which may be undefined. */
export function useQueuedJobs(jobs) {
  const items = useQueueItems();
  return useMemo(() => jobs?.map((job) => applyQueuedEvents(job, items)), [jobs, items]);
}

/** Returns `recordEvent(job, { type, reason?, reasonCode? })`, which resolves to whether the phone stored the event. */
export function useRecordEvent() {
  const queue = useOfflineQueue();
  const { system } = useAdapters();

  return async function recordEvent(job, event) {
    try {
      await queue.recordEvent(job, event);
    } catch {
      showErrorToast({ code: 'storage_failed' });
      return false;
    }
    system.playHapticFeedback();
    return true;
  };
}

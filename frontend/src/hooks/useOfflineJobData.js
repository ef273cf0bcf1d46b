import { JobEventType } from '@kerbline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { ItemState } from '../offline/queueItems';
import { buildJobQueryOptions } from './useJob';
import { useOfflineQueue } from './useOfflineQueue';

/** Caches the detail of each job in the result of useActiveJobs, so that it opens offline with its route and timeline. */
export function useJobPrefetch({ data: jobs, dataUpdatedAt }) {
  const queryClient = useQueryClient();

  // dataUpdatedAt repeats a failed prefetch after the next successful refetch of an unchanged list.
  useEffect(() => {
    for (const { id, version } of jobs ?? []) {
      const options = buildJobQueryOptions(id);
      if ((queryClient.getQueryData(options.queryKey)?.version ?? 0) < version) {
        queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }
  }, [queryClient, jobs, dataUpdatedAt]);
}

/** A drop-off photo proves that the drive took place, so it is sent. One of an unsubmitted report is deleted. */
async function settleOrphanPhotos(queue, orphanItems) {
  const isDropoffPhoto = ({ eventType }) => eventType === JobEventType.DROPPED_OFF;
  await queue.discardItems(orphanItems.filter((item) => !isDropoffPhoto(item)));
  await queue.sendDraftPhotos(orphanItems.filter(isDropoffPhoto));
}

/** Settles the draft photos of jobs that are no longer in the result of useActiveJobs. A cached list is not trusted. */
export function useDraftPhotoCleanup({ data: jobs, isSuccess, isFetchedAfterMount }) {
  const queue = useOfflineQueue();
  const { crashReporter } = useAdapters();
  const isListCurrent = isSuccess && isFetchedAfterMount;

  useEffect(() => {
    const isOrphan = ({ state, job }) => state === ItemState.DRAFT && !jobs.some(({ id }) => id === job.id);
    const orphanItems = isListCurrent ? queue.itemsStore.getValue().filter(isOrphan) : [];
    if (orphanItems.length > 0) {
      settleOrphanPhotos(queue, orphanItems).catch(crashReporter.recordError);
    }
  }, [queue, crashReporter, jobs, isListCurrent]);
}

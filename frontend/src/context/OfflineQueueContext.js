import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { createOfflineQueue } from '../offline/offlineQueue';
import { startQueue } from '../offline/queueScheduler';
import { storeJob } from '../services/jobCache';
import { queryKeys } from '../services/queryKeys';
import { useAdapters } from './AdaptersContext';
import { useSession } from './SessionContext';

export const OfflineQueueContext = createContext(null);

function refetchJob(queryClient, jobId) {
  queryClient.invalidateQueries({ queryKey: queryKeys.job(jobId) });
  queryClient.invalidateQueries({ queryKey: queryKeys.ownJobs });
}

/** Runs the signed-in user's queue. Children mount once it is loaded, so that no job shows an earlier stage first. */
export function OfflineQueueProvider({ fallback, children }) {
  const adapters = useAdapters();
  const { session } = useSession();
  const queryClient = useQueryClient();
  const [loadedQueue, setLoadedQueue] = useState(null);

  useEffect(() => {
    const queue = createOfflineQueue({
      session,
      adapters,
      onJobUpdate: (job) => storeJob(queryClient, job),
      onRejection: (jobId) => refetchJob(queryClient, jobId),
    });
    queue
      .loadItems()
      .catch(adapters.crashReporter.recordError)
      .then(() => setLoadedQueue(queue));
  }, [adapters, session, queryClient]);
  useEffect(() => (loadedQueue ? startQueue(loadedQueue, session) : undefined), [loadedQueue, session]);

  return loadedQueue ? <OfflineQueueContext value={loadedQueue}>{children}</OfflineQueueContext> : fallback;
}

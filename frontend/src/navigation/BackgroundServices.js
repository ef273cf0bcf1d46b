import { OfflineQueueProvider } from '../context/OfflineQueueContext';
import { useActiveJobs } from '../hooks/useDriverJobs';
import { useLocalReminders, useNotificationDisplay, useNotificationTaps } from '../hooks/useLocalNotifications';
import { useLocationSharing } from '../hooks/useLocationSharing';
import { useDraftPhotoCleanup, useJobPrefetch } from '../hooks/useOfflineJobData';
import { useQueuedJobs } from '../hooks/useOfflineQueue';
import { LaunchScreen } from '../screens/app/LaunchScreen';

// A sibling of the screens, so that its renders do not reach them. An agency has no active jobs.
function ServiceHooks() {
  const activeJobsQuery = useActiveJobs();
  const jobs = useQueuedJobs(activeJobsQuery.data);
  useJobPrefetch(activeJobsQuery);
  useDraftPhotoCleanup(activeJobsQuery);
  useLocationSharing(jobs);
  useLocalReminders(jobs);
  useNotificationDisplay();
  useNotificationTaps();
  return null;
}

/** Runs the services that outlive a screen, for as long as a user is signed in. */
export function BackgroundServices({ children }) {
  return (
    <OfflineQueueProvider fallback={<LaunchScreen />}>
      {children}
      <ServiceHooks />
    </OfflineQueueProvider>
  );
}

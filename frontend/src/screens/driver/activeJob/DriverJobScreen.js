import { isActive, JobStatus } from '@kerbline/domain';
import { useState } from 'react';
import { useQueuedJob } from '../../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../../hooks/useProfile';
import { JobCompletedScreen } from '../jobCompleted/JobCompletedScreen';
import { JobDetailScreen } from '../jobDetail/JobDetailScreen';
import { ActiveJobScreen } from './ActiveJobScreen';
import { AssignmentEndNotice } from './notices/AssignmentEndNotice';
import { QueueStatusBanner } from './QueueStatusBanner';

/** Chooses the screen for a job that a driver opened and did not post. */
export function DriverJobScreen({ job: serverJob, query }) {
  const user = useCurrentUser();
  const job = useQueuedJob(serverJob);
  const isOwnJob = job.driverId === user.id;

  // A job that was already completed when it was opened is history, and gets no completion screen.
  const [wasActive, setWasActive] = useState(false);
  if (!wasActive && isOwnJob && isActive(serverJob)) {
    setWasActive(true);
  }

  if (isOwnJob && isActive(job)) {
    return <ActiveJobScreen job={job} query={query} />;
  }
  if (isOwnJob && wasActive && job.status === JobStatus.COMPLETED) {
    return <JobCompletedScreen job={job} />;
  }
  const notice = (
    <>
      <AssignmentEndNotice job={job} />
      <QueueStatusBanner jobId={job.id} />
    </>
  );
  return <JobDetailScreen job={job} query={query} notice={notice} />;
}

import { jobEventSchema, JobEventType } from '@kerbline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';
import { useAdapters } from '../../../context/AdaptersContext';
import { useApiForm } from '../../../hooks/useApiForm';
import { useOfflineQueue, useRecordEvent } from '../../../hooks/useOfflineQueue';
import { sendJobEvent } from '../../../services/jobApi';
import { storeJob } from '../../../services/jobCache';
import { readPosition } from '../../../services/readPosition';
import { getServerNow } from '../../../services/serverClock';
import { buildReportEvent } from './reportChoices';

/**
 * The form of a problem report or a release. `isReportStored` turns true once a problem is in the queue.
 * A release is never queued, because its fee outcome depends on when the backend receives it.
 */
export function useReportForm(job, initialChoice = null) {
  const queryClient = useQueryClient();
  const { location } = useAdapters();
  const queue = useOfflineQueue();
  const recordEvent = useRecordEvent();
  // A release that is sent again after a lost response keeps its id.
  const [eventId] = useState(randomUUID);
  const [isReportStored, setIsReportStored] = useState(false);

  async function releaseJob(event) {
    const [position] = await Promise.all([readPosition(location), queue.flushQueue()]);
    storeJob(queryClient, await sendJobEvent(job.id, { ...event, ...position }));
  }

  async function reportProblem(event) {
    setIsReportStored(await recordEvent(job, event));
  }

  const apiForm = useApiForm({
    schema: z.preprocess(
      (values) => ({ ...buildReportEvent(values), id: eventId, at: getServerNow().toISOString() }),
      jobEventSchema,
    ),
    defaultValues: { choice: initialChoice, reason: '' },
    sendValues: (event) => (event.type === JobEventType.PROBLEM ? reportProblem(event) : releaseJob(event)),
  });
  return { ...apiForm, isReportStored };
}

// The location task runs without React, so it takes its session, jobs and clock offset from storage.
import { JobEventType } from '@kerbline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAuthorizationHeaders } from '../services/apiClient';
import { sendDriverLocation } from '../services/jobApi';
import { getServerNow, restoreClockOffset } from '../services/serverClock';
import { createOfflineQueue } from './offlineQueue';
import { isUnsent } from './queueItems';
import { findRunningQueue } from './queueScheduler';
import { isRejection } from './queueSender';

const getStorageKey = (userId) => `trackedJobIds:${userId}`;

/** Sets the jobs whose posters receive the position of the driver `userId`. */
export function saveTrackedJobIds(userId, jobIds) {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(jobIds));
}

async function readTrackedJobIds(userId) {
  return JSON.parse(await AsyncStorage.getItem(getStorageKey(userId))) ?? [];
}

async function openQueue(session, adapters) {
  const queue = createOfflineQueue({ session, adapters });
  await queue.loadItems();
  return queue;
}

/** Resolves to false if the backend says that the job is no longer underway for this driver. */
async function sharePosition({ session, queue, jobId, position }) {
  const isDepartureUnsent = queue.itemsStore
    .getValue()
    .some((item) => item.job.id === jobId && item.eventType === JobEventType.EN_ROUTE && isUnsent(item));
  if (isDepartureUnsent) {
    return true;
  }
  try {
    await sendDriverLocation(jobId, position, { headers: getAuthorizationHeaders(session.token) });
    return true;
  } catch (error) {
    // A position is not queued: the next one replaces it.
    return !isRejection(error) && error.code !== 'unauthenticated';
  }
}

/** Handles one position of the location task: flushes the queue, shares the position, and ends tracking when done. */
export async function reportTrackedPosition(adapters, { lat, lng }) {
  await restoreClockOffset();
  const position = { lat, lng, at: getServerNow().toISOString() };
  const session = await adapters.tokenStore.readSession();
  if (!session) {
    await adapters.location.stopTracking();
    return;
  }
  const queue = findRunningQueue(session) ?? (await openQueue(session, adapters));
  await queue.flushQueue();

  const jobIds = await readTrackedJobIds(session.userId);
  const results = await Promise.all(jobIds.map((jobId) => sharePosition({ session, queue, jobId, position })));
  if (!results.includes(true)) {
    await adapters.location.stopTracking();
  }
}

import { isInPool } from '@kerbline/domain';
import { findUser } from '../accounts/userRepository.js';
import { BusTopic } from '../realtime/eventBus.js';
import { findJob } from './jobRepository.js';
import { toPoolView } from './visibility.js';

function publishEvent(eventBus, job, fields, recipients) {
  const payload = { jobId: job.id, version: job.version, ...fields };
  eventBus.publish(BusTopic.HUB_EVENT, { target: 'jobChanged', payload, ...recipients });
}

/** Returns null unless `job` is in the pool of at least one driver. */
async function findPoolView(database, job, now) {
  if (!isInPool(job, now, job.offeredDriverId)) {
    return null;
  }
  const poster = await findUser(database, job.posterId);
  return toPoolView({ ...job, posterName: poster.displayName, posterCompanyName: poster.companyName });
}

/** Sends `jobChanged` after the commit, to everyone who sees `job` or saw `previousJob`. */
export async function publishJobChange({ database, now, afterCommit }, job, previousJob = job) {
  const poolView = await findPoolView(database, job, now);
  const participantIds = [job.posterId, job.driverId ?? previousJob.driverId].filter(Boolean);
  const { offeredDriverId } = previousJob;

  afterCommit(({ eventBus }) => {
    publishEvent(eventBus, job, { job: poolView, isParticipant: true }, { userIds: participantIds });
    if (isInPool(job, now) || isInPool(previousJob, now)) {
      publishEvent(eventBus, job, { job: poolView }, { excludedUserIds: participantIds });
    } else if (offeredDriverId && !participantIds.includes(offeredDriverId)) {
      publishEvent(eventBus, job, { job: poolView }, { userIds: [offeredDriverId] });
    }
  });
}

/**
 * Tells the poster and the driver `driverId` of a location, photo or late stage, which leaves the version unchanged.
 * No list shows these, so the event omits `isParticipant`, on which the app refetches its lists.
 */
export async function publishDriverActivity({ database, clock, eventBus }, jobId, driverId) {
  const job = await findJob(database, jobId);
  const poolView = await findPoolView(database, job, clock.now());
  publishEvent(eventBus, job, { job: poolView }, { userIds: [job.posterId, driverId] });
}

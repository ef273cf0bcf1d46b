import {
  Actor,
  addMinutes,
  getDropoffPoint,
  getPickupPoint,
  getPostingErrors,
  JobEventType,
  JobStatus,
  NotificationKind,
  OFFER_DURATION_MINUTES,
} from '@kerbline/domain';
import { findUser, lockUser } from '../accounts/userRepository.js';
import { runTransaction } from '../database/transaction.js';
import { hasMembership } from '../fleets/fleetRepository.js';
import { assertNoFieldErrors, ConflictError, IdConflictError } from '../http/errors.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { findAreaName } from '../places/areaNames.js';
import { planRoute } from '../places/planRoute.js';
import { findTimeZone } from '../places/timeZones.js';
import { getJobDetail } from './getJobDetail.js';
import { sendJobAlerts } from './jobNotifications.js';
import { findJob, insertJob, saveRoutePolyline } from './jobRepository.js';
import { publishJobChange } from './publishJobChange.js';
import { insertEvent } from './timelineRepository.js';

async function assertPostingAllowed({ database, now }, posterId, fields) {
  const poster = await findUser(database, posterId);
  if (poster.deletionRequestedAt) {
    throw new ConflictError('deletion_requested', `User "${posterId}" requested deletion and cannot post jobs`);
  }
  const driverId = fields.offeredDriverId;
  const isOfferValid = !driverId || (await hasMembership(database, { agencyId: posterId, driverId }));
  assertNoFieldErrors({ ...getPostingErrors(fields, now), ...(!isOfferValid && { offeredDriverId: 'not_in_fleet' }) });
}

async function storeJob({ database, now }, posterId, { routePolyline, ...fields }) {
  await insertJob(database, {
    ...fields,
    posterId,
    pickupArea: fields.pickupArea ?? findAreaName(getPickupPoint(fields)),
    dropoffArea: fields.dropoffArea ?? findAreaName(getDropoffPoint(fields)),
    tz: findTimeZone(getPickupPoint(fields)),
    status: JobStatus.OPEN,
    offerExpiresAt: fields.offeredDriverId ? addMinutes(now, OFFER_DURATION_MINUTES) : null,
    createdAt: now,
    updatedAt: now,
  });
  await saveRoutePolyline(database, fields.id, routePolyline);
  const event = { type: JobEventType.POSTED, actor: Actor.POSTER, actorId: posterId };
  await insertEvent(database, { ...event, jobId: fields.id, receivedAt: now });
  return findJob(database, fields.id);
}

async function announceJob(transaction, job) {
  await publishJobChange(transaction, job);
  if (job.offeredDriverId) {
    const details = { cause: 'offered' };
    await notifyUsers(transaction, [job.offeredDriverId], { job, kind: NotificationKind.NEW_JOB, details });
  } else {
    await sendJobAlerts(transaction, job, { cause: 'posted' });
  }
}

/** Returns `{ job, isCreated }`. `fields.id` comes from the client, so that a repeated request posts nothing. */
export async function postJob(context, user, fields) {
  const route = await planRoute(context, getPickupPoint(fields), getDropoffPoint(fields));
  const isCreated = await runTransaction(context, async (transaction) => {
    await lockUser(transaction.database, user.id);
    const existingJob = await findJob(transaction.database, fields.id);
    if (existingJob?.posterId === user.id) {
      return false;
    }
    if (existingJob) {
      throw new IdConflictError('Job', fields.id);
    }
    await assertPostingAllowed(transaction, user.id, fields);
    await announceJob(transaction, await storeJob(transaction, user.id, { ...fields, ...route }));
    return true;
  });
  return { job: await getJobDetail(context, user, fields.id), isCreated };
}

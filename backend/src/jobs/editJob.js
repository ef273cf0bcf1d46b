import {
  Actor,
  getDropoffPoint,
  getEditErrors,
  getJobChanges,
  getPickupPoint,
  hasTermsChange,
  JobEventType,
} from '@kerbline/domain';
import { findVehicle } from '../accounts/userRepository.js';
import { runTransaction } from '../database/transaction.js';
import { assertNoFieldErrors, ConflictError } from '../http/errors.js';
import { findAreaName } from '../places/areaNames.js';
import { planRoute } from '../places/planRoute.js';
import { findTimeZone } from '../places/timeZones.js';
import { getJobDetail } from './getJobDetail.js';
import { assertRelation, getJobAccess } from './jobAccess.js';
import { notifyDriverOfChange } from './jobNotifications.js';
import { findJobForUpdate, saveRoutePolyline } from './jobRepository.js';
import { assertTransitionAllowed, transitionJob } from './transitionJob.js';
import { Relation } from './visibility.js';

const EDIT_EVENT = { type: JobEventType.EDITED, actor: Actor.POSTER };

function assertVersion(job, expectedVersion) {
  if (job.version !== expectedVersion) {
    throw new ConflictError(
      'job_changed',
      `Expected version ${expectedVersion}, but the job has version ${job.version}`,
    );
  }
}

function isSamePoint(point, otherPoint) {
  return point.lat === otherPoint.lat && point.lng === otherPoint.lng;
}

/** Returns undefined to keep the stored area. A cleared area, or the area of a moved stop, is looked up. */
function resolveArea(requestedArea, point, previousPoint) {
  if (requestedArea === undefined && isSamePoint(point, previousPoint)) {
    return undefined;
  }
  return requestedArea ?? findAreaName(point);
}

/** Returns the poster's `changes`, and the new `route` with its time zone if a stop moved. */
async function planEdit(context, job, fields) {
  const pickup = getPickupPoint({ ...job, ...fields });
  const dropoff = getDropoffPoint({ ...job, ...fields });
  const changes = getJobChanges(job, {
    ...fields,
    pickupArea: resolveArea(fields.pickupArea, pickup, getPickupPoint(job)),
    dropoffArea: resolveArea(fields.dropoffArea, dropoff, getDropoffPoint(job)),
  });
  if (isSamePoint(pickup, getPickupPoint(job)) && isSamePoint(dropoff, getDropoffPoint(job))) {
    return { changes };
  }
  return { changes, route: { ...(await planRoute(context, pickup, dropoff)), tz: findTimeZone(pickup) } };
}

async function applyEdit(transaction, job, { changes, route }) {
  const { database, now } = transaction;
  const vehicle = job.driverId ? await findVehicle(database, job.driverId) : undefined;
  assertNoFieldErrors(getEditErrors({ job, changes, seatCount: vehicle?.seats, now }));

  const { routePolyline, ...columns } = { ...changes, ...route };
  if (route) {
    await saveRoutePolyline(database, job.id, routePolyline);
  }
  if (job.driverId && hasTermsChange(changes)) {
    columns.termsChangedAt = now;
  }
  const editedJob = await transitionJob(transaction, job, { ...EDIT_EVENT, actorId: job.posterId }, columns);
  if (job.driverId) {
    await notifyDriverOfChange(transaction, editedJob, { cause: EDIT_EVENT.type, changedFields: Object.keys(changes) });
  }
}

export async function editJob(context, user, jobId, { version, ...fields }) {
  const access = await getJobAccess(context, user, jobId);
  assertRelation(access, Relation.POSTER);
  assertVersion(access.job, version);
  assertTransitionAllowed(access.job, EDIT_EVENT, context.clock.now());

  // Routing is a network call, so it precedes the lock. The second version check proves that its input still holds.
  const edit = await planEdit(context, access.job, fields);
  if (Object.keys(edit.changes).length > 0) {
    await runTransaction(context, async (transaction) => {
      const job = await findJobForUpdate(transaction.database, jobId);
      assertVersion(job, version);
      await applyEdit(transaction, job, edit);
    });
  }
  return getJobDetail(context, user, jobId);
}

import { getDropoffPoint, getPickupPoint, isTerminal } from '@kerbline/domain';
import { ForbiddenError } from '../http/errors.js';
import { assertRelation, getJobAccess } from '../jobs/jobAccess.js';
import { Relation } from '../jobs/visibility.js';
import { planRoute } from '../places/planRoute.js';

/** The app names the `stop`, because its offline queue can be one stage ahead of the job's status. */
export async function planNextStopRoute(context, user, jobId, { lat, lng, stop }) {
  const access = await getJobAccess(context, user, jobId);
  const { job } = access;
  assertRelation(access, Relation.ASSIGNED_DRIVER);
  if (isTerminal(job)) {
    throw new ForbiddenError(`Job "${jobId}" has no next stop in status "${job.status}"`);
  }
  return planRoute(context, { lat, lng }, stop === 'pickup' ? getPickupPoint(job) : getDropoffPoint(job));
}

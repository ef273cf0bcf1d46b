import { isUnderway } from '@kerbline/domain';
import { ConflictError } from '../http/errors.js';
import { updateLastLocation } from '../jobs/assignmentRepository.js';
import { assertRelation, getJobAccess, JobReleasedError } from '../jobs/jobAccess.js';
import { publishDriverActivity } from '../jobs/publishJobChange.js';
import { Relation } from '../jobs/visibility.js';

export async function recordLocation(context, user, jobId, location) {
  const access = await getJobAccess(context, user, jobId);
  const { job, relation } = access;
  if (relation === Relation.FORMER_DRIVER) {
    throw new JobReleasedError();
  }
  assertRelation(access, Relation.ASSIGNED_DRIVER);
  if (!isUnderway(job)) {
    throw new ConflictError('invalid_transition', `A location is not accepted in status "${job.status}"`);
  }
  if (await updateLastLocation(context.database, job.assignmentId, location)) {
    await publishDriverActivity(context, jobId, user.id);
  }
}

import { Actor, JobEventType, Role } from '@kerbline/domain';
import { ConflictError, ForbiddenError, NotFoundError } from '../http/errors.js';
import { findLatestAssignment } from './assignmentRepository.js';
import { findJobForUpdate, findJobWithParties } from './jobRepository.js';
import { getRelation, Relation } from './visibility.js';

export class JobReleasedError extends ConflictError {
  constructor() {
    super('job_released', 'This job was returned to the pool');
  }
}

async function resolveAccess({ database, clock }, user, jobId, findJob) {
  const job = await findJob(database, jobId);
  const assignment = job && user.role === Role.DRIVER ? await findLatestAssignment(database, jobId, user.id) : null;
  const relation = job && getRelation({ job, user, assignment, now: clock.now() });
  if (!relation) {
    throw new NotFoundError('Job', jobId);
  }
  return { job, relation, assignment };
}

/** Returns `{ job, relation, assignment }`, with the user's latest assignment or null. A hidden job is not found. */
export function getJobAccess(context, user, jobId) {
  return resolveAccess(context, user, jobId, findJobWithParties);
}

/** Like getJobAccess, and locks the job. The row lacks the poster's and the driver's details. */
export function getJobAccessForUpdate(transaction, user, jobId) {
  return resolveAccess(transaction, user, jobId, findJobForUpdate);
}

export function assertRelation({ job, relation }, ...expectedRelations) {
  if (!expectedRelations.includes(relation)) {
    throw new ForbiddenError(`The user must be the ${expectedRelations.join(' or ')} of job "${job.id}"`);
  }
}

/** Returns true if the poster ended `assignment`. The drive may still have taken place, so its records are kept. */
export function acceptsLateRecords(assignment) {
  return assignment.endedBy === Actor.POSTER;
}

/** Throws unless the user may send photos or the event `eventType` as the job's driver, on time or late. */
export function assertDriverMayReport(access, eventType) {
  assertRelation(access, Relation.ASSIGNED_DRIVER, Relation.FORMER_DRIVER);
  const requiresAssignment = [JobEventType.ARRIVING, JobEventType.RELEASED_MANUAL].includes(eventType);
  if (access.relation === Relation.FORMER_DRIVER && (requiresAssignment || !acceptsLateRecords(access.assignment))) {
    throw new JobReleasedError();
  }
}

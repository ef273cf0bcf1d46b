import { Actor, JobEventType, Role } from '@kerbline/domain';
import { ConflictError, ForbiddenError, NotFoundError } from '../http/errors.js';
import { listDriverAssignments } from './assignmentRepository.js';
import { findJobForUpdate, findJobWithParties } from './jobRepository.js';
import { getRelation, Relation } from './visibility.js';

export class JobReleasedError extends ConflictError {
  constructor() {
    super('job_released', 'This job was returned to the pool');
  }
}

async function resolveAccess({ database, clock }, user, jobId, findJob) {
  const job = await findJob(database, jobId);
  const assignments = job && user.role === Role.DRIVER ? await listDriverAssignments(database, jobId, user.id) : [];
  const assignment = assignments.at(-1) ?? null;
  const relation = job && getRelation({ job, user, assignment, now: clock.now() });
  if (!relation) {
    throw new NotFoundError('Job', jobId);
  }
  return { job, relation, assignment, assignments };
}

/**
 * Returns `{ job, relation, assignment, assignments }`, where `assignment` is the latest of the user's `assignments`
 * or null. A hidden job is not found.
 */
export function getJobAccess(context, user, jobId) {
  return resolveAccess(context, user, jobId, findJobWithParties);
}

/** Like getJobAccess, and locks the job. The row lacks the poster's and the driver's details. */
export function getJobAccessForUpdate(transaction, user, jobId) {
  return resolveAccess(transaction, user, jobId, findJobForUpdate);
}

/**
 * Returns the access for an event or photo that names the optional `assignmentId`. One that was queued during an
 * earlier assignment comes from a former driver, even if the same driver has taken the job again.
 */
export function getAssignmentAccess(access, assignmentId) {
  if (!assignmentId || assignmentId === access.assignment?.id) {
    return access;
  }
  const assignment = access.assignments.find(({ id }) => id === assignmentId);
  if (!assignment) {
    throw new NotFoundError('Assignment', assignmentId);
  }
  return { ...access, assignment, relation: Relation.FORMER_DRIVER };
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
  // Only the poster's anonymisation clears the name. A later photo or GPS point would never be erased.
  if (access.job.passengerName === null) {
    throw new ConflictError('job_unavailable', `Job "${access.job.id}" is anonymised and accepts no late records`);
  }
}

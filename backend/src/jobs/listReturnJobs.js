import { addMinutes, getDropoffPoint, getTakeError, JobStatus, MINUTES_PER_HOUR } from '@kerbline/domain';
import { MAX_PAGE_SIZE } from '../http/commonSchemas.js';
import { assertRelation, getJobAccess } from './jobAccess.js';
import { fetchPoolPage } from './jobListRepository.js';
import { loadTakeCriteria } from './loadTakeCriteria.js';
import { Relation, toPoolView } from './visibility.js';

const MAX_RETURN_JOB_COUNT = 3;
const MAX_RETURN_DISTANCE_KM = 25;
const RETURN_WINDOW_MINUTES = 6 * MINUTES_PER_HOUR;

function buildPoolFilters({ job, assignment }) {
  const isCompleted = job.status === JobStatus.COMPLETED;
  const dropoffAt = isCompleted ? assignment.endedAt : addMinutes(job.pickupAt, job.durationMinutes);
  return {
    ...getDropoffPoint(job),
    maxDistanceKm: MAX_RETURN_DISTANCE_KM,
    after: dropoffAt,
    until: addMinutes(dropoffAt, RETURN_WINDOW_MINUTES),
    limit: MAX_PAGE_SIZE,
  };
}

/** Lists the earliest pool jobs that the driver may take near the drop-off of the job `jobId`. */
export async function listReturnJobs(context, user, jobId) {
  const access = await getJobAccess(context, user, jobId);
  assertRelation(access, Relation.ASSIGNED_DRIVER);
  const takeCriteria = await loadTakeCriteria(context, user.id);
  const filters = buildPoolFilters(access);

  const returnJobs = [];
  let cursor = null;
  do {
    const page = await fetchPoolPage(context.database, user.id, { ...filters, cursor });
    returnJobs.push(...page.items.filter((job) => getTakeError({ job, ...takeCriteria }) === null));
    cursor = page.nextCursor;
  } while (cursor && returnJobs.length < MAX_RETURN_JOB_COUNT);
  return { items: returnJobs.slice(0, MAX_RETURN_JOB_COUNT).map(toPoolView), nextCursor: null };
}

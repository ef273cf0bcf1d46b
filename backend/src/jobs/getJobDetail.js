import { findLastLocation } from './assignmentRepository.js';
import { getJobAccess } from './jobAccess.js';
import { findRoutePolyline } from './jobRepository.js';
import { listEvents, listEvidence } from './timelineRepository.js';
import { canSeeDriverLocation, canSeeRecord, toJobView } from './visibility.js';

export async function getJobDetail(context, user, jobId) {
  const { database } = context;
  const access = await getJobAccess(context, user, jobId);
  const { job, relation, assignment } = access;
  const [routePolyline, events, evidence, lastLocation = null] = await Promise.all([
    findRoutePolyline(database, jobId),
    listEvents(database, jobId),
    listEvidence(database, jobId),
    canSeeDriverLocation(access) ? findLastLocation(database, job.assignmentId) : null,
  ]);
  return {
    ...toJobView(job, relation),
    routePolyline,
    lastLocation,
    events: events.filter((event) => canSeeRecord(access, event)),
    evidence: evidence.filter((photo) => canSeeRecord(access, photo)),
    assignment,
  };
}

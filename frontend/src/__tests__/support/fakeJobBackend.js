import {
  checkEventLocation,
  getTransitionChanges,
  getTransitionError,
  isActive,
  isEvidenceRequired,
  isUnderway,
} from '@kerbline/domain';
import { buildPage, NOW } from './builders';
import { FakeApiError } from './fakeApi';

function findEventError(job, event) {
  if (job.driverId === null) {
    return 'job_released';
  }
  const isPhotoMissing = isEvidenceRequired(event.type) && !job.evidence.some(({ eventId }) => eventId === event.id);
  return getTransitionError(job, event, NOW) ?? (isPhotoMissing ? 'evidence_required' : null);
}

function addEvent(job, body) {
  if (job.events.some(({ id }) => id === body.id)) {
    return job;
  }
  const event = { lat: null, lng: null, ...body, actor: 'driver', ...checkEventLocation(job, body) };
  const errorCode = findEventError(job, event);
  if (errorCode) {
    throw new FakeApiError(409, errorCode);
  }
  return { ...job, ...getTransitionChanges(job, event, NOW), version: job.version + 1, events: [...job.events, event] };
}

function addPhoto(job, formData) {
  const photo = Object.fromEntries(
    ['id', 'eventId', 'assignmentId', 'takenAt'].map((name) => [name, formData.get(name)]),
  );
  return job.evidence.some(({ id }) => id === photo.id) ? job : { ...job, evidence: [...job.evidence, photo] };
}

/** The driver's routes for `jobs`, in memory, with the backend's transition rules and idempotent writes. */
export function createFakeJobBackend(...jobs) {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const getJob = (jobId) => jobsById.get(jobId);
  const routes = { 'GET /me/jobs': () => buildPage([...jobsById.values()].filter(isActive)) };

  function saveJob(job) {
    jobsById.set(job.id, job);
    return job;
  }

  for (const { id } of jobs) {
    routes[`GET /jobs/${id}`] = () => getJob(id);
    routes[`POST /jobs/${id}/events`] = ({ body }) => saveJob(addEvent(getJob(id), body));
    routes[`POST /jobs/${id}/evidence`] = ({ body }) => saveJob(addPhoto(getJob(id), body)).evidence.at(-1);
    routes[`PUT /jobs/${id}/location`] = () =>
      isUnderway(getJob(id)) ? '' : Promise.reject(new FakeApiError(409, 'invalid_transition'));
  }

  return {
    routes,
    getJob,
    listEventTypes: (jobId) => getJob(jobId).events.map(({ type }) => type),
    /** Changes a job as its poster or the monitor would. */
    changeJob: (jobId, changes) => saveJob({ ...getJob(jobId), ...changes, version: getJob(jobId).version + 1 }),
  };
}

import { isConfirmationOpen, isReleaseDue } from './confirmation.js';
import { Actor, JobEventType, JobStatus, ReasonCode } from './enums.js';
import { isAtRisk } from './jobStatus.js';
import { getMinutesUntilPickup } from './time.js';

const { OPEN, TAKEN, ARRIVING, EN_ROUTE, PICKED_UP, PROBLEM, COMPLETED, CANCELLED } = JobStatus;
const { DRIVER, POSTER, MONITOR } = Actor;

const CLEARED_PROBLEM = { previousStatus: null, problemReasonCode: null };

function canReplaceDriver(job, now) {
  const hasProblemBeforePickup = job.status === PROBLEM && job.previousStatus !== PICKED_UP;
  return (isAtRisk(job, now) || hasProblemBeforePickup) && getMinutesUntilPickup(job, now) > 0;
}

function getReleaseChanges({ job, now }) {
  return {
    ...CLEARED_PROBLEM,
    status: OPEN,
    driverId: null,
    takenAt: null,
    arrivalConfirmedAt: null,
    waitingSince: null,
    termsChangedAt: null,
    releasedAt: now,
    releaseCount: job.releaseCount + 1,
  };
}

/** The state machine. The backend's guards and the app's buttons both read this table. */
const TRANSITIONS = [
  { type: JobEventType.EDITED, actor: POSTER, from: [OPEN, TAKEN], getChanges: () => ({}) },
  {
    type: JobEventType.TAKEN,
    actor: DRIVER,
    from: [OPEN],
    getChanges: ({ event, now }) => ({
      status: TAKEN,
      driverId: event.actorId,
      takenAt: now,
      offeredDriverId: null,
      offerExpiresAt: null,
    }),
  },
  {
    type: JobEventType.ARRIVING,
    actor: DRIVER,
    from: [TAKEN],
    guard: isConfirmationOpen,
    guardErrorCode: 'confirm_too_early',
    getChanges: ({ now }) => ({ status: ARRIVING, arrivalConfirmedAt: now }),
  },
  { type: JobEventType.EN_ROUTE, actor: DRIVER, from: [ARRIVING], getChanges: () => ({ status: EN_ROUTE }) },
  {
    type: JobEventType.AT_PICKUP,
    actor: DRIVER,
    from: [EN_ROUTE],
    guard: (job) => !job.waitingSince,
    getChanges: ({ event }) => ({ waitingSince: event.at }),
  },
  { type: JobEventType.PICKED_UP, actor: DRIVER, from: [EN_ROUTE], getChanges: () => ({ status: PICKED_UP }) },
  { type: JobEventType.DROPPED_OFF, actor: DRIVER, from: [PICKED_UP], getChanges: () => ({ status: COMPLETED }) },
  {
    type: JobEventType.PROBLEM,
    actor: DRIVER,
    from: [TAKEN, ARRIVING, EN_ROUTE, PICKED_UP],
    getChanges: ({ job, event }) => ({
      status: PROBLEM,
      previousStatus: job.status,
      problemReasonCode: event.reasonCode ?? ReasonCode.OTHER,
    }),
  },
  {
    type: JobEventType.RESUMED,
    actor: DRIVER,
    from: [PROBLEM],
    getChanges: ({ job }) => ({ ...CLEARED_PROBLEM, status: job.previousStatus }),
  },
  {
    type: JobEventType.DELAYED,
    actor: POSTER,
    from: [ARRIVING, EN_ROUTE],
    getChanges: ({ event, now }) => ({ pickupAt: event.pickupAt, termsChangedAt: now }),
  },
  {
    type: JobEventType.RELEASED_AUTO,
    actor: MONITOR,
    from: [TAKEN, PROBLEM],
    guard: isReleaseDue,
    getChanges: getReleaseChanges,
  },
  {
    type: JobEventType.RELEASED_MANUAL,
    actor: DRIVER,
    from: [TAKEN, ARRIVING, EN_ROUTE],
    getChanges: getReleaseChanges,
  },
  {
    type: JobEventType.RELEASED_MANUAL,
    actor: POSTER,
    from: [ARRIVING, PROBLEM],
    guard: canReplaceDriver,
    getChanges: getReleaseChanges,
  },
  {
    type: JobEventType.CANCELLED,
    actor: POSTER,
    from: [OPEN, TAKEN, ARRIVING, EN_ROUTE, PROBLEM],
    getChanges: () => ({ ...CLEARED_PROBLEM, status: CANCELLED, offeredDriverId: null, offerExpiresAt: null }),
  },
];

function findTransition({ type, actor }) {
  return TRANSITIONS.find((transition) => transition.type === type && transition.actor === actor);
}

/** Returns true if `event.actor` may record `event.type` in at least one status. */
export function isActorPermitted(event) {
  return findTransition(event) !== undefined;
}

/** Returns the error code that forbids `event`, a `{ type, actor }`, on `job` at `now`, or null if it is allowed. */
export function getTransitionError(job, event, now) {
  const transition = findTransition(event);
  if (!transition?.from.includes(job.status)) {
    return 'invalid_transition';
  }
  if (transition.guard && !transition.guard(job, now)) {
    return transition.guardErrorCode ?? 'invalid_transition';
  }
  return null;
}

export function canTransition(job, event, now) {
  return getTransitionError(job, event, now) === null;
}

/** Returns the job fields that an allowed `event` changes: `{ type, actor, at, actorId?, reasonCode?, pickupAt? }`. */
export function getTransitionChanges(job, event, now) {
  return findTransition(event).getChanges({ job, event, now });
}

export function isEvidenceRequired(eventType) {
  return eventType === JobEventType.DROPPED_OFF || eventType === JobEventType.PROBLEM;
}

/** The driver's stage buttons, in order. */
export const STAGE_EVENT_TYPES = [
  JobEventType.ARRIVING,
  JobEventType.EN_ROUTE,
  JobEventType.PICKED_UP,
  JobEventType.DROPPED_OFF,
];

/** Returns the stage event type that follows the status of `job`, or null. */
export function getNextStageType(job) {
  return STAGE_EVENT_TYPES.find((type) => findTransition({ type, actor: DRIVER }).from.includes(job.status)) ?? null;
}

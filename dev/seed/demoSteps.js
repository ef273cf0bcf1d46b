// A step is a job event with `offsetMinutes`, its time relative to the pickup that the job was posted with.
import { JobEventType } from '@kerbline/domain';

export const TAKE_STEP = { type: JobEventType.TAKEN, offsetMinutes: -600 };
export const CONFIRM_STEP = { type: JobEventType.ARRIVING, offsetMinutes: -150 };
export const DEPARTURE_STEPS = [TAKE_STEP, CONFIRM_STEP, { type: JobEventType.EN_ROUTE, offsetMinutes: -35 }];
export const WAITING_STEPS = [...DEPARTURE_STEPS, { type: JobEventType.AT_PICKUP, offsetMinutes: -8 }];

export const COMPLETION_STEPS = [
  ...WAITING_STEPS,
  { type: JobEventType.PICKED_UP, offsetMinutes: 6 },
  { type: JobEventType.DROPPED_OFF, offsetMinutes: 38 },
];

export const AUTOMATIC_RELEASE_STEPS = [TAKE_STEP, { type: JobEventType.RELEASED_AUTO, offsetMinutes: -60 }];

export function buildCancellationStep(offsetMinutes) {
  return { type: JobEventType.CANCELLED, offsetMinutes, reason: 'The guests changed their plans.' };
}

import { addMinutes, getLocalDate, JobEventType, MS_PER_MINUTE, ReasonCode } from '@kerbline/domain';
import {
  AUTOMATIC_RELEASE_STEPS,
  COMPLETION_STEPS,
  CONFIRM_STEP,
  DEPARTURE_STEPS,
  TAKE_STEP,
  WAITING_STEPS,
} from './demoSteps.js';
import { DEMO_TIME_ZONE } from './scheduledScenarios.js';

const ROUNDING_MS = 5 * MS_PER_MINUTE;

const NO_SHOW_STEP = {
  type: JobEventType.PROBLEM,
  offsetMinutes: 50,
  reasonCode: ReasonCode.PASSENGER_NO_SHOW,
  reason: 'The flight has landed, but nobody came to Arrivals. Called twice.',
};
const DISTANT_PICKUP_STEP = { type: JobEventType.PICKED_UP, offsetMinutes: 55, lat: 35.9066, lng: 14.4952 };

/** Returns the jobs that are under way around `now`, once per day. One driver's pickups are over 90 minutes apart. */
export function listLiveScenarios({ luke, nadia, owen, lanternBay }, now) {
  const roundedNow = Math.floor(now / ROUNDING_MS) * ROUNDING_MS;
  const delaySteps = [
    TAKE_STEP,
    { ...CONFIRM_STEP, offsetMinutes: -330 },
    { type: JobEventType.DELAYED, offsetMinutes: -260, pickupAt: addMinutes(roundedNow, 285) },
  ];
  const scenarios = [
    { name: 'completed', leadMinutes: -120, variant: 9, driver: luke, steps: COMPLETION_STEPS },
    { name: 'urgent', leadMinutes: 55, variant: 6, driver: owen, steps: AUTOMATIC_RELEASE_STEPS },
    { name: 'unconfirmed', leadMinutes: 180, variant: 0, driver: luke, steps: [{ ...TAKE_STEP, offsetMinutes: -285 }] },
    { name: 'offered', leadMinutes: 420, variant: 12, driver: luke, steps: [], offeredDriverId: luke.id },
    { name: 'no-show', leadMinutes: -105, variant: 2, driver: owen, steps: [...WAITING_STEPS, NO_SHOW_STEP] },
    { name: 'waiting', leadMinutes: -5, variant: 4, driver: owen, steps: WAITING_STEPS },
    { name: 'delayed', leadMinutes: 240, variant: 35, driver: owen, steps: delaySteps },
    { name: 'mismatch', leadMinutes: -70, variant: 1, driver: nadia, steps: [...DEPARTURE_STEPS, DISTANT_PICKUP_STEP] },
    { name: 'at risk', leadMinutes: 30, variant: 3, driver: nadia, steps: [TAKE_STEP, CONFIRM_STEP] },
  ];
  return scenarios.map(({ name, leadMinutes, ...scenario }) => ({
    ...scenario,
    key: `${getLocalDate(now, DEMO_TIME_ZONE)} ${name}`,
    poster: lanternBay,
    pickupAt: addMinutes(roundedNow, leadMinutes),
  }));
}

// These scenarios depend on their pickup date only, so a later start adds the missing days and repeats none.
import {
  addLocalDays,
  findZonedInstants,
  getLocalDate,
  getMinutesBetween,
  parseLocalDate,
  VehicleClass,
} from '@kerbline/domain';
import { AUTOMATIC_RELEASE_STEPS, buildCancellationStep, COMPLETION_STEPS, TAKE_STEP } from './demoSteps.js';

export const DEMO_TIME_ZONE = 'Europe/Malta';

const { SEDAN, VAN, MINIBUS, LUXURY } = VehicleClass;
const POOL_SLOTS = [
  { hour: 6, vehicleClass: VAN },
  { hour: 8, vehicleClass: SEDAN },
  { hour: 10, vehicleClass: VAN },
  { hour: 12, vehicleClass: LUXURY },
  { hour: 14, vehicleClass: VAN },
  { hour: 16, vehicleClass: SEDAN },
  { hour: 18, vehicleClass: VAN },
];

function listDays(now, firstOffset, lastOffset) {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) => {
    const date = addLocalDays(getLocalDate(now, DEMO_TIME_ZONE), firstOffset + index);
    return { date, dayNumber: parseLocalDate(date).diff(0, 'day') };
  });
}

function buildScenario({ lanternBay, bastion }, { date, dayNumber }, hour, overrides) {
  const variant = dayNumber * 7 + Math.floor(hour / 2);
  const time = [hour, ((variant * 7) % 12) * 5].map((value) => String(value).padStart(2, '0')).join(':');
  const [pickupAt] = findZonedInstants(date, time, DEMO_TIME_ZONE);
  const poster = variant % 3 === 0 ? bastion : lanternBay;
  // Spreads the postings over the interval from 2.5 to 12.5 hours ago.
  const postingAgeMinutes = 150 + ((variant * 137) % 600);
  return { key: `${date} ${hour}`, poster, variant, pickupAt, postingAgeMinutes, steps: [], ...overrides };
}

export function listPoolScenarios(users, now) {
  return listDays(now, 0, 3).flatMap((day) => {
    const slots =
      day.dayNumber % 3 === 0 ? [...POOL_SLOTS, { hour: 20, vehicleClass: MINIBUS, poster: users.luke }] : POOL_SLOTS;
    return slots.map(({ hour, ...overrides }) => buildScenario(users, day, hour, overrides));
  });
}

export function listUpcomingScenarios(users, now) {
  return listDays(now, 1, 6)
    .filter(({ dayNumber }) => dayNumber % 2 === 0)
    .map((day) => buildScenario(users, day, 21, { driver: users.luke }))
    .map((scenario) => ({
      ...scenario,
      steps: [{ ...TAKE_STEP, offsetMinutes: getMinutesBetween(scenario.pickupAt, now) - 900 }],
    }));
}

/** The hours are odd and those of the pool are even, so that a day's history does not reuse the keys of its pool. */
export function listHistoryScenarios(users, now) {
  const { luke, nadia, owen } = users;
  const recurringJobs = [
    { intervalDays: 1, hour: 9, driver: luke, steps: COMPLETION_STEPS },
    { intervalDays: 3, hour: 15, driver: luke, steps: COMPLETION_STEPS },
    { intervalDays: 4, hour: 11, driver: nadia, steps: COMPLETION_STEPS },
    { intervalDays: 5, hour: 13, driver: owen, steps: COMPLETION_STEPS },
    { intervalDays: 14, hour: 19, driver: luke, steps: [TAKE_STEP, buildCancellationStep(-200)] },
    { intervalDays: 29, hour: 5, driver: luke, steps: [...AUTOMATIC_RELEASE_STEPS, buildCancellationStep(-30)] },
  ];
  return listDays(now, -30, -1).flatMap((day) =>
    recurringJobs
      .filter(({ intervalDays }) => day.dayNumber % intervalDays === 0)
      .map(({ hour, driver, steps }) => buildScenario(users, day, hour, { driver, steps })),
  );
}

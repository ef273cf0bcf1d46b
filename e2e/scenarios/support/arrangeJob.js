import { addMinutes, getPickupPoint, subtractMinutes } from '@kerbline/domain';
import { PREVIEW_START_TIME } from '../../support/preview.js';

const POSTING_AGE_MINUTES = 200;
const AGE_MINUTES_BY_STAGE = { taken: 170, arriving: 100, en_route: 30, at_pickup: 12, picked_up: 4 };
const STAGES = Object.keys(AGE_MINUTES_BY_STAGE);

/**
 * Posts a job for a new agency, `leadMinutes` after the preview's start time, and advances it to `stage` with a new
 * driver. Its history is in the past: a clock beyond the start time would make the monitor change the demo jobs.
 * Resolves to `{ job, agency, driver }`.
 */
export async function arrangeJob(backend, { stage, leadMinutes = 290, agencyFields, driverFields, ...jobFields } = {}) {
  const [agency, driver] = await Promise.all([
    backend.registerAgency(agencyFields),
    backend.registerDriver(driverFields),
  ]);
  await backend.setClock(subtractMinutes(PREVIEW_START_TIME, POSTING_AGE_MINUTES));
  let job = await backend.postJob(agency, {
    pickupAt: addMinutes(PREVIEW_START_TIME, leadMinutes),
    flightNumber: 'KM 101',
    ...jobFields,
  });

  for (const type of STAGES.slice(0, STAGES.indexOf(stage) + 1)) {
    const at = subtractMinutes(PREVIEW_START_TIME, AGE_MINUTES_BY_STAGE[type]);
    await backend.setClock(at);
    job = await (type === 'taken'
      ? backend.takeJob(driver, job)
      : backend.sendEvent(driver, job, { type, at, ...getPickupPoint(job) }));
  }
  await backend.setClock(PREVIEW_START_TIME);
  return { job, agency, driver };
}

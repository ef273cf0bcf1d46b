// Runs a scenario through the backend's own use cases, so that demo data obeys every rule.
import { randomUUID } from 'node:crypto';
import { confirmFeePayment } from '@kerbline/backend/src/dispatch/confirmFeePayment.js';
import { createFeePayment } from '@kerbline/backend/src/dispatch/createFeePayment.js';
import { releaseUnconfirmedJobs } from '@kerbline/backend/src/dispatch/deadlines.js';
import { recordEvent } from '@kerbline/backend/src/dispatch/recordEvent.js';
import { recordLocation } from '@kerbline/backend/src/dispatch/recordLocation.js';
import { uploadEvidence } from '@kerbline/backend/src/evidence/uploadEvidence.js';
import { postJob } from '@kerbline/backend/src/jobs/postJob.js';
import {
  Actor,
  addMinutes,
  getDropoffPoint,
  getPickupPoint,
  isActorPermitted,
  isEvidenceRequired,
  isUnderway,
  JobEventType,
  ReasonCode,
  subtractMinutes,
} from '@kerbline/domain';
import { ACCEPTED_CARD_NUMBER } from '../fakes/gateways/fakeFeeGateway.js';
import { renderDemoPhoto } from './demoPhotos.js';
import { buildTripFields } from './demoTrips.js';

const DEPOT_POSITION = { lat: 35.8897, lng: 14.4697 };
const POSTING_TO_FIRST_STEP_MINUTES = 25;

function getStagePosition(job, type) {
  if (type === JobEventType.DROPPED_OFF) {
    return getDropoffPoint(job);
  }
  return [JobEventType.ARRIVING, JobEventType.EN_ROUTE].includes(type) ? DEPOT_POSITION : getPickupPoint(job);
}

async function takeJob(context, driver, job) {
  const { payment } = await createFeePayment(context, { driverId: driver.id, jobId: job.id, jobVersion: job.version });
  context.gateways.fee.submitCard(payment.providerIntentId, ACCEPTED_CARD_NUMBER);
  await confirmFeePayment(context, driver, payment.id);
}

async function recordStage(context, driver, job, fields) {
  const event = { ...getStagePosition(job, fields.type), ...fields };
  const { id: eventId, type, lat, lng, at } = event;
  if (isEvidenceRequired(type)) {
    const photo = await renderDemoPhoto(type);
    await uploadEvidence(context, driver, job.id, { id: randomUUID(), eventId, takenAt: at, lat, lng, photo });
  }
  if (isUnderway(await recordEvent(context, driver, job.id, event))) {
    await recordLocation(context, driver, job.id, { lat, lng, at });
  }
}

/** Sets the adjustable `context.clock` to the time of the step, and records its event. */
export async function runStep(context, { job, poster, driver }, { offsetMinutes, ...fields }) {
  const at = addMinutes(job.pickupAt, offsetMinutes);
  const event = { id: randomUUID(), at, reasonCode: ReasonCode.OTHER, ...fields };
  context.clock.setTime(at);
  if (event.type === JobEventType.TAKEN) {
    await takeJob(context, driver, job);
  } else if (event.type === JobEventType.RELEASED_AUTO) {
    await releaseUnconfirmedJobs(context);
  } else if (isActorPermitted({ type: event.type, actor: Actor.DRIVER })) {
    await recordStage(context, driver, job, event);
  } else {
    await recordEvent(context, poster, job.id, event);
  }
}

function getPostingTime({ pickupAt, steps: [firstStep], postingAgeMinutes = 0 }, now) {
  if (firstStep) {
    return addMinutes(pickupAt, firstStep.offsetMinutes - POSTING_TO_FIRST_STEP_MINUTES);
  }
  return subtractMinutes(now, postingAgeMinutes);
}

export async function runScenario(context, scenario, now) {
  const { id, poster, driver, variant, pickupAt, steps, offeredDriverId } = scenario;
  const tripFields = buildTripFields(variant, scenario.vehicleClass ?? driver.vehicle.vehicleClass);
  context.clock.setTime(getPostingTime(scenario, now));
  const { job } = await postJob(context, poster, { ...tripFields, id, pickupAt, offeredDriverId });
  for (const step of steps) {
    await runStep(context, { job, poster, driver }, step);
  }
}

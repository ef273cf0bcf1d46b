// A transfer is `{ job, poster, driver }`, where `job` is the response to the last request that changed it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getDropoffPoint, getNextStageType, getPickupPoint, isEvidenceRequired } from '@kerbline/domain';
import { ACCEPTED_CARD_NUMBER } from '../../../../dev/fakes/gateways/fakeFeeGateway.js';
import { registerAgency, registerDriver } from './accountBuilders.js';
import { AIRPORT, buildImage, buildJobFields } from './jobBuilders.js';
import { START_TIME } from './testContext.js';

/** Stops a test at the arrangement that failed. */
export function getSuccessBody({ status, body }) {
  assert.ok(status < 300, `Expected a successful response, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export function postJob(context, poster, overrides) {
  return context.sendRequest('POST', '/jobs', { user: poster, body: buildJobFields(overrides) });
}

/** Posts one job for each of `overridesList` as a new agency, and returns their ids. */
export async function postJobs(context, ...overridesList) {
  const poster = await registerAgency(context);
  const responses = await Promise.all(overridesList.map((overrides) => postJob(context, poster, overrides)));
  return responses.map((response) => getSuccessBody(response).id);
}

export function editJob(context, poster, job, changes) {
  return context.sendRequest('PATCH', `/jobs/${job.id}`, { user: poster, body: { version: job.version, ...changes } });
}

export async function fetchResource(context, user, url, query) {
  return getSuccessBody(await context.sendRequest('GET', url, { user, query }));
}

export function fetchJob(context, user, job) {
  return fetchResource(context, user, `/jobs/${job.id}`);
}

export async function fetchListIds(context, user, url, query) {
  return (await fetchResource(context, user, url, query)).items.map(({ id }) => id);
}

export async function fetchNotifications(context, user, kind) {
  return (await fetchResource(context, user, '/notifications')).items.filter((item) => item.kind === kind);
}

export function createPayment(context, driver, job) {
  return context.sendRequest('POST', `/jobs/${job.id}/fee-payments`, { user: driver, body: { version: job.version } });
}

/** Creates a payment and submits a card for it, without confirming it. */
export async function payFee(context, driver, job, cardNumber = ACCEPTED_CARD_NUMBER) {
  const payment = getSuccessBody(await createPayment(context, driver, job));
  if (payment.providerIntentId) {
    context.gateways.fee.submitCard(payment.providerIntentId, cardNumber);
  }
  return payment;
}

export function confirmPayment(context, driver, payment) {
  return context.sendRequest('POST', `/fee-payments/${payment.id}/confirm`, { user: driver });
}

export async function takeJob(context, driver, job) {
  return confirmPayment(context, driver, await payFee(context, driver, job));
}

export async function uploadPhoto(context, driver, job, { photo, ...overrides } = {}) {
  const body = new FormData();
  const fields = { id: randomUUID(), eventId: randomUUID(), takenAt: START_TIME, ...overrides };
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('photo', new Blob([photo ?? (await buildImage().jpeg().toBuffer())]), 'photo.jpg');
  return context.sendRequest('POST', `/jobs/${job.id}/evidence`, { user: driver, body });
}

export function sendEvent(context, user, job, fields) {
  const position = fields.type === 'dropped_off' ? getDropoffPoint(job) : getPickupPoint(job);
  const body = { id: randomUUID(), at: context.clock.now(), reason: 'Plans changed', ...position, ...fields };
  return context.sendRequest('POST', `/jobs/${job.id}/events`, { user, body });
}

/** Sends a driver's event, preceded by a photo if it requires one. */
export async function reportStage(context, driver, job, fields) {
  const id = randomUUID();
  if (isEvidenceRequired(fields.type)) {
    getSuccessBody(await uploadPhoto(context, driver, job, { eventId: id }));
  }
  return sendEvent(context, driver, job, { id, ...fields });
}

export function sendLocation(context, driver, job, overrides) {
  const body = { ...AIRPORT, at: context.clock.now(), ...overrides };
  return context.sendRequest('PUT', `/jobs/${job.id}/location`, { user: driver, body });
}

/** Returns a transfer whose job has advanced to `status`. Users that `overrides` does not name are registered. */
export async function createTransfer(context, status, { poster, driver, ...overrides } = {}) {
  const users = {
    poster: poster ?? (await registerAgency(context)),
    driver: driver ?? (await registerDriver(context)),
  };
  let job = getSuccessBody(await postJob(context, users.poster, overrides));
  if (status !== 'open') {
    job = getSuccessBody(await takeJob(context, users.driver, job));
  }
  while (job.status !== status) {
    job = getSuccessBody(await reportStage(context, users.driver, job, { type: getNextStageType(job) }));
  }
  return { ...users, job };
}

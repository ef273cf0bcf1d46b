import { randomUUID } from 'node:crypto';
import {
  buildRegistration,
  buildVehicle,
  registerAccount,
  requestPasswordReset,
  saveVehicle,
} from '../../support/accountBuilders.js';
import { createFleet, fetchFleet } from '../../support/fleetBuilders.js';
import { AIRPORT, buildJobFields, PICKUP_AT } from '../../support/jobBuilders.js';
import { createTransfer, getSuccessBody, uploadPhoto } from '../../support/jobRequests.js';
import { IBAN } from '../../support/payoutBuilders.js';
import { listRows, START_TIME } from '../../support/testContext.js';
import { deleteJobRows } from '../systemState.js';

function buildCommonValues() {
  return {
    ...buildRegistration(),
    ...buildVehicle(),
    ...buildJobFields({ pickupAt: PICKUP_AT.toISOString() }),
    ...AIRPORT,
    eventId: randomUUID(),
    type: 'at_pickup',
    reason: 'Plans changed',
    at: START_TIME,
    takenAt: START_TIME,
    stop: 'pickup',
    query: 'Valletta',
    holderName: 'Luke Borg',
    iban: IBAN,
  };
}

async function requestResetToken(context) {
  const { email } = await registerAccount(context);
  await requestPasswordReset(context, email);
  return { token: /token=(\S+)/.exec(context.gateways.mail.sentMessages.at(-1).text)[1] };
}

/** Returns `arrangeValidValues(operation)`, which resolves to values with which the operation succeeds once. */
export async function createValidValueSource(context) {
  const { poster, driver } = await createFleet(context);
  const { inviteCode } = await fetchFleet(context, poster);

  async function arrangeJob(status, user) {
    await deleteJobRows(context.database);
    // An earlier request may have changed the vehicle.
    await saveVehicle(context, driver);
    const { job } = await createTransfer(context, status, { poster, driver });
    return { user, pathId: job.id, version: job.version };
  }

  async function arrangePayment() {
    await arrangeJob('taken');
    const [payment] = await listRows(context, 'feePayments');
    return { pathId: payment.id };
  }

  async function arrangePhoto() {
    const { pathId } = await arrangeJob('taken');
    return { pathId: getSuccessBody(await uploadPhoto(context, driver, { id: pathId })).id };
  }

  const arrangeActiveJob = () => arrangeJob('en_route', driver);
  const arrangersByOperation = {
    'POST /auth/login': () => ({ email: driver.email }),
    'POST /auth/reset': () => requestResetToken(context),
    'POST /me/fleet-memberships': () => ({ inviteCode }),
    'DELETE /me/fleet-memberships/{id}': () => ({ pathId: poster.id }),
    'DELETE /me/fleet/drivers/{id}': () => ({ user: poster, pathId: driver.id }),
    'GET /me/posted-jobs': () => ({ user: poster }),
    'GET /jobs/{id}': arrangeActiveJob,
    'PATCH /jobs/{id}': () => arrangeJob('open', poster),
    'DELETE /jobs/{id}/offer': () => arrangeJob('open', poster),
    'POST /jobs/{id}/fee-payments': () => arrangeJob('open', driver),
    'POST /fee-payments/{id}/confirm': arrangePayment,
    'POST /jobs/{id}/events': arrangeActiveJob,
    'POST /jobs/{id}/evidence': arrangeActiveJob,
    'PUT /jobs/{id}/location': arrangeActiveJob,
    'GET /jobs/{id}/return-jobs': arrangeActiveJob,
    'GET /jobs/{id}/next-stop-route': arrangeActiveJob,
    'GET /evidence/{id}/photo': arrangePhoto,
  };

  return async function arrangeValidValues({ name }) {
    return { ...buildCommonValues(), user: driver, ...(await arrangersByOperation[name]?.()) };
  };
}

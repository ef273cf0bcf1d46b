import { registerAgency, registerDriver } from './accountBuilders.js';
import {
  confirmPayment,
  createTransfer,
  getSuccessBody,
  payFee,
  sendEvent,
  sendLocation,
  uploadPhoto,
} from './jobRequests.js';

/** Returns a job that one driver released and another has picked up, with one user for each relation to it. */
export async function createReassignedJob(context) {
  const { job, poster, driver: formerDriver } = await createTransfer(context, 'taken');
  const formerEvidence = getSuccessBody(await uploadPhoto(context, formerDriver, job));
  const releasedJob = getSuccessBody(await sendEvent(context, formerDriver, job, { type: 'released_manual' }));

  const [assignedDriver, otherDriver, otherAgency] = await Promise.all([
    registerDriver(context),
    registerDriver(context),
    registerAgency(context),
  ]);
  const payment = await payFee(context, assignedDriver, releasedJob);
  await confirmPayment(context, assignedDriver, payment);
  for (const type of ['arriving', 'en_route', 'at_pickup', 'picked_up']) {
    getSuccessBody(await sendEvent(context, assignedDriver, job, { type }));
  }
  await sendLocation(context, assignedDriver, job);
  const evidence = getSuccessBody(await uploadPhoto(context, assignedDriver, job));

  const viewers = { otherDriver, formerDriver, assignedDriver, poster, otherAgency };
  return { job, payment, evidence, formerEvidence, viewers };
}

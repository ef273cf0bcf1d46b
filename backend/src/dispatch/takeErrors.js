import { TAKE_CUTOFF_MINUTES } from '@kerbline/domain';
import { ConflictError } from '../http/errors.js';

const MESSAGES_BY_CODE = {
  deletion_requested: 'The driver requested deletion and cannot take jobs',
  job_already_taken: 'Job already taken',
  job_unavailable: 'The job is cancelled, past its pickupAt or offered to another driver',
  job_changed: 'The job has another version than the one in the request',
  driver_is_poster: 'The driver is the poster of the job',
  pickup_too_soon: `pickupAt is less than ${TAKE_CUTOFF_MINUTES} minutes away`,
  vehicle_required: 'The driver has no vehicle',
  vehicle_class_mismatch: "The vehicleClass of the job differs from that of the driver's vehicle",
  insufficient_seats: "The job has more passengers than the driver's vehicle has seats",
  schedule_overlap: "The job overlaps one of the driver's unfinished jobs",
};

/** `errorCode` comes from the domain's getTakeError. */
export function createTakeError(errorCode) {
  return new ConflictError(errorCode, MESSAGES_BY_CODE[errorCode]);
}

export function createIncompletePaymentError(paymentId) {
  return new ConflictError('payment_incomplete', `No card was charged for fee payment "${paymentId}"`);
}

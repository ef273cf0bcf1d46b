import { z } from 'zod';
import { JobEventType, PaymentMethod, ReasonCode, VehicleClass } from '../enums.js';
import { CURRENCIES, MAX_AMOUNT } from '../money.js';
import {
  addressSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  normalizeAsciiInput,
  notesSchema,
  phoneSchema,
} from './fieldSchemas.js';

export const MAX_PASSENGER_COUNT = 20;
export const MAX_LUGGAGE_COUNT = 30;
export const MAX_PHOTOS_PER_ASSIGNMENT = 20;
const MAX_FLIGHT_NUMBER_LENGTH = 16;

const SERVER_EVENT_TYPES = [JobEventType.POSTED, JobEventType.EDITED, JobEventType.TAKEN, JobEventType.RELEASED_AUTO];
const CLIENT_EVENT_TYPES = Object.values(JobEventType).filter((type) => !SERVER_EVENT_TYPES.includes(type));

/** The fields that a poster enters. jobEditing.js has the rules that span several fields or need the clock. */
export const jobFieldsSchema = z.object({
  pickupAddress: addressSchema,
  pickupArea: createOptionalSchema(nameSchema),
  pickupLat: latitudeSchema,
  pickupLng: longitudeSchema,
  dropoffAddress: addressSchema,
  dropoffArea: createOptionalSchema(nameSchema),
  dropoffLat: latitudeSchema,
  dropoffLng: longitudeSchema,
  pickupAt: instantSchema,
  passengers: z.int().min(1).max(MAX_PASSENGER_COUNT),
  luggage: z.int().min(0).max(MAX_LUGGAGE_COUNT),
  vehicleClass: z.enum(VehicleClass),
  earnings: z.int().min(1, 'amount_not_positive').max(MAX_AMOUNT, 'amount_too_large'),
  fee: z.int().min(0).max(MAX_AMOUNT, 'amount_too_large'),
  currency: z.enum(CURRENCIES),
  paymentMethod: z.enum(PaymentMethod),
  passengerName: nameSchema,
  passengerPhone: createOptionalSchema(phoneSchema),
  flightNumber: createOptionalSchema(
    z
      .string()
      .overwrite(normalizeAsciiInput)
      .toUpperCase()
      .pipe(createTextSchema(MAX_FLIGHT_NUMBER_LENGTH, 'flight_number_too_long')),
  ),
  notes: createOptionalSchema(notesSchema),
});

export const newJobSchema = jobFieldsSchema.extend({ id: idSchema, offeredDriverId: idSchema.nullish() });

export const jobEditSchema = jobFieldsSchema.partial().extend({ version: z.int() });

function hasRequiredReason({ type, reason, reasonCode }) {
  const isReasonRequired = type === JobEventType.PROBLEM || type === JobEventType.RELEASED_MANUAL;
  return !isReasonRequired || Boolean(reason) || reasonCode !== ReasonCode.OTHER;
}

export const jobEventSchema = z
  .object({
    id: idSchema,
    assignmentId: idSchema.nullish(),
    type: z.enum(CLIENT_EVENT_TYPES),
    at: instantSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    reason: createOptionalSchema(notesSchema),
    reasonCode: z.enum(ReasonCode).default(ReasonCode.OTHER),
    pickupAt: instantSchema.optional(),
  })
  .refine(hasRequiredReason, { path: ['reason'], error: 'required' })
  .refine((event) => event.type !== JobEventType.DELAYED || Boolean(event.pickupAt), {
    path: ['pickupAt'],
    error: 'required',
  });

export const driverLocationSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema, at: instantSchema });

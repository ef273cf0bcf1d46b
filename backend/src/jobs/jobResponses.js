import {
  Actor,
  AttentionReason,
  FeeOutcome,
  JobEventType,
  JobStatus,
  PaymentMethod,
  PostedTab,
  ReasonCode,
  VehicleClass,
} from '@kerbline/domain';
import { z } from 'zod';
import { createPageResponseSchema, timestampSchema } from '../http/commonSchemas.js';

const nullableTextSchema = z.string().nullable();
const nullableTimestampSchema = timestampSchema.nullable();
const coordinatesShape = { lat: z.number().nullable(), lng: z.number().nullable() };

/** The columns that every viewer of a job sees. */
const publicFieldsSchema = z.object({
  id: z.guid(),
  version: z.int(),
  posterId: z.guid(),
  driverId: z.guid().nullable(),
  offeredDriverId: z.guid().nullable(),
  offerExpiresAt: nullableTimestampSchema,
  pickupAddress: z.string(),
  pickupArea: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  dropoffAddress: z.string(),
  dropoffArea: z.string(),
  dropoffLat: z.number(),
  dropoffLng: z.number(),
  distanceKm: z.number(),
  durationMinutes: z.int(),
  isDistanceApproximate: z.boolean(),
  pickupAt: timestampSchema,
  tz: z.string(),
  passengers: z.int(),
  luggage: z.int(),
  vehicleClass: z.enum(VehicleClass),
  notes: nullableTextSchema,
  flightNumber: nullableTextSchema,
  earnings: z.int(),
  fee: z.int(),
  currency: z.string(),
  paymentMethod: z.enum(PaymentMethod),
  status: z.enum(JobStatus),
  takenAt: nullableTimestampSchema,
  arrivalConfirmedAt: nullableTimestampSchema,
  releasedAt: nullableTimestampSchema,
  releaseCount: z.int(),
  updatedAt: timestampSchema,
});

export const PUBLIC_JOB_FIELDS = Object.keys(publicFieldsSchema.shape);

const posterSchema = z.object({ displayName: nullableTextSchema, companyName: nullableTextSchema });
const poolJobSchema = publicFieldsSchema.extend({ poster: posterSchema });

const participantJobSchema = publicFieldsSchema.extend({
  poster: posterSchema.extend({ phone: nullableTextSchema.optional() }),
  driver: z
    .object({
      displayName: nullableTextSchema,
      plate: nullableTextSchema,
      vehicleModel: nullableTextSchema,
      phone: nullableTextSchema.optional(),
    })
    .optional(),
  passengerName: nullableTextSchema.optional(),
  passengerPhone: nullableTextSchema.optional(),
  offeredDriverName: nullableTextSchema.optional(),
  assignmentId: z.guid().nullish(),
  previousStatus: z.enum(JobStatus).nullish(),
  problemReasonCode: z.enum(ReasonCode).nullish(),
  mismatchEventType: z.enum(JobEventType).nullish(),
  waitingSince: nullableTimestampSchema.optional(),
  termsChangedAt: nullableTimestampSchema.optional(),
});

const eventSchema = z.object({
  id: z.guid(),
  jobId: z.guid(),
  actorId: z.guid().nullable(),
  actor: z.enum(Actor),
  type: z.enum(JobEventType),
  at: timestampSchema,
  receivedAt: timestampSchema,
  ...coordinatesShape,
  reason: nullableTextSchema,
  reasonCode: z.enum(ReasonCode).nullable(),
  pickupAt: nullableTimestampSchema,
  waitedMinutes: z.int().nullable(),
  hasLocationMismatch: z.boolean(),
  distanceMeters: z.int().nullable(),
  isLate: z.boolean(),
});

export const evidenceResponseSchema = z.object({
  id: z.guid(),
  jobId: z.guid(),
  eventId: z.guid(),
  uploaderId: z.guid(),
  storageKey: z.string(),
  ...coordinatesShape,
  takenAt: timestampSchema,
  uploadState: z.string(),
  isLate: z.boolean(),
});

const assignmentSchema = z.object({
  id: z.guid(),
  takenAt: timestampSchema,
  endedAt: nullableTimestampSchema,
  endEventType: z.enum(JobEventType).nullable(),
  endedBy: z.enum(Actor).nullable(),
  feeOutcome: z.enum(FeeOutcome).nullable(),
  fee: z.int(),
  currency: z.string(),
});

export const jobDetailResponseSchema = participantJobSchema.extend({
  routePolyline: nullableTextSchema,
  lastLocation: z.object({ lat: z.number(), lng: z.number(), at: timestampSchema }).nullable(),
  events: z.array(eventSchema),
  evidence: z.array(evidenceResponseSchema),
  assignment: assignmentSchema.nullable(),
});

function createCountsSchema(enumeration) {
  return z.object(Object.fromEntries(Object.values(enumeration).map((value) => [value, z.int()])));
}

export const poolResponseSchema = createPageResponseSchema(poolJobSchema);
export const driverJobsResponseSchema = createPageResponseSchema(participantJobSchema);
export const postedJobsResponseSchema = driverJobsResponseSchema.extend({
  tabCounts: createCountsSchema(PostedTab),
  attentionCounts: createCountsSchema(AttentionReason),
});

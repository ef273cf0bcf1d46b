import { z } from 'zod';
import { Language, Role, VehicleClass } from '../enums.js';
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  ibanSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PASSWORD_LENGTH,
  nameSchema,
  passwordSchema,
  phoneSchema,
} from './fieldSchemas.js';

const MAX_SEAT_COUNT = 60;
export const MAX_ALERT_RADIUS_KM = 500;
const MAX_PLATE_LENGTH = 20;
const MAX_TOKEN_LENGTH = 512;

export const registrationSchema = z
  .object({
    email: emailSchema,
    password: passwordSchema,
    role: z.enum(Role),
    displayName: nameSchema,
    phone: phoneSchema,
    companyName: createOptionalSchema(nameSchema),
    language: z.enum(Language).default(Language.ENGLISH),
  })
  .refine((account) => account.role !== Role.AGENCY || Boolean(account.companyName), {
    path: ['companyName'],
    error: 'required',
    // Also runs when other fields are invalid, so that a form shows all of its errors at once.
    when: ({ value }) => Boolean(value),
  });

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH, 'password_too_long'),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({ token: z.string().max(MAX_TOKEN_LENGTH), password: passwordSchema });

export const alertAreaSchema = z.object({
  name: createOptionalSchema(nameSchema),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusKm: z.number().positive().max(MAX_ALERT_RADIUS_KM),
});

export const profileChangesSchema = z
  .object({
    displayName: nameSchema,
    phone: phoneSchema,
    companyName: nameSchema,
    whatsappOptIn: z.boolean(),
    pushToken: z.string().min(1).max(MAX_TOKEN_LENGTH).nullable(),
    language: z.enum(Language),
    alertArea: alertAreaSchema.nullable(),
  })
  .partial();

export const vehicleSchema = z.object({
  plate: z
    .string()
    .overwrite((plate) => plate.replace(/\s+/g, ' ').toUpperCase())
    .pipe(createTextSchema(MAX_PLATE_LENGTH, 'plate_too_long')),
  model: nameSchema,
  vehicleClass: z.enum(VehicleClass),
  seats: z.int('invalid_seat_count').min(1, 'invalid_seat_count').max(MAX_SEAT_COUNT, 'invalid_seat_count'),
});

export const payoutAccountSchema = z.object({ holderName: nameSchema, iban: ibanSchema });

export const fleetMembershipSchema = z.object({ inviteCode: createTextSchema(32, 'invalid_invite_code') });

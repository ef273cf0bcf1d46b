import { Language, Role, VehicleClass } from '@kerbline/domain';
import { z } from 'zod';

export const vehicleResponseSchema = z.object({
  id: z.guid(),
  ownerId: z.guid(),
  plate: z.string(),
  model: z.string(),
  vehicleClass: z.enum(VehicleClass),
  seats: z.int(),
});

export const userResponseSchema = z.object({
  id: z.guid(),
  email: z.string(),
  role: z.enum(Role),
  displayName: z.string(),
  phone: z.string(),
  companyName: z.string().nullable(),
  language: z.enum(Language),
  whatsappOptIn: z.boolean(),
  pushToken: z.string().nullable(),
  deletionRequestedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  vehicle: vehicleResponseSchema.nullable(),
});

export const sessionResponseSchema = z.object({ token: z.string(), user: userResponseSchema });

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

export const fleetMembershipResponseSchema = z.object({ agencyId: z.guid(), companyName: z.string() });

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
  isWhatsappAvailable: z.boolean(),
  alertArea: z
    .object({ name: z.string().nullable(), lat: z.number(), lng: z.number(), radiusKm: z.number() })
    .nullable(),
  fleets: z.array(fleetMembershipResponseSchema),
});

export const sessionResponseSchema = z.object({ token: z.string(), user: userResponseSchema });

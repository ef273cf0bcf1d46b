import { fleetMembershipSchema, JobStatus, Role } from '@kerbline/domain';
import { z } from 'zod';
import { fleetMembershipResponseSchema, vehicleResponseSchema } from '../accounts/accountResponses.js';
import { getFleet, joinFleet, regenerateInviteCode } from './fleets.js';

const fleetResponseSchema = z.object({
  inviteCode: z.string(),
  drivers: z.array(
    z.object({
      id: z.guid(),
      displayName: z.string(),
      vehicle: vehicleResponseSchema.nullable(),
      jobStatus: z.enum(JobStatus).nullable(),
    }),
  ),
});

export function registerFleetRoutes(app, context) {
  app.get('/me/fleet', {
    config: { role: Role.AGENCY },
    schema: { response: { 200: fleetResponseSchema } },
    handler: (request) => getFleet(context, request.user.id),
  });

  app.post('/me/fleet/invite-code', {
    config: { role: Role.AGENCY },
    schema: { response: { 200: fleetResponseSchema } },
    handler: (request) => regenerateInviteCode(context, request.user.id),
  });

  app.post('/me/fleet-memberships', {
    config: { role: Role.DRIVER },
    schema: { body: fleetMembershipSchema, response: { 201: fleetMembershipResponseSchema } },
    handler: async ({ user, body }, reply) => reply.code(201).send(await joinFleet(context, user.id, body.inviteCode)),
  });
}

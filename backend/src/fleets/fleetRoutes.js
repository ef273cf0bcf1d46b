import { fleetMembershipSchema, JobStatus, Role } from '@kerbline/domain';
import { z } from 'zod';
import { fleetMembershipResponseSchema, vehicleResponseSchema } from '../accounts/accountResponses.js';
import { emptyResponseSchema, idParamsSchema } from '../http/commonSchemas.js';
import { deleteMembership } from './fleetRepository.js';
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

  app.delete('/me/fleet/drivers/:id', {
    config: { role: Role.AGENCY },
    schema: { params: idParamsSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, params }, reply) => {
      await deleteMembership(context.database, { agencyId: user.id, driverId: params.id });
      return reply.code(204).send();
    },
  });

  app.post('/me/fleet-memberships', {
    config: { role: Role.DRIVER },
    schema: { body: fleetMembershipSchema, response: { 201: fleetMembershipResponseSchema } },
    handler: async ({ user, body }, reply) => reply.code(201).send(await joinFleet(context, user.id, body.inviteCode)),
  });

  app.delete('/me/fleet-memberships/:id', {
    config: { role: Role.DRIVER },
    schema: { params: idParamsSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, params }, reply) => {
      await deleteMembership(context.database, { agencyId: params.id, driverId: user.id });
      return reply.code(204).send();
    },
  });
}

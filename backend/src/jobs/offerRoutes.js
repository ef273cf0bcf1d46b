import { Role } from '@kerbline/domain';
import { emptyResponseSchema, idParamsSchema } from '../http/commonSchemas.js';
import { endMembership, endOffer } from './offers.js';

/** The requests that end offers: one job's, or all those that depend on a fleet membership. */
export function registerOfferRoutes(app, context) {
  app.delete('/jobs/:id/offer', {
    schema: { params: idParamsSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, params }, reply) => {
      await endOffer(context, user, params.id);
      return reply.code(204).send();
    },
  });

  app.delete('/me/fleet/drivers/:id', {
    config: { role: Role.AGENCY },
    schema: { params: idParamsSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, params }, reply) => {
      await endMembership(context, { agencyId: user.id, driverId: params.id });
      return reply.code(204).send();
    },
  });

  app.delete('/me/fleet-memberships/:id', {
    config: { role: Role.DRIVER },
    schema: { params: idParamsSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, params }, reply) => {
      await endMembership(context, { agencyId: params.id, driverId: user.id });
      return reply.code(204).send();
    },
  });
}

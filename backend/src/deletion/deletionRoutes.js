import { z } from 'zod';
import { userResponseSchema } from '../accounts/accountResponses.js';
import { getDeletionStatus, requestDeletion } from './requestDeletion.js';

const deletionStatusResponseSchema = z.object({
  openPostingCount: z.int(),
  unfinishedJobCount: z.int(),
  hasUnsettledMoney: z.boolean(),
  needsPayoutAccount: z.boolean(),
});

export function registerDeletionRoutes(app, context) {
  app.get('/me/deletion-status', {
    schema: { response: { 200: deletionStatusResponseSchema } },
    handler: ({ user }) => getDeletionStatus(context, user.id),
  });

  app.delete('/me', {
    schema: { response: { 202: userResponseSchema } },
    handler: async ({ user }, reply) => reply.code(202).send(await requestDeletion(context, user.id)),
  });
}

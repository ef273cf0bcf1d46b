import { payoutAccountSchema, Role } from '@kerbline/domain';
import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';
import { getPayoutAccount, savePayoutAccount } from './payoutAccounts.js';

const payoutAccountResponseSchema = z.object({
  userId: z.guid(),
  holderName: z.string(),
  iban: z.string().describe('Masked except for the last 4 characters'),
  verified: z.boolean(),
  updatedAt: timestampSchema,
});

export function registerPayoutAccountRoutes(app, context) {
  app.get('/me/payout-account', {
    config: { role: Role.DRIVER },
    schema: { response: { 200: payoutAccountResponseSchema } },
    handler: ({ user }) => getPayoutAccount(context, user.id),
  });

  app.put('/me/payout-account', {
    config: { role: Role.DRIVER },
    schema: { body: payoutAccountSchema, response: { 200: payoutAccountResponseSchema } },
    handler: ({ user, body }) => savePayoutAccount(context, user.id, body),
  });
}

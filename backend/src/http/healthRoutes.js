import { z } from 'zod';
import { isDatabaseReachable } from '../database/connection.js';
import { ServiceUnavailableError } from './errors.js';

const healthResponseSchema = z.object({ status: z.string() });

export function registerHealthRoutes(app, { database }) {
  app.get('/health', {
    config: { isPublic: true, isRateLimitExempt: true },
    schema: { response: { 200: healthResponseSchema } },
    handler: async () => {
      if (!(await isDatabaseReachable(database))) {
        throw new ServiceUnavailableError('The database is unreachable');
      }
      return { status: 'ok' };
    },
  });
}

import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from './errors.js';

const healthResponseSchema = z.object({ status: z.string() });

export function registerHealthRoutes(app, { database }) {
  app.get('/health', { config: { isPublic: true }, schema: { response: { 200: healthResponseSchema } } }, async () => {
    try {
      await sql`SELECT 1`.execute(database);
    } catch (error) {
      throw new ApiError(503, 'service_unavailable', `The database is unreachable (${error.code})`);
    }
    return { status: 'ok' };
  });
}

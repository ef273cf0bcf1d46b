import { idSchema } from '@kerbline/domain';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

/** Parses a number that arrives as text. Unlike z.coerce, it does not read blank text as 0. */
export function createNumericTextSchema(numberSchema) {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), numberSchema);
}

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: createNumericTextSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});

export const timestampSchema = z.string().meta({ format: 'date-time' });

export const emptyResponseSchema = z.null().describe('No content');

export function createPageResponseSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

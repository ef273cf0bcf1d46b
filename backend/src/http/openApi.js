import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const errorResponseSchema = z
  .object({ code: z.string(), message: z.string(), fieldErrors: z.record(z.string(), z.string()).optional() })
  .describe('Error');

const DOCUMENT_HEADER = {
  openapi: '3.1.0',
  info: { title: 'Kerbline API', version: '1.0.0' },
  components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
};

function transformRoute(routeDocument) {
  const { schema = {}, route } = routeDocument;
  const security = route.config?.isPublic ? [] : [{ sessionToken: [] }];
  const response = { ...schema.response, default: errorResponseSchema };
  return jsonSchemaTransform({ ...routeDocument, schema: { ...schema, security, response } });
}

/** Documents the routes that are registered after this call. */
export async function registerOpenApi(app) {
  await app.register(swagger, { openapi: DOCUMENT_HEADER, transform: transformRoute });
  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, async () => app.swagger());
}

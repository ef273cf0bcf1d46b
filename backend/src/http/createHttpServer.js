import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { handleError } from './errorHandler.js';
import { NotFoundError } from './errors.js';
import { compileSerializer, compileValidator } from './schemaCompilers.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;

function getRequestPath(request) {
  return request.url.split('?')[0];
}

// Query strings carry tokens, coordinates and search text, so the log has the path only.
function serializeRequest(request) {
  return { method: request.method, path: getRequestPath(request), clientAddress: request.ip };
}

export async function createHttpServer({ config, clock }) {
  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    logger: { level: config.logLevel, serializers: { req: serializeRequest } },
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async (request) => {
    throw new NotFoundError('Route', `${request.method} ${getRequestPath(request)}`);
  });
  await app.register(helmet);

  // The app derives its countdowns from this header, so it must follow the clock that the guards use.
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('date', clock.now().toUTCString());
    done();
  });
  return app;
}

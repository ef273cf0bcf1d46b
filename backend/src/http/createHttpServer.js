import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { handleError } from './errorHandler.js';
import { NotFoundError } from './errors.js';
import { compileSerializer, compileValidator } from './schemaCompilers.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;

// Long enough for a photo upload on a weak mobile connection.
const REQUEST_TIMEOUT_MS = 180_000;

// closeTimeout bounds how long an unresponsive client can delay a shutdown.
const WEBSOCKET_OPTIONS = { maxPayload: 4096, closeTimeout: 2000 };

function getRequestPath(request) {
  return request.url.split('?')[0];
}

// Query strings carry tokens, coordinates and search text, so the log has the path only.
function serializeRequest(request) {
  return { method: request.method, path: getRequestPath(request), clientAddress: request.ip };
}

// Drivers and SDKs attach SQL text, credentials and client secrets to their errors, so the log has these fields only.
function serializeError({ name, code, message, stack, cause }) {
  return { type: name, code, message, stack, cause: cause instanceof Error ? serializeError(cause) : undefined };
}

/** Many clients send a JSON Content-Type on every request, also without a body. */
function acceptEmptyJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
}

export async function createHttpServer({ config, clock }) {
  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: handleError,
    logger: { level: config.logLevel, serializers: { req: serializeRequest, err: serializeError } },
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async (request) => {
    throw new NotFoundError('Route', `${request.method} ${getRequestPath(request)}`);
  });
  acceptEmptyJsonBodies(app);
  await app.register(formbody);
  // That directive would break the password reset form on a plain HTTP development server. HSTS covers production.
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  // Its hook must run before authentication, or the socket of a rejected upgrade would stay open.
  await app.register(websocket, { options: WEBSOCKET_OPTIONS, errorHandler: (error, socket) => socket.terminate() });

  app.addHook('onSend', (request, reply, payload, done) => {
    // The app derives its countdowns from the Date header, so it must follow the clock that the guards use.
    reply.header('date', clock.now().toUTCString()).header('cache-control', 'no-store');
    done();
  });
  return app;
}

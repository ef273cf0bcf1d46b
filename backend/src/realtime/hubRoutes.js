import { randomUUID } from 'node:crypto';
import { ServiceUnavailableError } from '../http/errors.js';
import { createHub } from './createHub.js';

/** An upgrade sends no HTTP response. While attached, the response and its request would live as long as the socket. */
async function detachResponse(request, reply) {
  if (request.ws) {
    reply.raw.detachSocket(request.socket);
  }
}

/** The listener that @fastify/websocket adds would also keep the request in memory. */
function replaceErrorListener(socket) {
  socket.removeAllListeners('error').on('error', () => socket.terminate());
}

export function registerHubRoutes(app, { eventBus }) {
  const hub = createHub(eventBus);
  app.addHook('onClose', async () => hub.close());

  // A connected client stops polling, so the hub accepts none while it cannot receive events.
  async function assertEventBusConnected() {
    if (!eventBus.isConnected()) {
      throw new ServiceUnavailableError('The event bus at REDIS_URL is unavailable');
    }
  }

  // The connection id is never looked up, so the two requests of a client may reach different instances.
  app.post('/hubs/jobs/negotiate', { config: { acceptsQueryToken: true } }, async () => ({
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
  }));

  app.get('/hubs/jobs', {
    websocket: true,
    config: { acceptsQueryToken: true },
    preHandler: [assertEventBusConnected, detachResponse],
    handler: (socket, request) => {
      replaceErrorListener(socket);
      hub.addConnection(socket, request.user);
    },
  });
}

import { randomUUID } from 'node:crypto';
import { ServiceUnavailableError } from '../http/errors.js';
import { createHub } from './createHub.js';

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

  // An upgrade response has none of helmet's headers, but each socket would keep them in memory.
  app.get(
    '/hubs/jobs',
    { websocket: true, helmet: false, config: { acceptsQueryToken: true }, preHandler: assertEventBusConnected },
    (socket, request) => hub.addConnection(socket, request.user),
  );
}

import { Role } from '@kerbline/domain';
import { BusTopic } from './eventBus.js';
import { HubConnection } from './HubConnection.js';
import { formatInvocation, formatRecord, MessageType } from './hubProtocol.js';

const BATCH_INTERVAL_MS = 5;
const PING_INTERVAL_MS = 15_000;
const PING_FRAME = Buffer.from(formatRecord({ type: MessageType.PING }));

function isRecipient(user, { userIds, excludedUserIds }) {
  return userIds ? userIds.includes(user.id) : user.role === Role.DRIVER && !excludedUserIds.includes(user.id);
}

function buildFrame(events) {
  return Buffer.from(events.map(({ record }) => record).join(''));
}

/** Maps the id of each user whom an event names to the broadcasts and that user's own events, in order. */
function groupEventsByNamedUser(events) {
  const namedUserIds = events.flatMap(({ userIds, excludedUserIds }) => userIds ?? excludedUserIds);
  const eventsByUserId = new Map(namedUserIds.map((userId) => [userId, []]));
  for (const event of events) {
    for (const userId of event.userIds ?? eventsByUserId.keys()) {
      eventsByUserId.get(userId).push(event);
    }
  }
  return eventsByUserId;
}

/** Every driver whom no event names receives the same buffer, so the cost per connection is one socket write. */
function sendEvents(connections, events) {
  const eventsByUserId = groupEventsByNamedUser(events);
  const broadcastFrame = buildFrame(events.filter(({ userIds }) => !userIds));
  for (const connection of connections) {
    const { user } = connection;
    if (eventsByUserId.has(user.id)) {
      const userEvents = eventsByUserId.get(user.id).filter((event) => isRecipient(user, event));
      if (userEvents.length > 0) {
        connection.sendFrame(buildFrame(userEvents));
      }
    } else if (user.role === Role.DRIVER && broadcastFrame.length > 0) {
      connection.sendFrame(broadcastFrame);
    }
  }
}

/** Forwards the messages of `eventBus` to this instance's connections. */
export function createHub(eventBus) {
  const connections = new Set();
  const pendingEvents = [];

  function enqueueEvent({ target, payload, userIds, excludedUserIds }) {
    if (pendingEvents.length === 0) {
      setTimeout(() => sendEvents(connections, pendingEvents.splice(0)), BATCH_INTERVAL_MS);
    }
    pendingEvents.push({ record: formatInvocation(target, payload), userIds, excludedUserIds });
  }

  function closeRevokedConnections({ userId, tokenHash }) {
    for (const connection of connections) {
      if (connection.user.id === userId && (!tokenHash || connection.user.tokenHash === tokenHash)) {
        connection.close({ error: 'The session was revoked' });
      }
    }
  }

  function requestReconnects() {
    connections.forEach((connection) => connection.close({ allowReconnect: true }));
  }

  function pingConnections() {
    for (const connection of connections) {
      connection.sendFrame(PING_FRAME);
      connection.checkLiveness();
    }
  }

  const pingTimer = setInterval(pingConnections, PING_INTERVAL_MS).unref();
  eventBus.subscribe(BusTopic.HUB_EVENT, enqueueEvent);
  eventBus.subscribe(BusTopic.SESSIONS_REVOKED, closeRevokedConnections);
  // A client refetches after it reconnects, which replaces the lost messages.
  eventBus.subscribe(BusTopic.INTERRUPTED, requestReconnects);

  return {
    addConnection(socket, user) {
      const connection = new HubConnection(socket, user);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
    },

    close: () => clearInterval(pingTimer),
  };
}

import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import { BusTopic } from '../../realtime/eventBus.js';
import { formatRecord, parseRecords } from '../../realtime/hubProtocol.js';

export async function getHubUrl({ app }) {
  if (!app.server.listening) {
    await app.listen({ host: '127.0.0.1', port: 0 });
  }
  return `${app.listeningOrigin}/hubs/jobs`;
}

/** Opens a WebSocket without sending the handshake. Rejects if the server refuses the upgrade. */
export async function openHubSocket(context, user) {
  const socket = new WebSocket(`${await getHubUrl(context)}?access_token=${user.token}`);
  await once(socket, 'open');
  const frames = on(socket, 'message');
  const closed = once(socket, 'close');

  /** Resolves to the messages in the next frame. */
  async function readFrame() {
    const { value } = await frames.next();
    return parseRecords(String(value[0])).messages;
  }

  /** Resolves to the payloads of the `target` events since the last call. A marker event ends the wait. */
  async function readEvents(target, { eventBus } = context) {
    const markerId = randomUUID();
    eventBus.publish(BusTopic.HUB_EVENT, { target: 'marker', payload: markerId, userIds: [user.id] });
    const messages = [];
    while (!messages.some((message) => message.arguments?.[0] === markerId)) {
      messages.push(...(await readFrame()));
    }
    return messages.filter((message) => message.target === target).map((message) => message.arguments[0]);
  }

  return { socket, closed, readFrame, readEvents };
}

export async function connectToHub(context, user) {
  const client = await openHubSocket(context, user);
  client.socket.send(formatRecord({ protocol: 'json', version: 1 }));
  await client.readFrame();
  // The hub's current batch can still hold events of the test's arrangement.
  await client.readEvents('marker');
  return client;
}

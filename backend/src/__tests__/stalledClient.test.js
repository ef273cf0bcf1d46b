import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BusTopic } from '../realtime/eventBus.js';
import { registerDriver } from './support/accountBuilders.js';
import { connectToHub } from './support/hubClient.js';
import { createTestContext } from './support/testContext.js';

// Together they exceed the operating system's socket buffers many times.
const PAYLOAD = 'x'.repeat(256 * 1024);
const MAX_EVENT_COUNT = 400;

const context = createTestContext();

test('disconnects a client that stops reading, while another receives every event', async (t) => {
  const stalledClient = await connectToHub(context, await registerDriver(context));
  const readingClient = await connectToHub(context, await registerDriver(context));
  const serverSockets = context.app.websocketServer.clients;
  t.after(() => stalledClient.socket.terminate());
  const receivedCounts = [];

  stalledClient.socket.pause();
  while (serverSockets.size === 2 && receivedCounts.length < MAX_EVENT_COUNT) {
    context.eventBus.publish(BusTopic.HUB_EVENT, { target: 'jobChanged', payload: PAYLOAD, excludedUserIds: [] });
    receivedCounts.push((await readingClient.readEvents('jobChanged')).length);
  }

  assert.equal(serverSockets.size, 1);
  assert.deepEqual(new Set(receivedCounts), new Set([1]));
});

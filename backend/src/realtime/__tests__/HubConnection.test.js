import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { HubConnection } from '../HubConnection.js';
import { formatRecord, parseRecords } from '../hubProtocol.js';

const HANDSHAKE = formatRecord({ protocol: 'json', version: 1 });

/** Returns a connection on a fake socket that has received `frames`. */
function createConnection(...frames) {
  const socket = Object.assign(new EventEmitter(), {
    state: 'open',
    bufferedAmount: 0,
    sentMessages: [],
    send: (frame) => socket.sentMessages.push(...parseRecords(frame).messages),
    ping: () => socket.emit('pingSent'),
    close: () => Object.assign(socket, { state: 'closed' }),
    terminate: () => Object.assign(socket, { state: 'terminated' }),
  });
  const connection = new HubConnection(socket, { id: 'user-1' });
  frames.forEach((frame) => socket.emit('message', Buffer.from(frame)));
  return { socket, connection };
}

function elapseIntervals(connection, intervalCount) {
  for (let index = 0; index < intervalCount; index += 1) {
    connection.checkLiveness();
  }
}

test('accepts a handshake that is split across frames', () => {
  const { socket } = createConnection(HANDSHAKE.slice(0, 9), HANDSHAKE.slice(9));

  assert.deepEqual(socket.sentMessages, [{}]);
});

test('sends no event before the handshake', () => {
  const { socket, connection } = createConnection();

  connection.sendFrame(formatRecord({ type: 6 }));

  assert.deepEqual(socket.sentMessages, []);
});

test('answers an invocation with an error', () => {
  const { socket } = createConnection(HANDSHAKE + formatRecord({ type: 1, invocationId: '7', target: 'subscribe' }));

  assert.deepEqual(socket.sentMessages.at(-1), { type: 3, invocationId: '7', error: 'The hub has no methods' });
});

const INVALID_INPUTS = {
  'an unsupported protocol': [formatRecord({ protocol: 'messagepack', version: 1 })],
  'a record that is not JSON': [HANDSHAKE, '{\u001e'],
  'a record that is not an object': [HANDSHAKE, formatRecord(null)],
  'a record that exceeds the length limit': [HANDSHAKE, 'x'.repeat(4097)],
};

for (const [description, frames] of Object.entries(INVALID_INPUTS)) {
  test(`closes with an error after ${description}`, () => {
    const { socket } = createConnection(...frames);

    assert.deepEqual([socket.state, typeof socket.sentMessages.at(-1).error], ['closed', 'string']);
  });
}

test('terminates a client whose send buffer exceeds 1 MB', () => {
  const { socket, connection } = createConnection(HANDSHAKE);
  socket.bufferedAmount = 1024 * 1024 + 1;

  connection.sendFrame(formatRecord({ type: 6 }));

  assert.equal(socket.state, 'terminated');
});

test('terminates a client that is silent for 5 intervals', () => {
  const { socket, connection } = createConnection(HANDSHAKE);

  elapseIntervals(connection, 5);

  assert.equal(socket.state, 'terminated');
});

test('keeps a silent client that answers ping frames', () => {
  const { socket, connection } = createConnection(HANDSHAKE);
  socket.on('pingSent', () => socket.emit('pong'));

  elapseIntervals(connection, 10);

  assert.equal(socket.state, 'open');
});

import { formatRecord, isSupportedHandshake, MessageType, parseRecords } from './hubProtocol.js';

const MAX_RECORD_LENGTH = 4096;
const MAX_SEND_BUFFER_BYTES = 1024 * 1024;
const TEXT_FRAME_OPTIONS = { binary: false };

// Clients send a ping every 15 s, the same interval at which the hub calls checkLiveness.
const MAX_SILENT_INTERVAL_COUNT = 4;

/** One client's WebSocket: handshake, liveness and backpressure. */
export class HubConnection {
  #socket;
  #hasHandshake = false;
  #unparsedText = '';
  #silentIntervalCount = 0;

  constructor(socket, user) {
    this.user = user;
    this.#socket = socket;
    socket.on('message', (data) => this.#handleFrame(data));
    socket.on('pong', () => this.#recordActivity());
  }

  sendFrame(frame) {
    if (this.#socket.bufferedAmount > MAX_SEND_BUFFER_BYTES) {
      this.#socket.terminate();
    } else if (this.#hasHandshake) {
      this.#socket.send(frame, TEXT_FRAME_OPTIONS);
    }
  }

  close({ error, allowReconnect = false }) {
    this.sendFrame(formatRecord({ type: MessageType.CLOSE, error, allowReconnect }));
    this.#socket.close();
  }

  checkLiveness() {
    this.#silentIntervalCount += 1;
    if (this.#silentIntervalCount > MAX_SILENT_INTERVAL_COUNT) {
      this.#socket.terminate();
    } else if (this.#silentIntervalCount === MAX_SILENT_INTERVAL_COUNT) {
      // A phone suspends JavaScript timers in the background, but its WebSocket still answers a ping frame.
      this.#socket.ping();
    }
  }

  #recordActivity() {
    if (this.#hasHandshake) {
      this.#silentIntervalCount = 0;
    }
  }

  #handleFrame(data) {
    try {
      const { messages, remainder } = parseRecords(this.#unparsedText + data);
      if (remainder.length > MAX_RECORD_LENGTH) {
        throw new RangeError(`A hub record exceeds ${MAX_RECORD_LENGTH} characters`);
      }
      this.#unparsedText = remainder;
      messages.forEach((message) => this.#handleMessage(message));
      this.#recordActivity();
    } catch (error) {
      this.close({ error: error.message });
    }
  }

  #handleMessage(message) {
    if (!this.#hasHandshake) {
      this.#handleHandshake(message);
    } else if (message.type === MessageType.CLOSE) {
      this.#socket.close();
    } else if (message.invocationId) {
      const { invocationId } = message;
      this.sendFrame(formatRecord({ type: MessageType.COMPLETION, invocationId, error: 'The hub has no methods' }));
    }
  }

  #handleHandshake(message) {
    this.#hasHandshake = isSupportedHandshake(message);
    if (this.#hasHandshake) {
      this.sendFrame(formatRecord({}));
    } else {
      this.#socket.send(formatRecord({ error: 'Expected protocol "json" with version 1' }));
      this.#socket.close();
    }
  }
}

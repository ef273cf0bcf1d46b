// The server-to-client subset of the SignalR JSON hub protocol, version 1.

const RECORD_SEPARATOR = '\u001e';

export const MessageType = Object.freeze({ INVOCATION: 1, COMPLETION: 3, PING: 6, CLOSE: 7 });

export function formatRecord(message) {
  return JSON.stringify(message) + RECORD_SEPARATOR;
}

export function formatInvocation(target, payload) {
  return formatRecord({ type: MessageType.INVOCATION, target, arguments: [payload] });
}

function parseRecord(record) {
  const message = JSON.parse(record);
  if (typeof message !== 'object' || message === null || Array.isArray(message)) {
    throw new SyntaxError('A hub record must be a JSON object');
  }
  return message;
}

/** Returns the complete `messages` in `text` and the unterminated `remainder`. Throws a SyntaxError for a bad record. */
export function parseRecords(text) {
  const records = text.split(RECORD_SEPARATOR);
  const remainder = records.pop();
  return { messages: records.map(parseRecord), remainder };
}

export function isSupportedHandshake({ protocol, version }) {
  // Version 2 only adds stateful reconnect, which a client uses only if negotiation offers it.
  return protocol === 'json' && [1, 2].includes(version);
}

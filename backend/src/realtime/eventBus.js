import { EventEmitter } from 'node:events';

export const BusTopic = Object.freeze({
  /** `{ target, payload, userIds }` for those users, or `{ target, payload, excludedUserIds }` for all other drivers. */
  HUB_EVENT: 'hubEvent',
  /** `{ userId, tokenHash? }`. Without `tokenHash`, all sessions of the user. */
  SESSIONS_REVOKED: 'sessionsRevoked',
  /** Emitted by the bus itself, on one instance, when it may have lost messages. */
  INTERRUPTED: 'interrupted',
});

/** The event bus of a single instance. */
export function createInProcessEventBus() {
  const emitter = new EventEmitter();
  return {
    publish: (topic, message) => emitter.emit(topic, message),
    subscribe: (topic, listener) => emitter.on(topic, listener),
    isConnected: () => true,
    close: () => emitter.removeAllListeners(),
  };
}

export function publishAfterCommit(transaction, topic, message) {
  transaction.afterCommit(({ eventBus }) => eventBus.publish(topic, message));
}

import { connectRedis } from '../database/redisConnection.js';
import { BusTopic, createInProcessEventBus } from './eventBus.js';

// A subscriber sends no commands, so only a ping reveals that its connection is dead.
const PING_INTERVAL_MS = 5000;

/** The event bus of several instances. `publisher` is a connected client, which the caller closes. */
export async function createRedisEventBus(publisher, { url, keyPrefix }, logger) {
  const channel = `${keyPrefix}events`;
  const localBus = createInProcessEventBus();
  const subscriber = await connectRedis(url, logger);
  let isSubscribed = false;
  let hasLostMessages = false;

  const logFailure = (error) => logger.warn({ err: error }, 'An event bus command failed');

  async function publish(topic, message) {
    try {
      await publisher.publish(channel, JSON.stringify({ topic, message }));
    } catch (error) {
      if (!hasLostMessages) {
        logFailure(error);
        localBus.publish(BusTopic.INTERRUPTED);
      }
      hasLostMessages = true;
    }
  }

  /** The other instances stayed subscribed, so they cannot know that this one failed to publish. */
  function publishInterruption() {
    if (hasLostMessages) {
      hasLostMessages = false;
      publish(BusTopic.INTERRUPTED);
    }
  }

  async function subscribeToChannel() {
    try {
      await subscriber.subscribe(channel);
      isSubscribed = true;
    } catch (error) {
      logFailure(error);
    }
  }

  publisher.on('ready', publishInterruption);
  subscriber.on('ready', subscribeToChannel);
  subscriber.on('close', () => {
    isSubscribed = false;
    localBus.publish(BusTopic.INTERRUPTED);
  });
  subscriber.on('message', (messageChannel, text) => {
    const { topic, message } = JSON.parse(text);
    localBus.publish(topic, message);
  });
  await subscribeToChannel();
  const pingTimer = setInterval(() => isSubscribed && subscriber.ping().catch(logFailure), PING_INTERVAL_MS);

  return {
    publish,
    subscribe: localBus.subscribe,
    isConnected: () => isSubscribed && publisher.status === 'ready',
    close() {
      clearInterval(pingTimer);
      localBus.close();
      subscriber.disconnect();
    },
  };
}

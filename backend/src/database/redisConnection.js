import { Redis } from 'ioredis';

const TIMEOUT_MS = 2000;

/**
 * Resolves after the first connection attempt, whatever its outcome. The client keeps reconnecting, and rejects
 * commands at once while it is disconnected.
 */
export async function connectRedis(redisUrl, logger) {
  const redis = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    maxRetriesPerRequest: 0,
    connectTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  redis.on('error', (error) => logger.warn({ err: error }, 'The connection to REDIS_URL failed'));
  await Promise.allSettled([redis.connect()]);
  return redis;
}

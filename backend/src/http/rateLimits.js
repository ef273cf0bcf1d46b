import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MS_PER_MINUTE } from '@kerbline/domain';
import { RateLimitError, ServiceUnavailableError } from './errors.js';

export const DEFAULT_REQUEST_LIMITS = { perSession: 600, perAddress: 300 };

// The number of counters per limit that an instance keeps when it has no Redis.
const LOCAL_COUNTER_COUNT = 100_000;

/** An IPv6 client controls a whole /64 network, which therefore counts as one address. */
export function getClientAddress(request) {
  // A socket that the client has already closed has no address.
  return normalizeIP(request.ip ?? '');
}

/** Counts requests by `getKey(request)`. While Redis is down, it refuses them unless `skipOnError` is set. */
export function createLimiter(app, { subject, max, windowMinutes, getKey, skipOnError = false }) {
  const countRequest = app.createRateLimit({
    max,
    skipOnError,
    timeWindow: windowMinutes * MS_PER_MINUTE,
    cache: LOCAL_COUNTER_COUNT,
    keyGenerator: (request) => `${subject}:${getKey(request)}`,
  });

  return {
    async consume(request) {
      const { isExceeded, ttlInSeconds } = await countRequest(request).catch((cause) => {
        throw new ServiceUnavailableError('The rate limit store at REDIS_URL is unavailable', { cause });
      });
      if (isExceeded) {
        throw new RateLimitError(`${max} ${subject} in ${windowMinutes} min`, ttlInSeconds);
      }
    },

    /** A failure only leaves the request counted. */
    refund: (request) => Promise.allSettled([countRequest(request, { refund: true })]),
  };
}

/** Limits every route without `config.isRateLimitExempt`. Its hook must follow the one that sets `request.user`. */
export async function registerRateLimits(app, config, redis) {
  await app.register(rateLimit, { global: false, redis, nameSpace: config.redis?.keyPrefix });
  const { perSession, perAddress } = config.requestLimits ?? DEFAULT_REQUEST_LIMITS;

  // The monitor keeps releasing jobs while Redis is down, so drivers must still be able to confirm them.
  const options = { windowMinutes: 1, skipOnError: true };
  const sessionLimiter = createLimiter(app, {
    ...options,
    subject: 'requests per session',
    max: perSession,
    getKey: (request) => request.user.tokenHash,
  });
  const addressLimiter = createLimiter(app, {
    ...options,
    subject: 'requests per client address',
    max: perAddress,
    getKey: getClientAddress,
  });

  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.isRateLimitExempt) {
      await (request.user ? sessionLimiter : addressLimiter).consume(request);
    }
  });
}

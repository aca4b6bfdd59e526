import { Refusal } from '@expert-market/domain/errors';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';

/** `rateLimit(name, count, seconds)` gives a limiter. Servers share it while Redis answers. */
export const createRateLimits =
    ({ config, relay }) =>
    (name, count, seconds) => {
        const options = {
            keyPrefix: `limit:${name}`,
            points: Math.ceil(count * config.RATE_LIMIT_FACTOR),
            duration: seconds,
        };
        const local = new RateLimiterMemory(options);
        const limiter = relay
            ? new RateLimiterRedis({
                  ...options,
                  keyPrefix: `${relay.namespace}:${options.keyPrefix}`,
                  storeClient: relay.redis,
                  insuranceLimiter: local,
                  rejectIfRedisNotReady: true,
              })
            : local;
        const refuse = ({ msBeforeNext }) => {
            const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
            throw Object.assign(new Refusal('RATE_LIMITED'), { retryAfterSeconds });
        };
        return {
            spend: (key) => limiter.consume(key).catch(refuse),
            forgive: (key) => limiter.delete(key),
        };
    };

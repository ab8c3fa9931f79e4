import { createHmac } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

interface RateLimit {
  /** Counts one use of `key`, and throws `rateLimited` if that exceeds the limit. */
  consumePoint(key: string): Promise<void>;
  refundPoint(key: string): Promise<void>;
}

export function createRateLimit(
  pool: Pool,
  secret: string,
  { name, maxCount, windowSeconds }: RateLimitOptions,
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  /** Bounds the key's length, and keeps e-mail and IP addresses out of the table. */
  function hashKey(key: string): string {
    return createHmac('sha256', secret).update(key).digest('hex');
  }

  return {
    async consumePoint(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
        throw new ApiError('rateLimited', `${name} is limited to ${maxCount} in ${windowSeconds} s`, {
          retryAfterSeconds,
        });
      }
    },
    async refundPoint(key) {
      await limiter.reward(hashKey(key));
    },
  };
}

export async function deleteExpiredRateLimits(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}

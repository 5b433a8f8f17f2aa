import { getTableName } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database/connection.js';
import { rateLimits } from './database/schema/accounts.js';
import { ApiError, type ErrorCode } from './errors.js';
import { hashSecret } from './hash.js';
import { SECONDS_PER_HOUR } from './time.js';

export interface RateLimiterOptions {
  name: string;
  limit: number;
  /** One hour by default. A window starts with the first request for its key. */
  windowSeconds?: number;
  errorCode?: ErrorCode;
}

export interface RateLimiter {
  /** Counts one request for `key`, and throws an ApiError if that exceeds the limit. */
  consume(key: string): Promise<void>;
  /** Takes back one counted request. */
  refund(key: string): Promise<void>;
}

/** The counters are in PostgreSQL, so a limit holds across server instances. */
export function createRateLimiter(database: Database, options: RateLimiterOptions): RateLimiter {
  const { name, limit, windowSeconds = SECONDS_PER_HOUR, errorCode = 'rate_limited' } = options;
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  // Keys are hashed because they include e-mail and IP addresses.
  return {
    async consume(key) {
      try {
        await limiter.consume(hashSecret(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(errorCode, `Limit ${name} is ${limit} per ${windowSeconds} seconds`);
      }
    },
    async refund(key) {
      await limiter.reward(hashSecret(key));
    },
  };
}

/** Returns the client's IPv4 address, or its IPv6 /64 network: one subscriber holds all of it. */
export function getIpKey(request: Request): string {
  if (!request.ip || !ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

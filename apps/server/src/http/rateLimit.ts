import { createHmac } from "node:crypto";
import type { Localized } from "@rubrica/clinical/common";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";

type RateLimitOptions = {
  name: string;
  maxCount: number;
  windowSeconds: number;
  message: Localized;
};

export type RateLimit = {
  /** Counts one attempt, and throws a 429 past `maxCount`. */
  consume(key: string): Promise<void>;
  /** Takes back one counted attempt. */
  refund(key: string): Promise<void>;
  reset(key: string): Promise<void>;
};

/** Takes its own pool connection, so call it outside a tenant scope. */
export function createRateLimit(context: ServerContext, options: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: options.name,
    points: options.maxCount,
    duration: options.windowSeconds,
  });

  // Keys are e-mail and IP addresses, which must not be stored in clear text.
  function hashKey(key: string): string {
    return createHmac("sha256", context.settings.appSecret)
      .update(`rate-limit:${key}`)
      .digest("hex");
  }

  return {
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(429, { code: "too_many_requests", message: options.message });
      }
    },
    async refund(key) {
      await limiter.reward(hashKey(key));
    },
    async reset(key) {
      await limiter.delete(hashKey(key));
    },
  };
}

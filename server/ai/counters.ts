import { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import type { Allowances } from './settings';

const DAY_SECONDS = 24 * 60 * 60;
const REDIS_TIMEOUT_MS = 1500;

/**
 * A call that one counter refuses never reaches the next. So one address can neither fill the store with forged ids
 * nor use up everyone's total.
 */
const ORDER = ['address', 'install', 'total'] as const;

export type Admission =
  | { verdict: 'admitted' }
  | { verdict: 'over'; limit: keyof Allowances; retryAfterSeconds: number }
  | { verdict: 'uncounted' };

export interface Counters {
  admit(caller: { address: string; install: string }): Promise<Admission>;
  working(): Promise<boolean>;
  close(): void;
}

/** Fails at once while Redis is away, rather than queueing, and keeps trying to reconnect. */
function connect(url: string): Redis {
  const redis = new Redis(url, {
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: REDIS_TIMEOUT_MS,
  });
  let reported = false;
  redis.on('ready', () => (reported = false));
  redis.on('error', () => {
    if (!reported) console.error('Redis cannot be used. AI calls are refused until it can; check REDIS_URL.');
    reported = true;
  });
  return redis;
}

export function openCounters(allowances: Allowances, redisUrl: string | undefined): Counters {
  const redis = redisUrl === undefined ? undefined : connect(redisUrl);
  const counters = ORDER.map((limit) => {
    const options = { keyPrefix: `saved-places:${limit}`, points: allowances[limit], duration: DAY_SECONDS };
    const counter = redis ? new RateLimiterRedis({ ...options, storeClient: redis }) : new RateLimiterMemory(options);
    return { limit, counter };
  });

  return {
    async admit(caller) {
      const keys = { ...caller, total: 'all' };
      for (const { limit, counter } of counters) {
        try {
          await counter.consume(keys[limit]);
        } catch (refusal) {
          if (!(refusal instanceof RateLimiterRes)) return { verdict: 'uncounted' };
          return { verdict: 'over', limit, retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000) };
        }
      }
      return { verdict: 'admitted' };
    },
    working: async () => !redis || (await redis.ping().catch(() => null)) !== null,
    close: () => redis?.disconnect(),
  };
}

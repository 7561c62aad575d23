import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies.ts';
import { TooManyRequestsError } from '../../http/errors.ts';
import { calculateKeyedHash } from './keyedHash.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

// The limits per IP address are high, because a school lab or a mobile carrier shares one address.
const RATE_LIMITS = {
  wrongPasswords: { points: 10, duration: 15 * MINUTE_SECONDS },
  wrongPasswordsPerAddress: { points: 1000, duration: 15 * MINUTE_SECONDS },
  wrongPasswordsPerStaffMember: { points: 50, duration: 15 * MINUTE_SECONDS },
  certificatesPerHour: { points: 60, duration: HOUR_SECONDS },
  codesPerHour: { points: 6, duration: HOUR_SECONDS },
  codesPerDay: { points: 10, duration: 24 * HOUR_SECONDS },
  codesPerIdentifier: { points: 30, duration: 24 * HOUR_SECONDS },
  codesPerAddress: { points: 600, duration: HOUR_SECONDS },
  dataExports: { points: 10, duration: HOUR_SECONDS },
};

/** A limit's name, followed by the values that identify whose use it counts. */
export type Counter = [keyof typeof RATE_LIMITS, ...(string | undefined)[]];

function mapCounters<Result>(
  { config, database }: Dependencies,
  counters: Counter[],
  runOperation: (limiter: RateLimiterPostgres, key: string) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(
    counters.map(counter => {
      const limiter = new RateLimiterPostgres({
        ...RATE_LIMITS[counter[0]],
        storeClient: database.$client,
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      });
      return runOperation(
        limiter,
        calculateKeyedHash(config.TOKEN_SECRET, counter),
      );
    }),
  );
}

function createRateLimitError(usage: RateLimiterRes): TooManyRequestsError {
  const retryAfterSeconds = Math.ceil(usage.msBeforeNext / 1000);
  return new TooManyRequestsError(
    'rate_limited',
    `the rate limit resets in ${retryAfterSeconds} s`,
    retryAfterSeconds,
  );
}

/** Throws 429 when a counter has reached its limit. */
export async function assertBelowLimits(
  dependencies: Dependencies,
  counters: Counter[],
): Promise<void> {
  const usages = await mapCounters(dependencies, counters, (limiter, key) =>
    limiter.get(key),
  );
  const exhaustedUsage = usages.find(usage => usage?.remainingPoints === 0);
  if (exhaustedUsage) {
    throw createRateLimitError(exhaustedUsage);
  }
}

/** Throws 429 when the increment takes a counter over its limit. */
export async function incrementCounters(
  dependencies: Dependencies,
  counters: Counter[],
): Promise<void> {
  await mapCounters(dependencies, counters, async (limiter, key) => {
    const usage = await limiter.penalty(key);
    if (usage.consumedPoints > limiter.points) {
      throw createRateLimitError(usage);
    }
  });
}

export async function decrementCounters(
  dependencies: Dependencies,
  counters: Counter[],
): Promise<void> {
  await mapCounters(dependencies, counters, (limiter, key) =>
    limiter.reward(key),
  );
}

export async function resetCounters(
  dependencies: Dependencies,
  counters: Counter[],
): Promise<void> {
  await mapCounters(dependencies, counters, (limiter, key) =>
    limiter.delete(key),
  );
}

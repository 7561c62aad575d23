import { argon2id, hash, verify } from 'argon2';
import { createBoundedQueue, throttleTask } from '../../http/overload.ts';

const HASH_OPTIONS = {
  type: argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;

// At the longest throttle delay, a full queue still drains within the app's 15 s request timeout.
const enqueueHash = createBoundedQueue({
  name: 'password hash',
  concurrency: 1,
  maxPendingCount: 50,
});

/** Throttled, so that a burst of sign-ins leaves the process's core to the saves of a running exam. */
function scheduleHash<Result>(runHash: () => Promise<Result>): Promise<Result> {
  return enqueueHash(() => throttleTask(runHash));
}

/** Keyboards encode one Devanagari letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export async function hashPassword(password: string): Promise<string> {
  return scheduleHash(() => hash(normalizePassword(password), HASH_OPTIONS));
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return scheduleHash(() => verify(passwordHash, normalizePassword(password)));
}

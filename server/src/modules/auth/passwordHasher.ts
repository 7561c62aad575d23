import { Piscina } from 'piscina';
import { createBoundedQueue, MAX_QUEUE_WAIT_MS } from '../../http/overload.ts';

const THREAD_COUNT = 2;
const MAX_PENDING_HASH_COUNT = 400;
const THREAD_IDLE_TIMEOUT_MS = 300_000;
/** Makes a burst of sign-ins yield the CPU to answer saves. On macOS, a nice value would apply to the whole process. */
const LOW_PRIORITY_NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

/** Both methods throw 503 when too many hashes are waiting. */
export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  /** Takes as long without a `passwordHash` as with one, so that timing does not reveal whether an account exists. */
  verifyPassword(
    passwordHash: string | null | undefined,
    password: string,
  ): Promise<boolean>;
}

/** Keyboards encode one Devanagari letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Hashes on worker threads, which start on demand and do not keep the process alive. */
export function createPasswordHasher({
  niceIncrement = LOW_PRIORITY_NICE_INCREMENT,
} = {}): PasswordHasher {
  const threadPool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    niceIncrement,
  });
  const enqueueHash = createBoundedQueue({
    name: 'password hash',
    concurrency: THREAD_COUNT,
    maxPendingCount: MAX_PENDING_HASH_COUNT,
    maxWaitMs: MAX_QUEUE_WAIT_MS,
  });

  function hashPassword(password: string): Promise<string> {
    const task = { password: normalizePassword(password) };
    return enqueueHash(() => threadPool.run(task, { name: 'hashPassword' }));
  }

  return {
    hashPassword,
    async verifyPassword(passwordHash, password) {
      if (!passwordHash) {
        await hashPassword(password);
        return false;
      }
      const task = { passwordHash, password: normalizePassword(password) };
      return enqueueHash(() =>
        threadPool.run(task, { name: 'verifyPassword' }),
      );
    },
  };
}

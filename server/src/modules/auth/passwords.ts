import { argon2id, hash, verify } from 'argon2';
import pLimit from 'p-limit';
import { ServiceUnavailableError } from '../../http/errors.ts';

const HASH_OPTIONS = {
  type: argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;
const MAX_QUEUED_HASH_COUNT = 400;
const RETRY_AFTER_SECONDS = 5;

// Hashes share libuv's four threads with access token verification, which every answer save needs.
const hashQueue = pLimit(2);

function enqueueHash<Result>(
  calculateHash: () => Promise<Result>,
): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new ServiceUnavailableError(
      'overloaded',
      `${hashQueue.pendingCount} password hashes are queued`,
      RETRY_AFTER_SECONDS,
    );
  }
  return hashQueue(calculateHash);
}

/** Keyboards encode one Devanagari letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export async function hashPassword(password: string): Promise<string> {
  return enqueueHash(() => hash(normalizePassword(password), HASH_OPTIONS));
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
  return enqueueHash(() => verify(passwordHash, normalizePassword(password)));
}

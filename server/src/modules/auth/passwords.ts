import { argon2id, hash, verify } from 'argon2';
import { createBoundedQueue } from '../../http/overload.ts';

const HASH_OPTIONS = {
  type: argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;

// A burst of sign-ins leaves two of libuv's four threads to other requests.
const enqueueHash = createBoundedQueue({
  name: 'password hash',
  concurrency: 2,
  maxPendingCount: 400,
});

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

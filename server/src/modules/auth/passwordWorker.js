// JavaScript, because a worker thread does not inherit a test runner's TypeScript loader.
import { hashSync, verifySync } from '@node-rs/argon2';

/** For argon2id, the library's default algorithm. `memoryCost` is in KiB. */
const HASH_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** @param {{ password: string }} task */
export function hashPassword({ password }) {
  return hashSync(password, HASH_OPTIONS);
}

/** @param {{ passwordHash: string, password: string }} task */
export function verifyPassword({ passwordHash, password }) {
  return verifySync(passwordHash, password);
}

import type { AccountRow } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { loadAccountRow } from './account.queries.ts';
import {
  assertBelowLimits,
  incrementCounters,
  type Counter,
} from './rateLimits.ts';

/** Verifies `password`, and increments `failureCounters` when it is wrong. */
export async function checkPassword(
  dependencies: Dependencies,
  failureCounters: Counter[],
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  await assertBelowLimits(dependencies, failureCounters);
  const isCorrect = await dependencies.passwordHasher.verifyPassword(
    passwordHash,
    password,
  );
  if (isCorrect) {
    // Parallel guesses all pass the first check, so it is repeated after the wait in the hash queue.
    await assertBelowLimits(dependencies, failureCounters);
  } else {
    await incrementCounters(dependencies, failureCounters);
  }
  return isCorrect;
}

/** Guards a sensitive change by a signed-in account. The status is 403, because the app answers 401 with a refresh. */
export async function confirmAccountPassword(
  dependencies: Dependencies,
  accountId: string,
  password: string,
): Promise<AccountRow> {
  const account = await loadAccountRow(dependencies.database, accountId);
  const isCorrect = await checkPassword(
    dependencies,
    [['wrongPasswords', accountId]],
    account.passwordHash,
    password,
  );
  if (!isCorrect) {
    throw new ForbiddenError(
      'wrong_password',
      "password does not match the account's password",
    );
  }
  return account;
}

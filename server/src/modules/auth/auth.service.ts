import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database.ts';
import {
  accounts,
  codeChallenges,
  type AccountRow,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  ConflictError,
  UnauthorizedError,
  ValidationError,
} from '../../http/errors.ts';
import { findAccountByIdentifier, lockAccount } from './account.queries.ts';
import {
  createAccountSession,
  endAllAccountSessions,
  type AccountSession,
} from './accountSessions.ts';
import type {
  CodeAnswer,
  CodeChallenge,
  Credentials,
  PasswordChange,
  SessionOptions,
} from './auth.schemas.ts';
import type { AuthContext } from './authContext.ts';
import { consumeChallenge, sendChallenge } from './codeChallenges.ts';
import { isKnownDevice, recordKnownDevice } from './knownDevices.ts';
import { checkPassword, confirmAccountPassword } from './passwordCheck.ts';
import { resetCounters, type Counter } from './rateLimits.ts';

function createCredentialsError(): UnauthorizedError {
  return new UnauthorizedError(
    'invalid_credentials',
    'identifier and password match no account',
  );
}

/** Refuses when `passwordHash`, which the caller verified, was replaced meanwhile: the session would outlast that change. */
function startSession(
  { dependencies, now }: AuthContext,
  { id: accountId, passwordHash }: Pick<AccountRow, 'id' | 'passwordHash'>,
  { deviceId, useCookie, rememberMe = false }: SessionOptions,
): Promise<AccountSession> {
  return runTransaction(dependencies.database, async transaction => {
    const account = await lockAccount(transaction, accountId);
    if (account.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    if (deviceId) {
      await recordKnownDevice(transaction, accountId, deviceId, now);
    }
    return createAccountSession(
      transaction,
      { accountId, deviceId, isPersistent: !useCookie || rememberMe },
      now,
    );
  });
}

/** Also revokes what the old password authorized: sessions, and identifier changes that await their code. */
async function replacePassword(
  transaction: Database,
  accountId: string,
  passwordHash: string,
  keptDeviceId?: string,
): Promise<void> {
  await transaction
    .update(accounts)
    .set({ passwordHash })
    .where(eq(accounts.id, accountId));
  await transaction
    .delete(codeChallenges)
    .where(eq(codeChallenges.accountId, accountId));
  await endAllAccountSessions(transaction, accountId, keptDeviceId);
}

export async function startSignUp(
  context: AuthContext,
  { identifier, password }: Credentials,
): Promise<CodeChallenge> {
  return sendChallenge(context, {
    purpose: 'signUp',
    identifier,
    passwordHash:
      await context.dependencies.passwordHasher.hashPassword(password),
  });
}

export async function completeSignUp(
  context: AuthContext,
  body: CodeAnswer & SessionOptions,
): Promise<AccountSession> {
  const { identifier, passwordHash } = await consumeChallenge(
    context,
    'signUp',
    body,
  );
  if (!passwordHash) {
    throw new Error(`signUp challenge ${body.challengeId} has no passwordHash`);
  }
  const [account] = await context.dependencies.database
    .insert(accounts)
    .values({ identifier, passwordHash, createdAt: context.now })
    .onConflictDoNothing()
    .returning();
  if (!account) {
    throw new ConflictError(
      'account_exists',
      'the verified identifier already has an account',
    );
  }
  return startSession(context, account, body);
}

export async function authenticateAccount(
  context: AuthContext,
  body: Credentials & SessionOptions,
): Promise<AccountRow> {
  const { dependencies, request } = context;
  const { identifier, password, deviceId } = body;
  const account = await findAccountByIdentifier(
    dependencies.database,
    identifier,
  );
  // A known device shares no counter with other callers, so their wrong passwords cannot block it.
  const failureCounters: Counter[] =
    deviceId &&
    (await isKnownDevice(dependencies.database, identifier, deviceId))
      ? [['wrongPasswords', identifier, deviceId]]
      : [
          ['wrongPasswords', identifier],
          ['wrongPasswordsPerAddress', request.ip],
        ];
  const isCorrect = await checkPassword(
    dependencies,
    failureCounters,
    account?.passwordHash,
    password,
  );
  if (!account || !isCorrect) {
    throw createCredentialsError();
  }
  return account;
}

export async function signIn(
  context: AuthContext,
  body: Credentials & SessionOptions,
): Promise<AccountSession> {
  return startSession(context, await authenticateAccount(context, body), body);
}

export async function resetPassword(
  context: AuthContext,
  body: CodeAnswer & SessionOptions & { password: string },
): Promise<AccountSession> {
  const { dependencies } = context;
  // Hashed first, so that a 503 from the hash queue does not consume the challenge.
  const passwordHash = await dependencies.passwordHasher.hashPassword(
    body.password,
  );
  const { identifier } = await consumeChallenge(context, 'passwordReset', body);
  const account = await findAccountByIdentifier(
    dependencies.database,
    identifier,
  );
  if (!account) {
    throw new ConflictError(
      'account_not_found',
      'the verified identifier has no account',
    );
  }
  await runTransaction(dependencies.database, transaction =>
    replacePassword(transaction, account.id, passwordHash),
  );
  await resetCounters(dependencies, [
    ['wrongPasswords', account.id],
    ['wrongPasswords', identifier],
    ['wrongPasswords', identifier, body.deviceId],
  ]);
  return startSession(context, { id: account.id, passwordHash }, body);
}

export async function changePassword(
  dependencies: Dependencies,
  accountId: string,
  { password, newPassword, deviceId }: PasswordChange,
): Promise<void> {
  await confirmAccountPassword(dependencies, accountId, password);
  const passwordHash =
    await dependencies.passwordHasher.hashPassword(newPassword);
  await runTransaction(dependencies.database, transaction =>
    replacePassword(transaction, accountId, passwordHash, deviceId),
  );
}

export async function startIdentifierChange(
  context: AuthContext,
  accountId: string,
  { identifier, password }: Credentials,
): Promise<CodeChallenge> {
  const account = await confirmAccountPassword(
    context.dependencies,
    accountId,
    password,
  );
  if (account.identifier === identifier) {
    throw new ValidationError(
      [
        {
          field: 'identifier',
          message: "equals the account's current identifier",
        },
      ],
      'identifier_unchanged',
    );
  }
  return sendChallenge(context, {
    purpose: 'identifierChange',
    identifier,
    accountId,
  });
}

export async function completeIdentifierChange(
  context: AuthContext,
  accountId: string,
  answer: CodeAnswer,
): Promise<void> {
  const { database } = context.dependencies;
  const challenge = await consumeChallenge(context, 'identifierChange', answer);
  if (challenge.accountId !== accountId) {
    throw new ValidationError([
      {
        field: 'challengeId',
        message: `challenge ${challenge.id} belongs to another account`,
      },
    ]);
  }
  if (await findAccountByIdentifier(database, challenge.identifier)) {
    throw new ConflictError(
      'identifier_taken',
      'the verified identifier belongs to another account',
    );
  }
  await database
    .update(accounts)
    .set({ identifier: challenge.identifier })
    .where(eq(accounts.id, accountId));
}

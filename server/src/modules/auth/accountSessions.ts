import { addDays, subSeconds } from 'date-fns';
import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  definePreparedQuery,
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { accountSessions, refreshTokens } from '../../db/schema/index.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { generateOpaqueToken, hashOpaqueToken } from './opaqueToken.ts';

const PERSISTENT_SESSION_IDLE_DAYS = 365;
const BROWSER_SESSION_IDLE_DAYS = 1;
const ROTATION_GRACE_SECONDS = 60;

type RefreshTokenRow = typeof refreshTokens.$inferSelect;

export interface AccountSession {
  id: string;
  accountId: string;
  isPersistent: boolean;
  expiresAt: Date;
  refreshToken: string;
}

const selectSessionAccountId = definePreparedQuery<
  [accountSessionId: string],
  { accountId: string }
>(
  'select_session_account_id',
  'select account_id as "accountId" from account_sessions where id = $1',
);

/** Throws 401 when the session has ended. */
export async function loadSessionAccountId(
  database: Database,
  accountSessionId: string,
): Promise<string> {
  const [session] = await selectSessionAccountId(database, accountSessionId);
  if (!session) {
    throw new UnauthorizedError(
      'unauthenticated',
      `account session ${accountSessionId} has ended`,
    );
  }
  return session.accountId;
}

function calculateExpiry(isPersistent: boolean, now: Date): Date {
  return addDays(
    now,
    isPersistent ? PERSISTENT_SESSION_IDLE_DAYS : BROWSER_SESSION_IDLE_DAYS,
  );
}

function matchSessionByToken(database: Database, tokenHash: string): SQL {
  return inArray(
    accountSessions.id,
    database
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, tokenHash)),
  );
}

async function issueRefreshToken(
  transaction: Database,
  sessionId: string,
  generation: number,
  now: Date,
): Promise<string> {
  const refreshToken = generateOpaqueToken();
  await transaction.insert(refreshTokens).values({
    tokenHash: hashOpaqueToken(refreshToken),
    sessionId,
    generation,
    issuedAt: now,
  });
  return refreshToken;
}

export async function createAccountSession(
  transaction: Database,
  values: { accountId: string; deviceId?: string; isPersistent: boolean },
  now: Date,
): Promise<AccountSession> {
  const expiresAt = calculateExpiry(values.isPersistent, now);
  const session = getFirstRow(
    await transaction
      .insert(accountSessions)
      .values({ ...values, createdAt: now, expiresAt })
      .returning(),
  );
  return {
    ...session,
    refreshToken: await issueRefreshToken(transaction, session.id, 0, now),
  };
}

/** Spares newer tokens that were issued within the grace period: their responses may still be in transit. */
async function supersedeOtherTokens(
  transaction: Database,
  usedToken: RefreshTokenRow,
  now: Date,
): Promise<void> {
  await transaction
    .update(refreshTokens)
    .set({ supersededAt: now })
    .where(
      and(
        eq(refreshTokens.sessionId, usedToken.sessionId),
        ne(refreshTokens.tokenHash, usedToken.tokenHash),
        isNull(refreshTokens.supersededAt),
        or(
          lt(refreshTokens.generation, usedToken.generation),
          lt(refreshTokens.issuedAt, subSeconds(now, ROTATION_GRACE_SECONDS)),
        ),
      ),
    );
}

/**
 * Exchanges `refreshToken` for a successor; undefined when it is refused. A token stays valid until another token of
 * its session is used, so a client can retry after a lost response, however much later. A superseded token that is
 * used after the grace period has been copied, and ends the session.
 */
export function rotateRefreshToken(
  database: PooledDatabase,
  refreshToken: string,
  now: Date,
): Promise<AccountSession | undefined> {
  const tokenHash = hashOpaqueToken(refreshToken);
  return runTransaction(database, async transaction => {
    const [session] = await transaction
      .select()
      .from(accountSessions)
      .where(
        and(
          matchSessionByToken(transaction, tokenHash),
          gt(accountSessions.expiresAt, now),
        ),
      )
      .for('update');
    const [token] = await transaction
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, tokenHash));
    if (!session || !token) {
      return undefined;
    }
    if (!token.supersededAt) {
      await supersedeOtherTokens(transaction, token, now);
    } else if (token.supersededAt < subSeconds(now, ROTATION_GRACE_SECONDS)) {
      await endAccountSession(transaction, refreshToken);
      return undefined;
    }
    const expiresAt = calculateExpiry(session.isPersistent, now);
    await transaction
      .update(accountSessions)
      .set({ expiresAt })
      .where(eq(accountSessions.id, session.id));
    return {
      ...session,
      expiresAt,
      refreshToken: await issueRefreshToken(
        transaction,
        session.id,
        token.generation + 1,
        now,
      ),
    };
  });
}

export async function endAccountSession(
  database: Database,
  refreshToken: string,
): Promise<void> {
  await database
    .delete(accountSessions)
    .where(matchSessionByToken(database, hashOpaqueToken(refreshToken)));
}

export async function endAllAccountSessions(
  database: Database,
  accountId: string,
  keptDeviceId?: string,
): Promise<void> {
  await database
    .delete(accountSessions)
    .where(
      and(
        eq(accountSessions.accountId, accountId),
        keptDeviceId
          ? sql`${accountSessions.deviceId} is distinct from ${keptDeviceId}`
          : undefined,
      ),
    );
}

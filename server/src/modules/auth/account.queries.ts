import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { accounts, type AccountRow } from '../../db/schema/index.ts';
import { UnauthorizedError } from '../../http/errors.ts';

/** A deletion can complete after the request was authorized. */
function requireAccount([account]: AccountRow[]): AccountRow {
  if (!account) {
    throw new UnauthorizedError(
      'unauthenticated',
      'the access token names a deleted account',
    );
  }
  return account;
}

export async function loadAccountRow(
  database: Database,
  accountId: string,
): Promise<AccountRow> {
  return requireAccount(
    await database.select().from(accounts).where(eq(accounts.id, accountId)),
  );
}

/** Serializes changes to an account's students and deletion requests. */
export async function lockAccount(
  transaction: Database,
  accountId: string,
): Promise<AccountRow> {
  return requireAccount(
    await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update'),
  );
}

export async function findAccountByIdentifier(
  database: Database,
  identifier: string,
): Promise<AccountRow | undefined> {
  const [account] = await database
    .select()
    .from(accounts)
    .where(eq(accounts.identifier, identifier));
  return account;
}

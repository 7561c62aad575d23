import { and, desc, eq, inArray } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database.ts';
import { accountSessions, pushSubscriptions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { lockAccount } from '../auth/account.queries.ts';
import type { PushRegistration } from './push.schemas.ts';

const MAX_SUBSCRIPTIONS_PER_ACCOUNT = 10;

function assertDeliverable(
  { webPushGateway, apnsGateway }: Dependencies,
  { channel, token }: PushRegistration['subscription'],
): void {
  if (!(channel === 'apns' ? apnsGateway : webPushGateway)) {
    throw new ConflictError(
      'push_unavailable',
      `channel ${channel} has no key on this server`,
    );
  }
  if (channel === 'webPush' && !webPushGateway?.isEndpointAllowed(token)) {
    const message = 'expected an endpoint on an allow-listed push host';
    throw new ValidationError(
      [{ field: 'subscription.token', message }],
      'push_host_not_allowed',
    );
  }
}

/** Newest first. FOR KEY SHARE orders the registration with a concurrent sign-out. */
async function lockDeviceSessionIds(
  transaction: Database,
  accountId: string,
  deviceId: string,
): Promise<string[]> {
  const sessions = await transaction
    .select({ id: accountSessions.id })
    .from(accountSessions)
    .where(
      and(
        eq(accountSessions.accountId, accountId),
        eq(accountSessions.deviceId, deviceId),
      ),
    )
    .orderBy(desc(accountSessions.createdAt))
    .for('key share');
  return sessions.map(({ id }) => id);
}

async function deleteExcessSubscriptions(
  transaction: Database,
  accountId: string,
): Promise<void> {
  const excessTokens = transaction
    .select({ token: pushSubscriptions.token })
    .from(pushSubscriptions)
    .where(eq(pushSubscriptions.accountId, accountId))
    .orderBy(desc(pushSubscriptions.registeredAt))
    .offset(MAX_SUBSCRIPTIONS_PER_ACCOUNT);
  await transaction
    .delete(pushSubscriptions)
    .where(inArray(pushSubscriptions.token, excessTokens));
}

/** Replaces the device's subscription. A token that another account registered on this device moves to this account. */
export async function registerPushSubscription(
  dependencies: Dependencies,
  accountId: string,
  { deviceId, language, subscription }: PushRegistration,
  now: Date,
): Promise<void> {
  assertDeliverable(dependencies, subscription);
  await runTransaction(dependencies.database, async transaction => {
    await lockAccount(transaction, accountId);
    const sessionIds = await lockDeviceSessionIds(
      transaction,
      accountId,
      deviceId,
    );
    const [accountSessionId] = sessionIds;
    if (!accountSessionId) {
      throw new ConflictError(
        'device_not_signed_in',
        'deviceId has no session of this account',
      );
    }
    await transaction
      .delete(pushSubscriptions)
      .where(inArray(pushSubscriptions.accountSessionId, sessionIds));
    const values = {
      ...subscription,
      accountSessionId,
      accountId,
      language,
      registeredAt: now,
    };
    await transaction
      .insert(pushSubscriptions)
      .values(values)
      .onConflictDoUpdate({ target: pushSubscriptions.token, set: values });
    await deleteExcessSubscriptions(transaction, accountId);
  });
}

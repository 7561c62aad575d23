import { subDays, subHours } from 'date-fns';
import { lt } from 'drizzle-orm';
import {
  accountSessions,
  codeChallenges,
  rateLimits,
  refreshTokens,
  staffSessions,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';

// A challenge outlasts its code, so that an expired code can be resent.
const CHALLENGE_RETENTION_HOURS = 1;
// Reuse of a superseded token is detected while its row exists; afterwards the token is only refused.
const SUPERSEDED_TOKEN_RETENTION_DAYS = 7;

export async function deleteExpiredCredentials(
  { database }: Dependencies,
  now: Date,
): Promise<void> {
  await database
    .delete(codeChallenges)
    .where(lt(codeChallenges.sentAt, subHours(now, CHALLENGE_RETENTION_HOURS)));
  await database
    .delete(refreshTokens)
    .where(
      lt(
        refreshTokens.supersededAt,
        subDays(now, SUPERSEDED_TOKEN_RETENTION_DAYS),
      ),
    );
  await database
    .delete(accountSessions)
    .where(lt(accountSessions.expiresAt, now));
  await database.delete(staffSessions).where(lt(staffSessions.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

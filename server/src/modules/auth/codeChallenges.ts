import { randomInt, randomUUID } from 'node:crypto';
import { differenceInSeconds, subMinutes, subSeconds } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  codeChallenges,
  type CodeChallengeRow,
  type CodePurpose,
} from '../../db/schema/index.ts';
import { TooManyRequestsError, ValidationError } from '../../http/errors.ts';
import type { CodeAnswer, CodeChallenge } from './auth.schemas.ts';
import type { AuthContext } from './authContext.ts';
import { CODE_LIFETIME_MINUTES, sendCodeMessage } from './codeMessages.ts';
import { calculateKeyedHash } from './keyedHash.ts';
import { isKnownDevice } from './knownDevices.ts';
import {
  assertBelowLimits,
  decrementCounters,
  incrementCounters,
  resetCounters,
  type Counter,
} from './rateLimits.ts';

const CODE_LENGTH = 6;
const MAX_TRY_COUNT = 5;
const RESEND_DELAY_SECONDS = 30;

type ChallengeSubject = Pick<
  typeof codeChallenges.$inferInsert,
  'id' | 'purpose' | 'identifier' | 'accountId' | 'passwordHash'
>;

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** A known device shares no counter with other callers, so their requests cannot exhaust its codes. */
function getKnownDeviceCounters(
  { purpose, identifier }: ChallengeSubject,
  deviceId: string,
): Counter[] {
  return [
    ['codesPerHour', purpose, identifier, 'device', deviceId],
    ['codesPerDay', purpose, identifier, 'device', deviceId],
  ];
}

/** One IP address can use only a part of the identifier's codes, whose total bounds the guesses. */
function getNewDeviceCounters(
  { purpose, identifier }: ChallengeSubject,
  ipAddress: string | undefined,
): Counter[] {
  return [
    ['codesPerHour', purpose, identifier, 'address', ipAddress],
    ['codesPerDay', purpose, identifier, 'address', ipAddress],
    ['codesPerIdentifier', purpose, identifier],
  ];
}

async function assertResendDelayElapsed(
  database: Database,
  { purpose, identifier }: ChallengeSubject,
  now: Date,
): Promise<void> {
  const [recentChallenge] = await database
    .select({ sentAt: codeChallenges.sentAt })
    .from(codeChallenges)
    .where(
      and(
        eq(codeChallenges.identifier, identifier),
        eq(codeChallenges.purpose, purpose),
        gt(codeChallenges.sentAt, subSeconds(now, RESEND_DELAY_SECONDS)),
      ),
    );
  if (recentChallenge) {
    const retryAfterSeconds =
      RESEND_DELAY_SECONDS - differenceInSeconds(now, recentChallenge.sentAt);
    throw new TooManyRequestsError(
      'resend_too_soon',
      `the next code can be sent in ${retryAfterSeconds} s`,
      retryAfterSeconds,
    );
  }
}

/**
 * Sends a code whether or not `subject.identifier` has an account, so that neither the response nor its timing
 * reveals one. A code verifies only its own challenge, so nobody else's request replaces it or uses its tries.
 */
export async function sendChallenge(
  { dependencies, now, request }: AuthContext,
  subject: ChallengeSubject,
  deviceId?: string,
): Promise<CodeChallenge> {
  const { config, database } = dependencies;
  const counters: Counter[] =
    deviceId && (await isKnownDevice(database, subject.identifier, deviceId))
      ? getKnownDeviceCounters(subject, deviceId)
      : [
          ...getNewDeviceCounters(subject, request.ip),
          ['codesPerAddress', request.ip],
        ];
  await assertResendDelayElapsed(database, subject, now);
  await assertBelowLimits(dependencies, counters);
  await incrementCounters(dependencies, counters);

  const code = generateCode();
  try {
    await sendCodeMessage(
      dependencies,
      subject.identifier,
      subject.purpose,
      code,
    );
  } catch (error) {
    await decrementCounters(dependencies, counters);
    throw error;
  }

  const id = subject.id ?? randomUUID();
  const sentCode = {
    codeHash: calculateKeyedHash(config.TOKEN_SECRET, [id, code]),
    tryCount: 0,
    sentAt: now,
  };
  await database
    .insert(codeChallenges)
    .values({ ...subject, ...sentCode, id })
    .onConflictDoUpdate({ target: codeChallenges.id, set: sentCode });
  return { challengeId: id, resendAfterSeconds: RESEND_DELAY_SECONDS };
}

/** Replaces the challenge's code with a new one. */
export async function resendChallenge(
  context: AuthContext,
  challengeId: string,
  deviceId?: string,
): Promise<CodeChallenge> {
  const [challenge] = await context.dependencies.database
    .select()
    .from(codeChallenges)
    .where(eq(codeChallenges.id, challengeId));
  if (!challenge) {
    throw new ValidationError(
      [
        {
          field: 'challengeId',
          message: `challenge ${challengeId} is used or expired`,
        },
      ],
      'challenge_expired',
    );
  }
  return sendChallenge(context, challenge, deviceId);
}

function createExpiredCodeError(): ValidationError {
  const message = `the code is used, older than ${CODE_LIFETIME_MINUTES} minutes or was tried ${MAX_TRY_COUNT} times`;
  return new ValidationError([{ field: 'code', message }], 'code_expired');
}

/** Deletes and returns the challenge when `code` is its code. */
export async function consumeChallenge(
  { dependencies, now, request }: AuthContext,
  purpose: CodePurpose,
  { challengeId, code }: CodeAnswer,
): Promise<CodeChallengeRow> {
  const { config, database } = dependencies;
  // The try is counted before the comparison, so that parallel guesses cannot exceed the limit.
  const [challenge] = await database
    .update(codeChallenges)
    .set({ tryCount: sql`${codeChallenges.tryCount} + 1` })
    .where(
      and(
        eq(codeChallenges.id, challengeId),
        eq(codeChallenges.purpose, purpose),
        lt(codeChallenges.tryCount, MAX_TRY_COUNT),
        gt(codeChallenges.sentAt, subMinutes(now, CODE_LIFETIME_MINUTES)),
      ),
    )
    .returning();
  if (!challenge) {
    throw createExpiredCodeError();
  }
  if (
    challenge.codeHash !==
    calculateKeyedHash(config.TOKEN_SECRET, [challengeId, code])
  ) {
    throw new ValidationError(
      [
        {
          field: 'code',
          message: `wrong code on try ${challenge.tryCount} of ${MAX_TRY_COUNT}`,
        },
      ],
      'wrong_code',
    );
  }
  const { rowCount } = await database
    .delete(codeChallenges)
    .where(eq(codeChallenges.id, challengeId));
  if (rowCount === 0) {
    throw createExpiredCodeError();
  }
  await resetCounters(
    dependencies,
    getNewDeviceCounters(challenge, request.ip),
  );
  return challenge;
}

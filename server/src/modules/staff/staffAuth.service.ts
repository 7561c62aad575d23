import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  codeChallenges,
  staffMembers,
  staffSessions,
  type CodePurpose,
  type StaffMemberRow,
} from '../../db/schema/index.ts';
import { ForbiddenError, UnauthorizedError } from '../../http/errors.ts';
import { recordAudit } from '../audit/recordAudit.ts';
import type { CodeAnswer, CodeChallenge } from '../auth/auth.schemas.ts';
import type { AuthContext } from '../auth/authContext.ts';
import { consumeChallenge, sendChallenge } from '../auth/codeChallenges.ts';
import { hashOpaqueToken } from '../auth/opaqueToken.ts';
import { checkPassword } from '../auth/passwordCheck.ts';
import type { Counter } from '../auth/rateLimits.ts';
import type { StaffCredentials, StaffPasswordReset } from './staff.schemas.ts';
import { createStaffSession, type Staff } from './staffSession.ts';

async function findActiveMember(
  database: Database,
  email: string,
): Promise<StaffMemberRow | undefined> {
  const [member] = await database
    .select()
    .from(staffMembers)
    .where(
      and(
        eq(staffMembers.email, email),
        isNotNull(staffMembers.passwordHash),
        isNull(staffMembers.deactivatedAt),
      ),
    );
  return member;
}

export async function startStaffSignIn(
  context: AuthContext,
  { email, password }: StaffCredentials,
): Promise<CodeChallenge> {
  const { dependencies, request } = context;
  const member = await findActiveMember(dependencies.database, email);
  // The lowest limit counts per IP address, so that one caller cannot lock an administrator out.
  const failureCounters: Counter[] = [
    ['wrongPasswords', 'staff', email, request.ip],
    ['wrongPasswordsPerStaffMember', email],
    ['wrongPasswordsPerAddress', request.ip],
  ];
  const isCorrect = await checkPassword(
    dependencies,
    failureCounters,
    member?.passwordHash,
    password,
  );
  if (!isCorrect) {
    throw new UnauthorizedError(
      'invalid_credentials',
      'email and password match no active staff member',
    );
  }
  return sendChallenge(context, { purpose: 'staffSignIn', identifier: email });
}

export async function verifyStaffCode(
  context: AuthContext,
  purpose: CodePurpose,
  answer: CodeAnswer,
): Promise<Staff> {
  const { identifier } = await consumeChallenge(context, purpose, answer);
  const member = await findActiveMember(
    context.dependencies.database,
    identifier,
  );
  if (!member) {
    throw new ForbiddenError(
      'staff_not_active',
      'the verified email address belongs to no active staff member',
    );
  }
  return member;
}

export async function resetStaffPassword(
  context: AuthContext,
  body: StaffPasswordReset,
): Promise<Staff> {
  const { database, passwordHasher } = context.dependencies;
  // Hashed first, so that a 503 from the hash queue does not consume the challenge.
  const passwordHash = await passwordHasher.hashPassword(body.password);
  const staff = await verifyStaffCode(context, 'staffPasswordReset', body);
  await runTransaction(database, async transaction => {
    await transaction
      .update(staffMembers)
      .set({ passwordHash })
      .where(eq(staffMembers.id, staff.id));
    await transaction
      .delete(staffSessions)
      .where(eq(staffSessions.staffId, staff.id));
    await transaction
      .delete(codeChallenges)
      .where(
        and(
          eq(codeChallenges.identifier, staff.email),
          eq(codeChallenges.purpose, 'staffSignIn'),
        ),
      );
    await recordAudit(
      transaction,
      { staff, now: context.now },
      { action: 'staff.passwordReset', targetId: staff.id },
    );
  });
  return staff;
}

/** Returns the value of the session cookie. */
export function startStaffSession(
  database: PooledDatabase,
  staff: Staff,
  now: Date,
): Promise<string> {
  return runTransaction(database, async transaction => {
    await recordAudit(
      transaction,
      { staff, now },
      { action: 'staff.signedIn', targetId: staff.id },
    );
    return createStaffSession(transaction, staff.id, now);
  });
}

export async function endStaffSession(
  database: Database,
  sessionToken: string,
): Promise<void> {
  await database
    .delete(staffSessions)
    .where(eq(staffSessions.tokenHash, hashOpaqueToken(sessionToken)));
}

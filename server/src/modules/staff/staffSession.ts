import { addHours } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  staffMembers,
  staffSessions,
  type StaffRole,
} from '../../db/schema/index.ts';
import { generateOpaqueToken, hashOpaqueToken } from '../auth/opaqueToken.ts';

export const STAFF_SESSION_COOKIE = 'padak_staff_session';
const STAFF_SESSION_LIFETIME_HOURS = 12;

export interface Staff {
  id: string;
  name: string;
  email: string;
  role: StaffRole;
}

/** Returns the value of the session cookie. */
export async function createStaffSession(
  database: Database,
  staffId: string,
  now: Date,
): Promise<string> {
  const sessionToken = generateOpaqueToken();
  await database.insert(staffSessions).values({
    tokenHash: hashOpaqueToken(sessionToken),
    staffId,
    expiresAt: addHours(now, STAFF_SESSION_LIFETIME_HOURS),
  });
  return sessionToken;
}

/** Read on every request, so that a deactivation or a role change applies at once. */
export async function findSessionStaff(
  database: Database,
  sessionToken: string,
  now: Date,
): Promise<Staff | undefined> {
  const [staff] = await database
    .select({
      id: staffMembers.id,
      name: staffMembers.name,
      email: staffMembers.email,
      role: staffMembers.role,
    })
    .from(staffSessions)
    .innerJoin(staffMembers, eq(staffMembers.id, staffSessions.staffId))
    .where(
      and(
        eq(staffSessions.tokenHash, hashOpaqueToken(sessionToken)),
        gt(staffSessions.expiresAt, now),
        isNull(staffMembers.deactivatedAt),
      ),
    );
  return staff;
}

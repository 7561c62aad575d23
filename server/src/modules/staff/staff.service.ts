import { eq } from 'drizzle-orm';
import {
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  staffMembers,
  staffSessions,
  type StaffMemberRow,
} from '../../db/schema/index.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import type { StaffChange, StaffMember } from './staff.schemas.ts';

function getStaffStatus({
  deactivatedAt,
  passwordHash,
}: StaffMemberRow): StaffMember['status'] {
  if (deactivatedAt) {
    return 'deactivated';
  }
  return passwordHash ? 'active' : 'invited';
}

export function convertToStaffMember(row: StaffMemberRow): StaffMember {
  return { ...row, status: getStaffStatus(row) };
}

function isActiveAdministrator(row: StaffMemberRow): boolean {
  return row.role === 'administrator' && getStaffStatus(row) === 'active';
}

export async function listStaffMembers(
  database: Database,
): Promise<StaffMember[]> {
  const rows = await database
    .select()
    .from(staffMembers)
    .orderBy(staffMembers.name, staffMembers.email);
  return rows.map(convertToStaffMember);
}

export function updateStaffMember(
  database: PooledDatabase,
  actor: Actor,
  staffId: string,
  change: StaffChange,
): Promise<StaffMember> {
  return runTransaction(database, async transaction => {
    // Locking every row prevents two administrators from demoting each other concurrently.
    const members = await transaction
      .select()
      .from(staffMembers)
      .orderBy(staffMembers.id)
      .for('no key update');
    const member = members.find(({ id }) => id === staffId);
    if (!member) {
      throw new NotFoundError('staff member', staffId);
    }
    const wasActive = member.deactivatedAt === null;
    const { role = member.role, active = wasActive } = change;
    const values = {
      role,
      deactivatedAt: active ? null : (member.deactivatedAt ?? actor.now),
    };
    if (
      !members.some(row =>
        isActiveAdministrator(row === member ? { ...row, ...values } : row),
      )
    ) {
      throw new ConflictError(
        'last_administrator',
        `staff member ${staffId} is the last active administrator`,
      );
    }

    if (role !== member.role) {
      await recordAudit(transaction, actor, {
        action: 'staff.roleChanged',
        targetId: staffId,
        details: { email: member.email, previousRole: member.role, role },
      });
    }
    if (active !== wasActive) {
      await transaction
        .delete(staffSessions)
        .where(eq(staffSessions.staffId, staffId));
      await recordAudit(transaction, actor, {
        action: active ? 'staff.reactivated' : 'staff.deactivated',
        targetId: staffId,
        details: { email: member.email },
      });
    }
    return convertToStaffMember(
      getFirstRow(
        await transaction
          .update(staffMembers)
          .set(values)
          .where(eq(staffMembers.id, staffId))
          .returning(),
      ),
    );
  });
}

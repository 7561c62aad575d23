import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  like,
  lt,
  or,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { auditEntries, staffMembers, students } from '../../db/schema/index.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import type { AuditEntry, AuditQuery } from './audit.schemas.ts';

function buildFilterCondition({
  staffId,
  action,
  targetId,
  studentId,
  from,
  to,
}: AuditQuery): SQL | undefined {
  return and(
    staffId ? eq(auditEntries.staffId, staffId) : undefined,
    action
      ? or(
          eq(auditEntries.action, action),
          like(auditEntries.action, `${action}.%`),
        )
      : undefined,
    targetId ? eq(auditEntries.targetId, targetId) : undefined,
    studentId ? eq(auditEntries.studentId, studentId) : undefined,
    from ? gte(auditEntries.at, from) : undefined,
    to ? lt(auditEntries.at, to) : undefined,
  );
}

export function listAuditEntries(
  database: Database,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  return loadPage(query, (limit, offset) =>
    database
      .select({
        ...getTableColumns(auditEntries),
        staff: {
          id: staffMembers.id,
          name: staffMembers.name,
          email: staffMembers.email,
        },
        student: { id: students.id, name: students.name },
      })
      .from(auditEntries)
      .leftJoin(staffMembers, eq(staffMembers.id, auditEntries.staffId))
      .leftJoin(students, eq(students.id, auditEntries.studentId))
      .where(buildFilterCondition(query))
      .orderBy(desc(auditEntries.id))
      .limit(limit)
      .offset(offset),
  );
}

export async function listAuditActions(database: Database): Promise<string[]> {
  const rows = await database
    .selectDistinct({ action: auditEntries.action })
    .from(auditEntries)
    .orderBy(auditEntries.action);
  return rows.map(row => row.action);
}

import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from './columns.ts';
import { staffMembers } from './staff.ts';
import { students } from './students.ts';

/** Personal data: only in the `details` of rows with a `studentId`, which a completed deletion erases. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: defineInstantColumn().notNull(),
    /** Null for a change made by a job or a CLI command. */
    staffId: uuid().references(() => staffMembers.id),
    action: text().notNull(),
    targetId: uuid(),
    studentId: uuid().references(() => students.id, { onDelete: 'set null' }),
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
  },
  table => [
    index('audit_entries_staff_index').on(table.staffId, table.id),
    index('audit_entries_target_index').on(table.targetId),
    index('audit_entries_student_index').on(table.studentId),
  ],
);

import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from './columns.ts';
import { examSessions } from './exams.ts';
import { students } from './students.ts';

export const enrolmentStatus = pgEnum('enrolment_status', [
  'enrolled',
  'started',
  'submitted',
  'absent',
  'resultPublished',
]);

/** Personal data: `studentId`, `school` and `city`, which a completed deletion sets to null. */
export const enrolments = pgTable(
  'enrolments',
  {
    id: defineIdColumn(),
    studentId: uuid().references(() => students.id, { onDelete: 'set null' }),
    sessionId: uuid()
      .notNull()
      .references(() => examSessions.id, { onDelete: 'cascade' }),
    status: enrolmentStatus().notNull().default('enrolled'),
    /** Extra time granted to this candidate alone. */
    extraMinutes: integer().notNull().default(0),
    // Copied from the profile when the attempt starts. Ranks use the copies.
    classLevel: smallint(),
    school: text(),
    city: text(),
    state: text(),
    /** A digest of the normalized school, city and state: the partition of `rankClass`. */
    schoolKey: uuid(),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [
    unique('enrolments_student_session_unique').on(
      table.studentId,
      table.sessionId,
    ),
    index('enrolments_session_index').on(table.sessionId, table.status),
    index('enrolments_extended_index')
      .on(table.sessionId)
      .where(sql`${table.extraMinutes} > 0`),
  ],
);

export type EnrolmentRow = typeof enrolments.$inferSelect;

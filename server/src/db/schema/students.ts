import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts.ts';
import { defineIdColumn, defineInstantColumn } from './columns.ts';
import { deletionRequests } from './privacy.ts';

/** Personal data: yes. */
export const students = pgTable(
  'students',
  {
    id: defineIdColumn(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Orders an account's students as they were added. */
    sequenceNumber: integer().notNull().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    classLevel: smallint().notNull(),
    school: text().notNull(),
    state: text().notNull(),
    city: text().notNull(),
    dob: date().notNull(),
    guardianName: text().notNull(),
    notifyEnabled: boolean().notNull().default(true),
    showNameOnLeaderboard: boolean().notNull().default(false),
    consentVersion: text().notNull(),
    consentedAt: defineInstantColumn().notNull(),
    /** Set while a deletion request that covers this student is pending. */
    deletionRequestId: uuid().references(() => deletionRequests.id, {
      onDelete: 'set null',
    }),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [
    index('students_account_index').on(table.accountId, table.sequenceNumber),
    index('students_sequence_index').on(table.sequenceNumber),
    index('students_school_index').on(table.state, table.school, table.city),
    index('students_deletion_request_index')
      .on(table.deletionRequestId)
      .where(sql`${table.deletionRequestId} is not null`),
    check(
      'students_class_level_range',
      sql`${table.classLevel} between 1 and 10`,
    ),
  ],
);

export type StudentRow = typeof students.$inferSelect;

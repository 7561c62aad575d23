import {
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from './columns.ts';
import { exams, examSessions } from './exams.ts';
import { resultVersions } from './results.ts';
import { students } from './students.ts';

/** Staff write announcements. The server creates the other kinds. */
export const noticeKind = pgEnum('notice_kind', [
  'announcement',
  'resultPublished',
  'resultRevised',
  'sessionRescheduled',
  'sessionCancelled',
]);

export interface NoticeText {
  title: string;
  body: string;
}

/** Personal data: no. */
export const notices = pgTable('notices', {
  id: defineIdColumn(),
  /** Orders the notices that share a `publishedAt`. */
  sequenceNumber: integer().notNull().generatedByDefaultAsIdentity(),
  kind: noticeKind().notNull().default('announcement'),
  title: text().notNull(),
  body: text().notNull(),
  hindi: jsonb().$type<NoticeText>(),
  examId: uuid().references(() => exams.id, { onDelete: 'cascade' }),
  classLevel: smallint(),
  sessionId: uuid().references(() => examSessions.id, { onDelete: 'set null' }),
  resultVersionId: uuid().references(() => resultVersions.id, {
    onDelete: 'cascade',
  }),
  /** In the future while the notice is scheduled. */
  publishedAt: defineInstantColumn().notNull(),
  /** Set when the notice's rows of `push_deliveries` are created. */
  pushQueuedAt: defineInstantColumn(),
});

function defineStudentNoticeColumns() {
  return {
    studentId: uuid()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
  };
}

/** Personal data: yes; deleted with the student. A session's candidates when it was rescheduled or cancelled. */
export const noticeRecipients = pgTable(
  'notice_recipients',
  defineStudentNoticeColumns(),
  table => [primaryKey({ columns: [table.studentId, table.noticeId] })],
);

/** Personal data: yes; deleted with the student. */
export const noticeReads = pgTable(
  'notice_reads',
  { ...defineStudentNoticeColumns(), readAt: defineInstantColumn().notNull() },
  table => [primaryKey({ columns: [table.studentId, table.noticeId] })],
);

export type NoticeRow = typeof notices.$inferSelect;

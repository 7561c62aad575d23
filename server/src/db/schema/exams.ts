import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from './columns.ts';

/** Personal data: no. */
export const exams = pgTable(
  'exams',
  {
    id: defineIdColumn(),
    code: text().notNull().unique(),
    title: text().notNull(),
    subject: text().notNull(),
    minClass: smallint().notNull(),
    maxClass: smallint().notNull(),
    description: text().notNull(),
    displayOrder: integer().notNull().generatedByDefaultAsIdentity(),
  },
  table => [
    check(
      'exams_class_range',
      sql`1 <= ${table.minClass} and ${table.minClass} <= ${table.maxClass} and ${table.maxClass} <= 10`,
    ),
  ],
);

export interface SyllabusSection {
  name: string;
  topics: string[];
}

/** Personal data: no. */
export const syllabi = pgTable(
  'syllabi',
  {
    examId: uuid()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    classLevel: smallint().notNull(),
    sections: jsonb().$type<SyllabusSection[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.examId, table.classLevel] })],
);

/** Personal data: no. */
export const examSessions = pgTable(
  'exam_sessions',
  {
    id: defineIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id),
    classLevel: smallint().notNull(),
    startsAt: defineInstantColumn().notNull(),
    windowMinutes: integer().notNull().default(15),
    durationMinutes: integer().notNull(),
    /** Extra time granted to every candidate of the session. */
    extraMinutes: integer().notNull().default(0),
    enrolmentClosesAt: defineInstantColumn().notNull(),
    resultsAt: defineInstantColumn().notNull(),
    proctored: boolean().notNull(),
    resultsHeld: boolean().notNull().default(false),
    /** The instant of the first publication. */
    resultsPublishedAt: defineInstantColumn(),
  },
  table => [
    index('exam_sessions_class_index').on(table.classLevel, table.startsAt),
  ],
);

export type ExamRow = typeof exams.$inferSelect;
export type ExamSessionRow = typeof examSessions.$inferSelect;

import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { attempts } from './attempts.ts';
import {
  defineIdColumn,
  defineInstantColumn,
  defineMarksColumn,
} from './columns.ts';
import { examSessions } from './exams.ts';
import { markingRule } from './marking.ts';
import { papers, questions } from './papers.ts';
import { staffMembers } from './staff.ts';
import { students } from './students.ts';

export const certificateAward = pgEnum('certificate_award', [
  'participation',
  'merit',
]);
export const resultRequestKind = pgEnum('result_request_kind', [
  'preview',
  'republication',
]);

export interface ScoreCount {
  score: number;
  count: number;
}

export interface QuestionTotals {
  /** How many candidates chose each option. */
  optionCounts: number[];
  timeSpentSec: number;
  /** The candidates who spent any time on the question. */
  visitorCount: number;
}

/** What a comparison needs to know about a group of attempts. Its size depends on the paper, not on the group. */
export interface CohortTotals {
  /** In ascending order of score. */
  scoreCounts: ScoreCount[];
  totalsByQuestionId: Record<string, QuestionTotals>;
}

/** Personal data: no. One calculation of a session's results. A published version never changes. */
export const resultVersions = pgTable(
  'result_versions',
  {
    id: defineIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => examSessions.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    calculatedAt: defineInstantColumn().notNull(),
    /** Null for the preview, which only staff see and the next calculation replaces. */
    publishedAt: defineInstantColumn(),
    /** True for the version that students see. */
    isCurrent: boolean().notNull().default(false),
    /** Null for the first publication, which the schedule triggers. */
    publisherId: uuid().references(() => staffMembers.id),
    reason: text(),
    maxScore: defineMarksColumn().notNull(),
    /** The ranked attempts. */
    candidateCount: integer().notNull(),
    disqualifiedCount: integer().notNull(),
    underReviewCount: integer().notNull(),
    scoreCounts: jsonb().$type<ScoreCount[]>().notNull(),
    /** The population variance of the number of correct answers, for KR-20. */
    correctCountVariance: doublePrecision().notNull(),
    // Differences from the previous version.
    changedCount: integer().notNull().default(0),
    scoreRaisedCount: integer().notNull().default(0),
    scoreLoweredCount: integer().notNull().default(0),
    rankChangedCount: integer().notNull().default(0),
  },
  table => [
    unique('result_versions_session_version_unique').on(
      table.sessionId,
      table.version,
    ),
    uniqueIndex('result_versions_current_index')
      .on(table.sessionId)
      .where(sql`${table.isCurrent}`),
  ],
);

/** A leaderboard lists the ranks up to this one, with everyone who ties for them. */
export const LAST_LEADERBOARD_RANK = 100;

/** Personal data: only through the attempt's `studentId`. Ranks, percentile and award are null when disqualified. */
export const attemptResults = pgTable(
  'attempt_results',
  {
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    versionId: uuid()
      .notNull()
      .references(() => resultVersions.id, { onDelete: 'cascade' }),
    /** The 1-based row number in rank order, without ties or gaps. */
    position: integer().notNull(),
    rankNational: integer(),
    rankState: integer(),
    rankClass: integer(),
    cohortSizeState: integer(),
    cohortSizeClass: integer(),
    correct: smallint().notNull(),
    wrong: smallint().notNull(),
    score: defineMarksColumn().notNull(),
    percentile: numeric({ precision: 10, scale: 7, mode: 'number' }),
    state: text(),
    award: certificateAward(),
    isDisqualified: boolean().notNull(),
    /** Late answer changes raised the score, and no reviewer has cleared them. */
    isUnderReview: boolean().notNull(),
    /** The result differs from the previous version's. True for everyone in version 1. */
    isChanged: boolean().notNull(),
    /** How many republications have changed this result. */
    revision: smallint().notNull(),
    // The values before the latest change.
    previousScore: defineMarksColumn(),
    previousRankNational: integer(),
    /** The scored option of each question that changed late, by question id. A reviewer can overwrite those responses later. */
    lateAnswers: jsonb().$type<Record<string, number | null>>(),
  },
  table => [
    primaryKey({ columns: [table.attemptId, table.versionId] }),
    index('attempt_results_position_index').on(table.versionId, table.position),
    index('attempt_results_national_top_index')
      .on(table.versionId, table.rankNational, table.position)
      .where(
        sql`${table.rankNational} <= ${sql.raw(String(LAST_LEADERBOARD_RANK))}`,
      ),
    index('attempt_results_state_top_index')
      .on(table.versionId, table.state, table.rankState, table.position)
      .where(
        sql`${table.rankState} <= ${sql.raw(String(LAST_LEADERBOARD_RANK))}`,
      ),
    index('attempt_results_late_index')
      .on(table.versionId)
      .where(sql`${table.lateAnswers} is not null`),
  ],
);

/** The rows of `attempt_results` that students may see. Only the columns that Drizzle queries read are declared. */
export const publishedResults = pgView('published_results', {
  attemptId: uuid().notNull(),
  revision: smallint().notNull(),
}).as(sql`
  select attempt_results.*, result_versions.session_id, result_versions.version, result_versions.published_at,
    result_versions.max_score, result_versions.candidate_count
  from attempt_results
  join result_versions on result_versions.id = attempt_results.version_id
  where result_versions.is_current
`);

/** Personal data: no. A question's row of `question_markings` as one version applied it, and the ranked candidates' totals. */
export const questionResults = pgTable(
  'question_results',
  {
    versionId: uuid()
      .notNull()
      .references(() => resultVersions.id, { onDelete: 'cascade' }),
    questionId: uuid()
      .notNull()
      .references(() => questions.id),
    rule: markingRule().notNull(),
    acceptedIndexes: smallint().array().notNull(),
    maxMarks: defineMarksColumn().notNull(),
    blankMarks: defineMarksColumn().notNull(),
    optionMarks: defineMarksColumn().array().notNull(),
    correctionReason: text(),
    optionCounts: integer().array().notNull(),
    /** For each option, the sum of the total scores of the candidates who chose it. */
    optionScoreSums: doublePrecision().array().notNull(),
    timeSpentSec: doublePrecision().notNull(),
    visitorCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.versionId, table.questionId] })],
);

/** Personal data: no. The calculations that staff have requested. The calculation's transaction deletes the row. */
export const resultRequests = pgTable('result_requests', {
  id: defineIdColumn(),
  sessionId: uuid()
    .notNull()
    .references(() => examSessions.id, { onDelete: 'cascade' }),
  kind: resultRequestKind().notNull(),
  staffId: uuid()
    .notNull()
    .references(() => staffMembers.id),
  reason: text(),
});

/** Personal data: only through the attempt, with which it is deleted. */
export const mockResults = pgTable('mock_results', {
  attemptId: uuid()
    .primaryKey()
    .references(() => attempts.id, { onDelete: 'cascade' }),
  maxScore: defineMarksColumn().notNull(),
  correct: smallint().notNull(),
  wrong: smallint().notNull(),
  /** The first attempt that the student submitted at this paper, before seeing its key. */
  isFirstAttempt: boolean().notNull(),
});

/** Personal data: no. The running totals of the first attempts at a mock. */
export const mockCohorts = pgTable('mock_cohorts', {
  paperId: uuid()
    .primaryKey()
    .references(() => papers.id, { onDelete: 'cascade' }),
  totals: jsonb().$type<CohortTotals>().notNull(),
});

/** Personal data: yes; deleted with the student. The questions missed in an attempt and since answered correctly in practice. */
export const resolvedMistakes = pgTable(
  'resolved_mistakes',
  {
    studentId: uuid()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    // No foreign keys: an attempt is deleted only with its student, and attempted questions are frozen.
    attemptId: uuid().notNull(),
    questionId: uuid().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.studentId, table.attemptId, table.questionId],
    }),
  ],
);

/** Personal data: yes; deleted with the student. Created by the first download of each revision of a result. */
export const certificates = pgTable(
  'certificates',
  {
    /** 128 random bits, in hexadecimal. */
    code: text().primaryKey(),
    studentId: uuid()
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    revision: smallint().notNull(),
    /** As printed. A renamed student's next download is a new certificate, which supersedes this one. */
    studentName: text().notNull(),
    award: certificateAward().notNull(),
    issuedAt: defineInstantColumn().notNull(),
  },
  table => [
    unique('certificates_revision_unique').on(
      table.attemptId,
      table.revision,
      table.studentName,
    ),
    index('certificates_student_index').on(table.studentId),
  ],
);

export type ResultVersionRow = typeof resultVersions.$inferSelect;
export type QuestionResultRow = typeof questionResults.$inferSelect;

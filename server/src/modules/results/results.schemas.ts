import { z } from 'zod';
import { certificateAward, markingRule } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { attemptKindSchema } from '../attempts/attempts.schemas.ts';
import {
  formulasSchema,
  questionSchema,
  skillSchema,
} from '../papers/papers.schemas.ts';

export const markingRuleSchema = z
  .enum(markingRule.enumValues)
  .meta({ id: 'MarkingRule' });

export const awardSchema = z
  .enum(certificateAward.enumValues)
  .meta({ id: 'Award' });

export const scoreBinSchema = z
  .object({
    fromScore: z.number(),
    toScore: z.number().describe('Exclusive.'),
    count: z.int(),
  })
  .meta({ id: 'ScoreBin' });

export const examShape = {
  examId: z.uuid(),
  examCode: z.string(),
  examTitle: z.string(),
};

export const attemptedPaperShape = {
  ...examShape,
  kind: attemptKindSchema,
  title: z.string().describe("A mock's title, or the exam's."),
};

const standingShape = {
  percentile: z
    .number()
    .nullable()
    .describe(
      'The share of the cohort at or below this score. Truncate it for display.',
    ),
  rankNational: z.int().nullable(),
  rankState: z.int().nullable(),
  rankClass: z
    .int()
    .nullable()
    .describe('Among the candidates of the same school, city and state.'),
  cohortSizeNational: z.int().nullable(),
  cohortSizeState: z.int().nullable(),
  cohortSizeClass: z.int().nullable(),
  state: z.string().nullable().describe('The state of rankState.'),
};

const answerCountsShape = {
  correct: z.int(),
  wrong: z.int(),
  unattempted: z.int(),
  accuracy: z.number(),
};

export const keyedQuestionSchema = z.object({
  ...questionSchema.shape,
  correctIndex: z.int().describe('The first of correctIndexes.'),
  correctIndexes: z.array(z.int()),
  explanation: z
    .string()
    .describe("Empty when a correction rejected the author's key."),
  rule: markingRuleSchema,
  correctionReason: z.string().nullable(),
});

export const reviewedAnswerSchema = z.object({
  chosenIndex: z.int().nullable(),
  markedForReview: z.boolean(),
  timeSpentSec: z.int(),
  outcome: z.enum(['correct', 'wrong', 'skipped', 'dropped']),
  marks: z.number(),
  correctPercent: z
    .number()
    .nullable()
    .describe('The share of the cohort that answered correctly.'),
  averageTimeSec: z.number().nullable(),
});

const reviewQuestionSchema = z
  .object({ ...keyedQuestionSchema.shape, ...reviewedAnswerSchema.shape })
  .meta({ id: 'ReviewQuestion' });

export const questionIdsSchema = z.array(z.uuid());

const weakSectionSchema = z
  .object({
    name: z.string(),
    advice: z.string(),
    missedQuestionIds: questionIdsSchema,
    easyMissedCount: z.int(),
    topics: z.array(
      z.object({ name: z.string(), missedQuestionIds: questionIdsSchema }),
    ),
  })
  .meta({ id: 'WeakSection' });

const findingsSchema = z
  .object({
    summary: z.enum(['fullScore', 'mixed', 'noneCorrect', 'blank']),
    strength: z
      .object({ name: z.string(), correct: z.int(), questionCount: z.int() })
      .nullable()
      .describe('A section or a topic.'),
    weakSections: z.array(weakSectionSchema).describe('The weakest first.'),
    missedQuestionIds: questionIdsSchema.describe('Wrong or skipped.'),
    rushedQuestionIds: questionIdsSchema.describe(
      'Wrong, in under half of the usual time.',
    ),
    slowQuestionIds: questionIdsSchema.describe(
      'Wrong, in over one and a half times the usual time.',
    ),
    easyMissedQuestionIds: questionIdsSchema.describe(
      'Missed, though most of the cohort answered correctly.',
    ),
  })
  .meta({ id: 'Findings' });

/** A result without its questions. */
export const resultOverviewSchema = z.object({
  attemptId: z.uuid(),
  paperId: z.uuid(),
  sessionId: z.uuid().nullable(),
  ...attemptedPaperShape,
  classLevel: z.int(),
  takenAt: z.date(),
  timeUsedSec: z.int(),
  score: z.number(),
  maxScore: z.number(),
  ...answerCountsShape,
  ...standingShape,
  topperScore: z.number().nullable(),
  averageScore: z.number().nullable(),
  distribution: z.array(scoreBinSchema),
  sectionScores: z.array(
    z.object({
      name: z.string(),
      score: z.number(),
      maxScore: z.number(),
      averageScore: z.number().nullable(),
      ...answerCountsShape,
    }),
  ),
  topicScores: z.array(z.object({ name: z.string(), ...answerCountsShape })),
  skillScores: z.array(z.object({ name: skillSchema, ...answerCountsShape })),
  feedback: z.string().describe("The author's advice for the weak sections."),
  findings: findingsSchema,
  resultVersion: z.int().nullable(),
  revision: z
    .int()
    .describe('How many republications have changed this result.'),
  previousScore: z.number().nullable(),
  previousRankNational: z.int().nullable(),
  award: z.union([awardSchema, z.null()]),
  isUnderReview: z
    .boolean()
    .describe(
      'Late answers raised the score: no leaderboard row or merit until a reviewer clears them.',
    ),
});

export const resultStatsSchema = z
  .object({
    ...resultOverviewSchema.shape,
    questions: z
      .array(reviewQuestionSchema)
      .describe('In the order that the student saw.'),
    formulas: formulasSchema,
  })
  .meta({
    id: 'ResultStats',
    description:
      "A mock is compared with other students' first attempts, and has no state or class rank. Under 10 of those, every comparison is null.",
  });

export const resultSummarySchema = z
  .object({
    id: z
      .uuid()
      .describe("The attempt's id, or an absent student's enrolment id."),
    attemptId: z.uuid().nullable(),
    sessionId: z.uuid().nullable(),
    ...attemptedPaperShape,
    status: z.enum([
      'awaiting',
      'published',
      'revised',
      'held',
      'absent',
      'disqualified',
    ]),
    takenAt: z.date(),
    resultsAt: z.date().nullable(),
    score: z.number().nullable(),
    maxScore: z.number().nullable(),
    accuracy: z.number().nullable(),
    ...standingShape,
  })
  .meta({ id: 'ResultSummary' });

export const resultFilterSchema = pageQuerySchema.extend({
  kind: attemptKindSchema.optional(),
});

export const examProgressSchema = z
  .object({
    ...examShape,
    points: z
      .array(
        z.object({
          attemptId: z.uuid(),
          kind: attemptKindSchema,
          takenAt: z.date(),
          score: z.number(),
          maxScore: z.number(),
          accuracy: z.number(),
        }),
      )
      .describe('The latest results, oldest first.'),
  })
  .meta({ id: 'ExamProgress' });

export type Award = z.infer<typeof awardSchema>;
export type ScoreBin = z.infer<typeof scoreBinSchema>;
export type ReviewedAnswer = z.infer<typeof reviewedAnswerSchema>;
export type WeakSection = z.infer<typeof weakSectionSchema>;
export type Findings = z.infer<typeof findingsSchema>;
export type ResultOverview = z.infer<typeof resultOverviewSchema>;
export type ResultStats = z.infer<typeof resultStatsSchema>;
export type AnswerCounts = Pick<ResultStats, keyof typeof answerCountsShape>;
export type Standing = Pick<ResultStats, keyof typeof standingShape>;
export type ResultSummary = z.infer<typeof resultSummarySchema>;
export type ResultFilter = z.infer<typeof resultFilterSchema>;
export type ExamProgress = z.infer<typeof examProgressSchema>;

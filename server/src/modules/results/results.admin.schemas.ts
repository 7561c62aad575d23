import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, reasonSchema } from '../../http/schemas.ts';
import { staffExamSessionSchema } from '../exams/sessions.schemas.ts';
import { formulasSchema, optionIndexSchema } from '../papers/papers.schemas.ts';
import {
  awardSchema,
  markingRuleSchema,
  scoreBinSchema,
} from './results.schemas.ts';

const resultVersionSchema = z
  .object({
    id: z.uuid(),
    version: z.int(),
    calculatedAt: z.date(),
    publishedAt: z.date().nullable().describe('Null for the preview.'),
    publisherName: z.string().nullable(),
    reason: z.string().nullable(),
    candidateCount: z.int().describe('The ranked attempts.'),
    disqualifiedCount: z.int(),
    underReviewCount: z
      .int()
      .describe(
        'Ranked attempts whose score a late upload raised, and which no reviewer has cleared.',
      ),
    maxScore: z.number(),
    topperScore: z.number().nullable(),
    averageScore: z.number().nullable(),
    medianScore: z.number().nullable(),
    standardDeviation: z.number().nullable(),
    distribution: z.array(scoreBinSchema),
    changedCount: z
      .int()
      .describe(
        'The results that differ from the previous version: their students are notified.',
      ),
    scoreRaisedCount: z.int(),
    scoreLoweredCount: z.int(),
    rankChangedCount: z
      .int()
      .describe('National ranks that differ from the previous version.'),
  })
  .meta({ id: 'ResultVersion' });

const pendingChangesSchema = z
  .object({
    correctionCount: z.int(),
    verdictCount: z.int(),
    restoredAttemptCount: z.int(),
  })
  .meta({
    id: 'PendingResultChanges',
    description: 'What has changed since the current version was published.',
  });

export const pendingRepublicationSchema = z
  .object({
    sessionId: z.uuid(),
    examTitle: z.string(),
    classLevel: z.int(),
    ...pendingChangesSchema.shape,
  })
  .meta({ id: 'PendingRepublication' });

const keyCorrectionSchema = z
  .object({
    questionId: z.uuid(),
    rule: markingRuleSchema,
    acceptedIndexes: z.array(z.int()).nullable(),
    reason: z.string(),
    correctedAt: z.date(),
  })
  .meta({ id: 'KeyCorrection' });

export const sessionResultsSchema = z
  .object({
    session: staffExamSessionSchema,
    activity: z
      .enum(['idle', 'previewing', 'publishing'])
      .describe('Calculations run in the background: poll until `idle`.'),
    versions: z
      .array(resultVersionSchema)
      .describe(
        'The published versions, newest first. Students see the first.',
      ),
    preview: z
      .union([resultVersionSchema, z.null()])
      .describe('What a publication would have produced at its calculatedAt.'),
    isPreviewStale: z.boolean(),
    pendingChanges: pendingChangesSchema,
    corrections: z
      .array(keyCorrectionSchema)
      .describe('Every correction in force, published or not.'),
  })
  .meta({ id: 'SessionResults' });

const itemStatisticsSchema = z
  .object({
    questionId: z.uuid(),
    number: z.int().describe('1-based, in paper order.'),
    section: z.string(),
    text: z.string(),
    originalIndex: z.int().describe("The author's key."),
    rule: markingRuleSchema,
    acceptedIndexes: z
      .array(z.int())
      .describe('The key that this version applied.'),
    difficulty: z
      .number()
      .nullable()
      .describe(
        'The proportion of candidates, 0 to 1, who chose an accepted option.',
      ),
    pointBiserial: z
      .number()
      .nullable()
      .describe(
        'The correlation of choosing an accepted option with the score on the other questions.',
      ),
    options: z.array(
      z.object({
        text: z.string(),
        count: z.int(),
        pointBiserial: z.number().nullable(),
      }),
    ),
    blankCount: z.int(),
    suspectedKeyIndex: z
      .int()
      .nullable()
      .describe(
        '"Check this key": a distractor that correlates better than the key does.',
      ),
  })
  .meta({ id: 'ItemStatistics' });

export const itemAnalysisSchema = z
  .object({
    kr20: z.number().nullable(),
    questions: z.array(itemStatisticsSchema),
    formulas: formulasSchema,
  })
  .meta({ id: 'ItemAnalysis' });

export const candidateResultSchema = z
  .object({
    attemptId: z.uuid(),
    studentId: z
      .uuid()
      .nullable()
      .describe(
        'Null, like the name, school and city, after a completed deletion.',
      ),
    studentName: z.string().nullable(),
    school: z.string().nullable(),
    city: z.string().nullable(),
    state: z.string().nullable(),
    status: z.enum(['ranked', 'underReview', 'disqualified']),
    score: z.number(),
    correct: z.int(),
    wrong: z.int(),
    percentile: z.number().nullable(),
    rankNational: z.int().nullable(),
    rankState: z.int().nullable(),
    rankClass: z.int().nullable(),
    award: z.union([awardSchema, z.null()]),
    previousScore: z
      .number()
      .nullable()
      .describe('Set when this version changed the result.'),
    previousRankNational: z.int().nullable(),
  })
  .meta({ id: 'CandidateResult' });

export const candidateFilterSchema = pageQuerySchema.extend({
  search: z
    .string()
    .trim()
    .max(100)
    .optional()
    .describe("Part of a student's name."),
  show: z
    .enum(['all', 'changed', 'underReview', 'disqualified'])
    .default('all'),
});

export const correctionParamsSchema = z.object({
  id: idSchema,
  questionId: idSchema,
});

const correctionReasonSchema = reasonSchema.describe(
  'Students read it in the question review.',
);

export const correctionInputSchema = z.discriminatedUnion('rule', [
  z.object({
    rule: z.literal('acceptOptions'),
    acceptedIndexes: z.array(optionIndexSchema).min(1).max(5),
    reason: correctionReasonSchema,
  }),
  z.object({
    rule: z.enum(['marksToAll', 'dropped']),
    reason: correctionReasonSchema,
  }),
]);

export const reasonInputSchema = z.object({ reason: reasonSchema });

export type ResultVersion = z.infer<typeof resultVersionSchema>;
export type PendingChanges = z.infer<typeof pendingChangesSchema>;
export type PendingRepublication = z.infer<typeof pendingRepublicationSchema>;
export type SessionResults = z.infer<typeof sessionResultsSchema>;
export type ItemStatistics = z.infer<typeof itemStatisticsSchema>;
export type ItemAnalysis = z.infer<typeof itemAnalysisSchema>;
export type CandidateResult = z.infer<typeof candidateResultSchema>;
export type CandidateFilter = z.infer<typeof candidateFilterSchema>;
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

import { z } from 'zod';
import {
  attemptStatus,
  reviewVerdict,
  submitReason,
} from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { reasonSchema } from '../../http/schemas.ts';
import { proctorEventTypeSchema } from './proctoring.schemas.ts';
import { FLAG_TYPES, SEVERITIES } from './reviewFlags.ts';

const verdictSchema = z.enum(reviewVerdict.enumValues);

const reviewStatusSchema = z
  .enum(['pending', 'cleared', 'disqualified', 'unflagged'])
  .meta({
    id: 'ReviewStatus',
    description:
      'A cleared attempt is pending when it has a flag or a late upload that its reviewer did not see.',
  });

export const reviewSessionSchema = z
  .object({
    id: z.uuid(),
    examCode: z.string(),
    examTitle: z.string(),
    classLevel: z.int(),
    proctored: z.boolean(),
    startsAt: z.date(),
    resultsAt: z.date(),
    resultsHeld: z.boolean(),
    resultsPublishedAt: z.date().nullable(),
    attemptCount: z.int(),
    flaggedCount: z.int(),
    pendingCount: z.int(),
  })
  .meta({ id: 'ReviewSession' });

export const reviewSummarySchema = z
  .object({
    ...reviewSessionSchema.shape,
    flaggedTopCount: z.int().meta({
      description:
        'Flagged attempts among the 100 highest scores, ties included.',
    }),
  })
  .meta({ id: 'ReviewSummary' });

const reviewFlagSchema = z
  .object({
    type: z.enum(FLAG_TYPES),
    count: z.int(),
    severity: z.enum(SEVERITIES),
  })
  .meta({ id: 'ReviewFlag' });

export const reviewQueueQuerySchema = pageQuerySchema.extend({
  status: reviewStatusSchema.default('pending'),
  flag: z.enum(FLAG_TYPES).optional(),
});

export const reviewQueueItemSchema = z
  .object({
    attemptId: z.uuid(),
    studentName: z.string(),
    score: z.number().nullable(),
    reviewStatus: reviewStatusSchema,
    flags: z
      .array(reviewFlagSchema)
      .meta({ description: 'Most severe first.' }),
  })
  .meta({ id: 'ReviewQueueItem' });

const reviewEventSchema = z
  .object({
    id: z.uuid(),
    type: proctorEventTypeSchema,
    at: z.date(),
    level: z.number().nullable(),
    deviceModel: z.string().nullable(),
    hasSnapshot: z.boolean(),
  })
  .meta({ id: 'ReviewEvent' });

const lateUploadSchema = z.object({
  receivedAt: z.date(),
  changedAnswerCount: z
    .int()
    .meta({ description: '0 once the earlier answers have been restored.' }),
  earlierScore: z.number().meta({
    description:
      'The score without the late changes, by the same key as `score`.',
  }),
});

export const attemptReviewSchema = z
  .object({
    ...reviewQueueItemSchema.shape,
    sessionId: z.uuid(),
    studentId: z.uuid(),
    school: z.string().nullable(),
    city: z.string().nullable(),
    state: z.string().nullable(),
    status: z.enum(attemptStatus.enumValues),
    submitReason: z.enum(submitReason.enumValues).nullable(),
    startedAt: z.date(),
    deadline: z.date(),
    submittedAt: z.date().nullable(),
    snapshotCount: z.int(),
    expectedSnapshotCount: z.int(),
    devices: z
      .array(
        z.object({
          deviceModel: z.string().nullable(),
          replacedAt: z.date().nullable(),
        }),
      )
      .meta({
        description: 'In the order of use. The last one holds the attempt.',
      }),
    events: z.array(reviewEventSchema),
    sharedAccountAttempts: z.array(
      reviewQueueItemSchema.pick({
        attemptId: true,
        studentName: true,
        score: true,
      }),
    ),
    lateUpload: lateUploadSchema.nullable(),
    verdict: z
      .object({
        verdict: verdictSchema,
        reason: z.string(),
        reviewerName: z.string(),
        reviewedAt: z.date(),
      })
      .nullable(),
  })
  .meta({ id: 'AttemptReview' });

export const verdictBodySchema = z.object({
  verdict: verdictSchema,
  reason: reasonSchema,
});

export const restoreBodySchema = z.object({ reason: reasonSchema });

export type ReviewSession = z.infer<typeof reviewSessionSchema>;
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;
export type ReviewQueueQuery = z.output<typeof reviewQueueQuerySchema>;
export type ReviewQueueItem = z.infer<typeof reviewQueueItemSchema>;
export type AttemptReview = z.infer<typeof attemptReviewSchema>;
export type VerdictBody = z.infer<typeof verdictBodySchema>;

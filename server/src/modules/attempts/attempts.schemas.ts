import { z } from 'zod';
import { attemptStatus, submitReason } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../../http/schemas.ts';
import { optionIndexSchema } from '../papers/papers.schemas.ts';

const MAX_RESPONSE_COUNT = 500;
const MAX_TIME_SPENT_SECONDS = 7 * 24 * 60 * 60;

const attemptStatusSchema = z.enum(attemptStatus.enumValues);
export const attemptKindSchema = z.enum(['mock', 'exam']);
const submitReasonSchema = z
  .enum(submitReason.enumValues)
  .meta({ id: 'SubmitReason' });
export const deviceIdSchema = createTextSchema(100);

const responseInputSchema = z
  .object({
    questionId: idSchema,
    chosenIndex: optionIndexSchema.nullable(),
    markedForReview: z.boolean().default(false),
    timeSpentSec: z.int().min(0).max(MAX_TIME_SPENT_SECONDS).default(0),
    updatedAt: instantSchema,
  })
  .meta({ id: 'ResponseInput' });

const responseBatchSchema = z
  .array(responseInputSchema)
  .max(MAX_RESPONSE_COUNT);

export const startInputSchema = z.object({
  id: idSchema,
  deviceId: deviceIdSchema,
  paperId: idSchema.optional().describe('Starts a mock.'),
  enrolmentId: idSchema.optional().describe('Starts an exam.'),
  deviceModel: z.string().trim().max(200).optional(),
  takeOver: z
    .boolean()
    .optional()
    .describe('Moves an exam in progress to this device.'),
  startedAt: instantSchema
    .optional()
    .describe('For a mock that started offline; capped at the server time.'),
});

export const saveInputSchema = z.object({
  deviceId: deviceIdSchema,
  responses: responseBatchSchema,
});

export const submitInputSchema = z.object({
  deviceId: deviceIdSchema,
  submittedAt: instantSchema,
  reason: submitReasonSchema,
  responses: responseBatchSchema.default([]),
});

export const attemptFilterSchema = pageQuerySchema.extend({
  kind: attemptKindSchema.optional(),
  examId: idSchema.optional(),
});

export const attemptSummarySchema = z
  .object({
    id: z.uuid(),
    studentId: z.uuid(),
    paperId: z.uuid(),
    enrolmentId: z.uuid().nullable(),
    kind: attemptKindSchema,
    examId: z.uuid(),
    examTitle: z.string(),
    title: z.string().describe("The exam's title, or a mock's own."),
    proctored: z.boolean(),
    resultsAt: z.date().nullable(),
    startedAt: z.date(),
    deadline: z.date(),
    submittedAt: z.date().nullable(),
    finalizedAt: z.date().nullable().describe('Set once responses are closed.'),
    reopenedAt: z.date().nullable(),
    status: attemptStatusSchema,
    submitReason: z.union([submitReasonSchema, z.null()]),
    score: z
      .number()
      .nullable()
      .describe(
        'Null until a mock is finalized or the results of an exam are published.',
      ),
    timeUsedSec: z.int().nullable(),
    deviceId: z.string().describe('The device that holds the attempt.'),
    backgroundCount: z.int(),
  })
  .meta({ id: 'AttemptSummary' });

const savedResponseSchema = z
  .object({
    attemptId: z.uuid(),
    questionId: z.uuid(),
    chosenIndex: z.int().nullable(),
    markedForReview: z.boolean(),
    timeSpentSec: z.int(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'SavedResponse' });

export const attemptSchema = z
  .object({
    ...attemptSummarySchema.shape,
    responses: z.array(savedResponseSchema),
    questionOrder: z.array(z.uuid()),
    serverTime: z.date(),
  })
  .meta({ id: 'Attempt' });

export const syncStateSchema = z
  .object({
    serverTime: z.date(),
    deadline: z.date(),
    status: attemptStatusSchema,
    deviceId: z.string().describe('The device that holds the attempt.'),
    finalized: z.boolean(),
  })
  .meta({ id: 'SyncState' });

export const grantedTimeSchema = z.object({
  minutes: z.int().min(1).max(240),
  reason: reasonSchema,
});

export const extensionInputSchema = grantedTimeSchema.extend({
  enrolmentId: idSchema
    .optional()
    .describe('Without it, every candidate gets the extra time.'),
});

export type ResponseInput = z.infer<typeof responseInputSchema>;
export type StartInput = z.infer<typeof startInputSchema>;
export type SaveInput = z.infer<typeof saveInputSchema>;
export type SubmitInput = z.infer<typeof submitInputSchema>;
export type AttemptFilter = z.infer<typeof attemptFilterSchema>;
export type AttemptSummary = z.infer<typeof attemptSummarySchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
export type GrantedTime = z.infer<typeof grantedTimeSchema>;
export type ExtensionInput = z.infer<typeof extensionInputSchema>;

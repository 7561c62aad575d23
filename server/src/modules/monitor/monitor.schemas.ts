import { z } from 'zod';
import { submitReason } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const candidateStatusSchema = z
  .enum(['notStarted', 'inProgress', 'disconnected', 'submitted', 'absent'])
  .meta({
    id: 'CandidateStatus',
    description:
      '`disconnected` is an attempt in progress whose device has been silent for 90 s.',
  });

export const monitorCountsSchema = z
  .object({
    serverTime: z.date(),
    enrolled: z
      .int()
      .describe('Every candidate: the sum of the five statuses.'),
    notStarted: z.int(),
    inProgress: z.int(),
    disconnected: z.int(),
    submitted: z.int(),
    absent: z.int(),
    flagged: z.int(),
  })
  .meta({ id: 'MonitorCounts' });

export const candidateSchema = z
  .object({
    enrolmentId: z.uuid(),
    studentId: z.uuid(),
    name: z.string(),
    identifier: z.string(),
    school: z.string(),
    city: z.string(),
    state: z.string(),
    status: candidateStatusSchema,
    flagged: z.boolean(),
    extraMinutes: z.int(),
    attemptId: z.uuid().nullable(),
    deadline: z.date().nullable(),
    lastSeenAt: z.date().nullable(),
    submittedAt: z.date().nullable(),
    submitReason: z.enum(submitReason.enumValues).nullable(),
    deviceModel: z.string().nullable(),
    answeredCount: z.int(),
  })
  .meta({ id: 'Candidate' });

export const candidateFilterSchema = pageQuerySchema.extend({
  status: z.enum([...candidateStatusSchema.options, 'flagged']).optional(),
  search: z
    .string()
    .trim()
    .max(100)
    .optional()
    .describe('Part of a name, a school, a mobile number or an email address.'),
});

export type MonitorCounts = z.infer<typeof monitorCountsSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
export type CandidateFilter = z.infer<typeof candidateFilterSchema>;

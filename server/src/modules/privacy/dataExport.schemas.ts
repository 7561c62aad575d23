import { z } from 'zod';
import { studentSchema } from '../students/students.schemas.ts';

const exportedAnswerSchema = z.object({
  question: z
    .string()
    .nullable()
    .describe('Null for an exam until its results are published.'),
  chosenIndex: z.int().nullable(),
  chosenOption: z.string().nullable(),
  markedForReview: z.boolean(),
  timeSpentSec: z.int(),
});

const exportedProctorEventSchema = z.object({
  type: z.string(),
  at: z.date(),
  level: z.number().nullable(),
  deviceModel: z.string().nullable(),
  hasPhoto: z.boolean(),
});

const exportedAttemptSchema = z.object({
  id: z.uuid(),
  examTitle: z.string(),
  paperTitle: z.string(),
  kind: z.string(),
  status: z.string(),
  startedAt: z.date(),
  submittedAt: z.date().nullable(),
  deviceModel: z.string().nullable(),
});

const exportedEnrolmentSchema = z.object({
  examTitle: z.string(),
  classLevel: z.int(),
  startsAt: z.date(),
  status: z.string(),
  school: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
});

const exportedResultSchema = z.object({
  score: z.number(),
  maxScore: z.number(),
  correct: z.int(),
  wrong: z.int(),
  percentile: z.number().nullable(),
  rankNational: z.int().nullable(),
  rankState: z.int().nullable(),
  rankClass: z.int().nullable(),
  award: z.string().nullable(),
});

const exportedNoticeSchema = z.object({
  title: z.string(),
  publishedAt: z.date(),
  readAt: z.date().nullable(),
});

export const dataExportSchema = z.object({
  exportedAt: z.date(),
  account: z.object({
    identifier: z.string(),
    createdAt: z.date(),
    devices: z.array(z.object({ signedInAt: z.date() })),
    pushSubscriptions: z.array(
      z.object({
        channel: z.string(),
        token: z.string(),
        language: z.string(),
        registeredAt: z.date(),
      }),
    ),
  }),
  students: z.array(
    z.object({
      ...studentSchema.shape,
      consentVersion: z.string(),
      consentedAt: z.date(),
      enrolments: z.array(exportedEnrolmentSchema),
      notices: z.array(exportedNoticeSchema),
      attempts: z.array(
        exportedAttemptSchema.extend({
          result: exportedResultSchema
            .nullable()
            .describe('Null until the result is released.'),
          answers: z.array(exportedAnswerSchema),
          proctorEvents: z.array(exportedProctorEventSchema),
          certificates: z.array(
            z.object({
              code: z.string(),
              studentName: z.string(),
              award: z.string(),
              issuedAt: z.date(),
            }),
          ),
          resolvedMistakes: z.array(z.object({ questionId: z.uuid() })),
        }),
      ),
    }),
  ),
});

export type DataExport = z.input<typeof dataExportSchema>;
export type ExportedStudent = DataExport['students'][number];
export type ExportedAnswer = z.input<typeof exportedAnswerSchema>;
export type ExportedAttempt = z.input<typeof exportedAttemptSchema>;
export type ExportedEnrolment = z.input<typeof exportedEnrolmentSchema>;
export type ExportedNotice = z.input<typeof exportedNoticeSchema>;
export type ExportedProctorEvent = z.input<typeof exportedProctorEventSchema>;

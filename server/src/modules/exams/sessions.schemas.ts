import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  classLevelParameterSchema,
  classLevelSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { examSchema } from './exams.schemas.ts';

const markedQuestionsShape = {
  questionCount: z.int(),
  marksCorrect: z.number(),
  marksWrong: z.number(),
};

const markingSchemeSchema = z
  .object({
    ...markedQuestionsShape,
    maxScore: z.number(),
    sections: z.array(z.object({ name: z.string(), ...markedQuestionsShape })),
  })
  .meta({ id: 'MarkingScheme' });

const sessionShape = {
  id: z.uuid(),
  examId: z.uuid(),
  classLevel: z.int(),
  startsAt: z.date(),
  windowMinutes: z.int(),
  windowEndsAt: z
    .date()
    .describe('The first instant at which a start is refused.'),
  durationMinutes: z.int(),
  enrolmentClosesAt: z.date(),
  resultsAt: z.date(),
  resultsHeld: z.boolean(),
  proctored: z.boolean(),
};

export const examSessionSchema = z
  .object({
    ...sessionShape,
    markingScheme: z
      .union([markingSchemeSchema, z.null()])
      .describe('Null until the paper is published.'),
    overlaps: z
      .array(
        z.object({
          studentId: z.uuid(),
          studentName: z.string(),
          examTitle: z.string(),
        }),
      )
      .describe(
        "The account's other unfinished enrolments that can run at the same time.",
      ),
  })
  .meta({ id: 'ExamSession' });

const sessionPhaseSchema = z
  .enum(['upcoming', 'running', 'ended', 'published'])
  .meta({ id: 'SessionPhase' });

export const staffExamSessionSchema = z
  .object({
    ...sessionShape,
    exam: examSchema,
    phase: sessionPhaseSchema,
    extraMinutes: z.int(),
    lastDeadline: z
      .date()
      .describe(
        'The last possible deadline, extensions and reopenings included.',
      ),
    mayMissOfflineAnswers: z
      .boolean()
      .describe(
        'resultsAt is under 48 hours after the last deadline and its grace.',
      ),
    resultsPublishedAt: z.date().nullable(),
    paper: z
      .object({
        id: z.uuid(),
        title: z.string(),
        publishedAt: z.date().nullable(),
      })
      .nullable(),
    hasAttempts: z.boolean(),
    enrolmentCount: z.int(),
  })
  .meta({ id: 'StaffExamSession' });

export const sessionFilterSchema = pageQuerySchema.extend({
  examId: idSchema.optional(),
  classLevel: classLevelParameterSchema.optional(),
  phase: z
    .enum([...sessionPhaseSchema.options, 'started'])
    .optional()
    .describe('`started` is every phase but `upcoming`.'),
});

const windowMinutesSchema = z
  .int()
  .min(1)
  .max(7 * 24 * 60);

const scheduleInputSchema = z.object({
  startsAt: instantSchema,
  windowMinutes: windowMinutesSchema.optional().describe('Default: 15.'),
  durationMinutes: z.int().min(1).max(360),
  enrolmentClosesAt: instantSchema.optional().describe('Default: startsAt.'),
  resultsAt: instantSchema,
  proctored: z.boolean(),
});

export const sessionsInputSchema = scheduleInputSchema.extend({
  examId: idSchema,
  classes: z
    .array(
      z.object({ classLevel: classLevelSchema, paperId: idSchema.nullish() }),
    )
    .min(1)
    .max(10)
    .refine(
      classes =>
        new Set(classes.map(({ classLevel }) => classLevel)).size ===
        classes.length,
      'expected each classLevel once',
    ),
});

export const sessionChangesSchema = scheduleInputSchema
  .extend({ paperId: idSchema.nullable() })
  .partial();

export type ExamSession = z.infer<typeof examSessionSchema>;
export type MarkingScheme = z.infer<typeof markingSchemeSchema>;
export type SessionPhase = z.infer<typeof sessionPhaseSchema>;
export type StaffExamSession = z.infer<typeof staffExamSessionSchema>;
export type SessionFilter = z.infer<typeof sessionFilterSchema>;
export type SessionsInput = z.infer<typeof sessionsInputSchema>;
export type SessionChanges = z.infer<typeof sessionChangesSchema>;

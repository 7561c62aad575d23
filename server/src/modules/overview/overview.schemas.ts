import { z } from 'zod';

const paperReadinessSchema = z
  .object({ id: z.uuid(), isPublished: z.boolean() })
  .nullable()
  .describe('A published paper, else the newest draft, else null.');

const readinessSchema = z
  .object({
    examId: z.uuid(),
    classLevel: z.int(),
    hasSyllabus: z.boolean(),
    sample: paperReadinessSchema,
    mock: paperReadinessSchema,
    paper: paperReadinessSchema,
    sessionId: z
      .uuid()
      .nullable()
      .describe(
        'The next session whose window has not ended, else the latest.',
      ),
    sessionStartsAt: z.date().nullable(),
    sessionHasPaper: z.boolean(),
    hasSessionEnded: z.boolean().describe('Its start window has ended.'),
  })
  .meta({ id: 'Readiness' });

const waitingSessionSchema = z
  .object({
    id: z.uuid(),
    examTitle: z.string(),
    classLevel: z.int(),
    startsAt: z.date(),
    resultsAt: z.date(),
    cause: z.enum(['paperMissing', 'paperUnpublished', 'resultsHeld']),
  })
  .meta({ id: 'WaitingSession' });

export const overviewSchema = z
  .object({
    studentCount: z.int(),
    upcomingEnrolmentCount: z.int(),
    attemptsInProgressCount: z.int(),
    draftPaperCount: z.int(),
    pendingDeletionCount: z.int(),
    oldestDeletionRequestedAt: z.date().nullable(),
    waitingSessions: z.array(waitingSessionSchema),
    readiness: z
      .array(readinessSchema)
      .describe('One entry per exam and eligible class.'),
  })
  .meta({ id: 'Overview' });

export type Overview = z.infer<typeof overviewSchema>;

import { z } from 'zod';
import { enrolmentStatus } from '../../db/schema/index.ts';
import { examSchema } from '../exams/exams.schemas.ts';
import { examSessionSchema } from '../exams/sessions.schemas.ts';

export const enrolmentSchema = z
  .object({
    id: z.uuid(),
    studentId: z.uuid(),
    sessionId: z.uuid(),
    status: z.enum(enrolmentStatus.enumValues),
    createdAt: z.date(),
    attemptId: z.uuid().nullable(),
    session: examSessionSchema,
    exam: examSchema,
  })
  .meta({ id: 'Enrolment' });

export type Enrolment = z.infer<typeof enrolmentSchema>;

import { z } from 'zod';
import { enrolmentStatus } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  classLevelParameterSchema,
  classLevelSchema,
  reasonSchema,
} from '../../http/schemas.ts';
import { indianStateSchema } from './students.schemas.ts';

export const studentSearchSchema = pageQuerySchema.extend({
  search: z
    .string()
    .trim()
    .max(254)
    .optional()
    .describe(
      'Part of a name, school, mobile number or email address, or a student id.',
    ),
  classLevel: classLevelParameterSchema.optional(),
  state: indianStateSchema.optional(),
});

export const adminStudentSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    classLevel: z.int(),
    school: z.string(),
    city: z.string(),
    state: z.string(),
    identifier: z.string(),
    deletionRequestId: z
      .uuid()
      .nullable()
      .describe('Set while a deletion is pending.'),
    createdAt: z.date(),
  })
  .meta({ id: 'AdminStudentSummary' });

export const adminStudentSchema = z
  .object({
    ...adminStudentSummarySchema.shape,
    dob: z.iso.date(),
    guardianName: z.string(),
    consentVersion: z.string(),
    consentedAt: z.date(),
    classLocked: z.boolean(),
    siblings: z.array(
      z.object({ id: z.uuid(), name: z.string(), classLevel: z.int() }),
    ),
    enrolments: z.array(
      z.object({
        id: z.uuid(),
        sessionId: z.uuid(),
        examCode: z.string(),
        examTitle: z.string(),
        classLevel: z.int(),
        startsAt: z.date(),
        status: z.enum(enrolmentStatus.enumValues),
        attemptId: z.uuid().nullable(),
      }),
    ),
  })
  .meta({ id: 'AdminStudent' });

export const classCorrectionSchema = z.object({
  classLevel: classLevelSchema,
  reason: reasonSchema,
});

export type StudentSearch = z.output<typeof studentSearchSchema>;
export type AdminStudentSummary = z.input<typeof adminStudentSummarySchema>;
export type AdminStudent = z.input<typeof adminStudentSchema>;
export type ClassCorrection = z.output<typeof classCorrectionSchema>;

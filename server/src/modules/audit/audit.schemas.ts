import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const auditQuerySchema = pageQuerySchema.extend({
  staffId: idSchema.optional(),
  action: z
    .string()
    .regex(/^[A-Za-z.]{1,100}$/, 'expected up to 100 letters and dots')
    .optional()
    .describe('An action, or the target type before its dot.'),
  targetId: idSchema.optional(),
  studentId: idSchema.optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional().describe('Exclusive.'),
});

export const auditEntrySchema = z
  .object({
    id: z.int(),
    at: z.date(),
    staff: z
      .object({ id: z.uuid(), name: z.string(), email: z.string() })
      .nullable()
      .describe('Null for a job or a CLI command.'),
    action: z.string(),
    targetId: z.uuid().nullable(),
    student: z.object({ id: z.uuid(), name: z.string() }).nullable(),
    details: z.record(z.string(), z.unknown()),
  })
  .meta({ id: 'AuditEntry' });

export type AuditQuery = z.output<typeof auditQuerySchema>;
export type AuditEntry = z.input<typeof auditEntrySchema>;

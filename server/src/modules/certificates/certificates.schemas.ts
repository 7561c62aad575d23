import { z } from 'zod';
import { awardSchema } from '../results/results.schemas.ts';

export const codeParamsSchema = z.object({
  code: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{32}$/, 'expected 32 hexadecimal digits'),
});

export const certificateVerificationSchema = z
  .object({
    status: z.enum(['valid', 'superseded']),
    initials: z.string(),
    examTitle: z.string(),
    classLevel: z.int(),
    award: awardSchema,
  })
  .meta({ id: 'CertificateVerification' });

export type CertificateVerification = z.infer<
  typeof certificateVerificationSchema
>;

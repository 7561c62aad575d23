import { z } from 'zod';
import { deletionScope, deletionStatus } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { passwordSchema } from '../auth/auth.schemas.ts';
import { normalizeReceiptCode } from './receiptCode.ts';

const deletionStatusSchema = z.enum(deletionStatus.enumValues);

const progressShape = {
  scope: z.enum(deletionScope.enumValues),
  status: deletionStatusSchema,
  requestedAt: z.date(),
  dueAt: z.date(),
  closedAt: z
    .date()
    .nullable()
    .describe('The instant of completion or withdrawal.'),
};

/** What anyone who holds the receipt code sees. It names nobody. */
export const deletionReceiptSchema = z
  .object({ ...progressShape, receiptCode: z.string() })
  .meta({ id: 'DeletionReceipt' });

export const deletionRequestSchema = z
  .object({
    ...deletionReceiptSchema.shape,
    id: z.uuid(),
    studentId: z.uuid().nullable(),
  })
  .meta({ id: 'DeletionRequest' });

export const newDeletionRequestSchema = z.object({
  password: passwordSchema,
  studentId: idSchema
    .optional()
    .describe('Without it, the request covers the whole account.'),
});

export const receiptBodySchema = z.object({
  receiptCode: createTextSchema(40).overwrite(normalizeReceiptCode),
});

export const adminDeletionQuerySchema = pageQuerySchema.extend({
  status: deletionStatusSchema.default('pending'),
});

export const adminDeletionRequestSchema = z
  .object({
    ...progressShape,
    id: z.uuid(),
    identifier: z
      .string()
      .nullable()
      .describe('Null once the request is closed.'),
    students: z.array(
      z.object({ id: z.uuid(), name: z.string(), classLevel: z.int() }),
    ),
  })
  .meta({ id: 'AdminDeletionRequest' });

export type AdminDeletionQuery = z.output<typeof adminDeletionQuerySchema>;
export type AdminDeletionRequest = z.input<typeof adminDeletionRequestSchema>;

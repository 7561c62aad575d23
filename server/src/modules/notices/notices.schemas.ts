import { z } from 'zod';
import { noticeKind } from '../../db/schema/index.ts';
import { createListSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  classLevelParameterSchema,
  classLevelSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';

const sharedNoticeSchema = z.object({
  id: z.uuid(),
  kind: z.enum(noticeKind.enumValues),
  title: z.string(),
  body: z.string(),
  hindi: z.object({ title: z.string(), body: z.string() }).nullable(),
  examId: z.uuid().nullable(),
  exam: z.object({ code: z.string(), title: z.string() }).nullable(),
  publishedAt: z.date(),
});

export const noticeSchema = sharedNoticeSchema
  .extend({
    isRead: z.boolean(),
    attemptId: z
      .uuid()
      .nullable()
      .describe('The attempt whose result the notice announces.'),
  })
  .meta({ id: 'Notice' });

export const noticeListSchema = createListSchema(noticeSchema)
  .extend({ unreadCount: z.int().describe('Across all pages.') })
  .meta({ id: 'NoticeList' });

export const staffNoticeSchema = sharedNoticeSchema
  .extend({ classLevel: z.int().nullable(), isPublished: z.boolean() })
  .meta({ id: 'StaffNotice' });

const noticeTextSchema = z.object({
  title: createTextSchema(120),
  body: createTextSchema(4000),
});

export const noticeChangesSchema = noticeTextSchema
  .extend({
    hindi: noticeTextSchema.nullable(),
    examId: idSchema
      .nullable()
      .describe('Limits the audience to students enrolled in this exam.'),
    classLevel: classLevelSchema
      .nullable()
      .describe('Limits the audience to this class.'),
    publishedAt: instantSchema
      .nullable()
      .describe('A future instant, or null to publish now.'),
  })
  .partial();

export const noticeInputSchema = noticeChangesSchema
  .extend(noticeTextSchema.shape)
  .meta({ id: 'NoticeInput' });

export const audienceQuerySchema = z.object({
  examId: idSchema.optional(),
  classLevel: classLevelParameterSchema.optional(),
});

export const audienceSchema = z.object({
  studentCount: z.int(),
  isPushConfigured: z.boolean(),
});

export const noticeFilterSchema = pageQuerySchema.extend({
  source: z.enum(['staff', 'automatic']).default('staff'),
});

export type Notice = z.input<typeof noticeSchema>;
export type NoticeList = z.input<typeof noticeListSchema>;
export type StaffNotice = z.input<typeof staffNoticeSchema>;
export type NoticeInput = z.output<typeof noticeInputSchema>;
export type NoticeChanges = z.output<typeof noticeChangesSchema>;
export type NoticeFilter = z.output<typeof noticeFilterSchema>;
export type Audience = Pick<NoticeChanges, 'examId' | 'classLevel'>;

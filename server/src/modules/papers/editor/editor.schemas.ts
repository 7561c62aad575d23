import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.ts';
import {
  classLevelParameterSchema,
  classLevelSchema,
  createTextSchema,
  idSchema,
} from '../../../http/schemas.ts';
import { imageIdSchema } from '../images/images.service.ts';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_SECTION_COUNT,
  MAX_TEXT_LENGTH,
  MIN_OPTION_COUNT,
} from '../paperLimits.ts';
import {
  formulasSchema,
  optionIndexSchema,
  paperKindSchema,
  paperSummarySchema,
  skillSchema,
} from '../papers.schemas.ts';

export const PAPER_ROLES = ['administrator', 'author'] as const;

const marksCorrectSchema = z.number().min(0.01).max(100).multipleOf(0.01);
const marksWrongSchema = z.number().min(-100).max(0).multipleOf(0.01);
const versionSchema = z.int32().min(1);

export const paperFilterSchema = pageQuerySchema.extend({
  examId: idSchema.optional(),
  classLevel: classLevelParameterSchema.optional(),
  kind: paperKindSchema.optional(),
  status: z.enum(['draft', 'published']).optional(),
  search: z.string().trim().max(120).optional(),
});

export const paperSettingsSchema = z
  .object({
    examId: idSchema,
    kind: paperKindSchema,
    classLevel: classLevelSchema,
    title: createTextSchema(120),
    marksCorrect: marksCorrectSchema,
    marksWrong: marksWrongSchema,
    durationMinutes: z
      .int()
      .min(1)
      .max(360)
      .nullable()
      .default(null)
      .describe('Applies to a mock.'),
    shuffleQuestions: z
      .boolean()
      .default(false)
      .describe('Applies to an exam paper.'),
  })
  .meta({ id: 'PaperSettings' });

const sectionInputSchema = z
  .object({
    id: idSchema.optional().describe('Absent for a new section.'),
    name: createTextSchema(MAX_NAME_LENGTH),
    marksCorrect: marksCorrectSchema.nullable().default(null),
    marksWrong: marksWrongSchema.nullable().default(null),
    advice: z.string().trim().max(MAX_DESCRIPTION_LENGTH).default(''),
  })
  .meta({ id: 'SectionInput' });

export const sectionInputsSchema = z
  .array(sectionInputSchema)
  .min(1)
  .max(MAX_SECTION_COUNT)
  .refine(
    sections =>
      new Set(sections.map(({ name }) => name.toLowerCase())).size ===
      sections.length,
    'expected a different name for each section',
  );

export const paperUpdateSchema = z
  .object({
    ...paperSettingsSchema.shape,
    settingsVersion: versionSchema,
    sections: sectionInputsSchema,
  })
  .meta({ id: 'PaperUpdate' });

const imageInputSchema = z.object({
  id: imageIdSchema,
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
});

export const questionTextsSchema = z.object({
  text: z.string().trim().max(MAX_TEXT_LENGTH),
  options: z
    .array(z.string().trim().max(MAX_OPTION_LENGTH))
    .min(MIN_OPTION_COUNT)
    .max(MAX_OPTION_COUNT),
  explanation: z.string().trim().max(MAX_TEXT_LENGTH).default(''),
});

const questionInputSchema = z.object({
  ...questionTextsSchema.shape,
  correctIndex: optionIndexSchema,
  image: imageInputSchema.nullable().default(null),
  optionImages: z
    .array(imageInputSchema.nullable())
    .max(MAX_OPTION_COUNT)
    .default([]),
  topic: createTextSchema(MAX_NAME_LENGTH).nullable().default(null),
  skill: z.union([skillSchema, z.null()]).default(null),
});

export const newQuestionSchema = questionInputSchema
  .extend({ sectionId: idSchema })
  .meta({ id: 'NewQuestion' });

export const questionUpdateSchema = questionInputSchema
  .extend({ version: versionSchema })
  .meta({ id: 'QuestionUpdate' });

export const questionPreviewSchema = z
  .object({
    formulas: formulasSchema,
    problems: z.array(z.object({ field: z.string(), message: z.string() })),
  })
  .meta({ id: 'QuestionPreview' });

const attachedImageSchema = z
  .object({
    id: z.string(),
    width: z.int(),
    height: z.int(),
    description: z.string(),
  })
  .meta({ id: 'AttachedImage' });

const adminQuestionSchema = z
  .object({
    id: z.uuid(),
    sectionId: z.uuid(),
    version: z.int(),
    text: z.string(),
    image: z.union([attachedImageSchema, z.null()]),
    options: z.array(z.string()),
    optionImages: z.array(z.union([attachedImageSchema, z.null()])),
    correctIndex: z.int(),
    explanation: z.string(),
    topic: z.string().nullable(),
    skill: z.union([skillSchema, z.null()]),
  })
  .meta({ id: 'AdminQuestion' });

const adminSectionSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    marksCorrect: z.number().nullable(),
    marksWrong: z.number().nullable(),
    advice: z.string(),
  })
  .meta({ id: 'AdminPaperSection' });

const paperProblemSchema = z
  .object({
    severity: z
      .enum(['error', 'warning'])
      .describe('An error prevents publishing.'),
    message: z.string(),
    questionIds: z.array(z.uuid()),
  })
  .meta({ id: 'PaperProblem' });

export const adminPaperSummarySchema = z
  .object({
    ...paperSummarySchema.shape,
    examCode: z.string(),
    examTitle: z.string(),
    sessionId: z.uuid().nullable(),
    publishedAt: z.date().nullable(),
    frozenAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'AdminPaperSummary' });

export const adminPaperSchema = z
  .object({
    ...adminPaperSummarySchema.shape,
    settingsVersion: z.int(),
    shuffleQuestions: z.boolean(),
    sections: z.array(adminSectionSchema),
    questions: z.array(adminQuestionSchema),
    formulas: formulasSchema,
    syllabusTopics: z.array(z.string()),
    problems: z.array(paperProblemSchema),
  })
  .meta({ id: 'AdminPaper' });

export type PaperFilter = z.output<typeof paperFilterSchema>;
export type PaperSettings = z.output<typeof paperSettingsSchema>;
export type PaperUpdate = z.output<typeof paperUpdateSchema>;
export type SectionInput = z.output<typeof sectionInputSchema>;
export type QuestionInput = z.output<typeof questionInputSchema>;
export type PaperProblem = z.output<typeof paperProblemSchema>;
export type AdminPaperSummary = z.output<typeof adminPaperSummarySchema>;
export type AdminPaper = z.output<typeof adminPaperSchema>;

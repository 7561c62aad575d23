import { z } from 'zod';
import { MAX_OPTION_COUNT } from './paperLimits.ts';

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1);

export const paperKindSchema = z
  .enum(['sample', 'mock', 'exam'])
  .meta({ id: 'PaperKind' });

export const skillSchema = z
  .enum(['recall', 'application', 'reasoning'])
  .meta({ id: 'Skill' });

const formulaSchema = z
  .object({
    svg: z
      .string()
      .describe('An <svg> with a viewBox and <path> children in currentColor.'),
    widthEm: z.number(),
    heightEm: z.number(),
    depthEm: z.number().describe('The part of heightEm below the baseline.'),
  })
  .meta({ id: 'Formula' });

export const formulasSchema = z.record(z.string(), formulaSchema).meta({
  id: 'Formulas',
  description: 'Rendered formulas, keyed by the TeX source between $ signs.',
});

const questionImageSchema = z
  .object({
    id: z.string(),
    url: z.string().describe('Origin-relative; requires authorization.'),
    width: z.int().describe('Display width in density-independent pixels.'),
    height: z.int().describe('Display height in density-independent pixels.'),
    description: z.string(),
  })
  .meta({ id: 'QuestionImage' });

/** A question without its key and explanation. */
export const questionSchema = z
  .object({
    id: z.uuid(),
    paperId: z.uuid(),
    section: z.string(),
    order: z.int().describe('Position within the section, before shuffling.'),
    text: z.string(),
    imageUrl: z.string().nullable(),
    image: z.union([questionImageSchema, z.null()]),
    options: z.array(z.string()),
    optionImages: z
      .array(z.union([questionImageSchema, z.null()]))
      .describe('One entry per option.'),
    topic: z.string().nullable(),
    skill: z.union([skillSchema, z.null()]),
  })
  .meta({ id: 'Question' });

const paperSectionSchema = z
  .object({
    name: z.string(),
    questionIds: z.array(z.uuid()),
    marksCorrect: z.number(),
    marksWrong: z.number(),
  })
  .meta({ id: 'PaperSection' });

export const paperSummarySchema = z
  .object({
    id: z.uuid(),
    examId: z.uuid(),
    kind: paperKindSchema,
    classLevel: z.int(),
    title: z.string(),
    marksCorrect: z.number(),
    marksWrong: z.number(),
    durationMinutes: z.int().nullable().describe('Set for a mock.'),
    questionCount: z.int(),
    maxScore: z.number(),
    version: z.int().describe('Increases with every edit of the paper.'),
  })
  .meta({ id: 'PaperSummary' });

export const paperSchema = z
  .object({
    ...paperSummarySchema.shape,
    sections: z.array(paperSectionSchema),
    questions: z.array(questionSchema),
    formulas: formulasSchema,
  })
  .meta({ id: 'Paper' });

const solutionSchema = z
  .object({
    questionId: z.uuid(),
    correctIndex: z.int(),
    explanation: z.string(),
  })
  .meta({ id: 'Solution' });

export const paperSolutionsSchema = z
  .object({
    paperId: z.uuid(),
    version: z.int(),
    solutions: z.array(solutionSchema),
    formulas: formulasSchema,
  })
  .meta({ id: 'PaperSolutions' });

export type PaperKind = z.infer<typeof paperKindSchema>;
export type Skill = z.infer<typeof skillSchema>;
export type Formula = z.infer<typeof formulaSchema>;
export type Formulas = z.infer<typeof formulasSchema>;
export type QuestionImage = z.infer<typeof questionImageSchema>;
export type Question = z.infer<typeof questionSchema>;
export type PaperSummary = z.infer<typeof paperSummarySchema>;
export type Paper = z.infer<typeof paperSchema>;
export type PaperSolutions = z.infer<typeof paperSolutionsSchema>;

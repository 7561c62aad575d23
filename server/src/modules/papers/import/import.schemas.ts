import { z } from 'zod';

export const MAX_COLUMN_COUNT = 100;

export const fileFormatSchema = z
  .enum(['xlsx', 'csv', 'aiken', 'gift'])
  .meta({ id: 'QuestionFileFormat' });

export const keyConventionSchema = z
  .enum(['letter', 'number', 'text', 'zeroBasedNumber'])
  .meta({ id: 'KeyConvention' });

export const columnFieldSchema = z
  .enum([
    'section',
    'topic',
    'skill',
    'text',
    'image',
    'imageDescription',
    'optionA',
    'optionB',
    'optionC',
    'optionD',
    'optionE',
    'extraOption',
    'answer',
    'explanation',
    'optionAImage',
    'optionAImageDescription',
    'optionBImage',
    'optionBImageDescription',
    'optionCImage',
    'optionCImageDescription',
    'optionDImage',
    'optionDImageDescription',
    'optionEImage',
    'optionEImageDescription',
  ])
  .meta({ id: 'ColumnField' });

/** The author's choices. Each one that is absent is detected from the file. */
export const readOptionsSchema = z.object({
  sheet: z.string().max(100).optional(),
  headerRow: z
    .int()
    .min(0)
    .max(1000)
    .optional()
    .describe('One-based; 0 when the file has no header.'),
  columns: z
    .array(z.union([columnFieldSchema, z.null()]))
    .max(MAX_COLUMN_COUNT)
    .optional(),
  keyConvention: keyConventionSchema.optional(),
});

export const tableLayoutSchema = z
  .object({
    sheets: z.array(z.string()),
    sheet: z.string(),
    headerRow: z.int(),
    columns: z.array(
      z.object({
        header: z.string(),
        sample: z.string(),
        field: z.union([columnFieldSchema, z.null()]),
      }),
    ),
  })
  .meta({ id: 'TableLayout' });

export const keyAmbiguitySchema = z
  .object({
    row: z.int(),
    key: z.string(),
    readings: z.array(
      z.object({
        convention: keyConventionSchema,
        optionIndex: z.int(),
        option: z.string(),
      }),
    ),
  })
  .meta({
    id: 'KeyAmbiguity',
    description: 'The first row on which the fitting conventions disagree.',
  });

export const fileErrorSchema = z
  .object({ row: z.int().nullable(), message: z.string() })
  .meta({ id: 'QuestionFileError' });

export type FileFormat = z.infer<typeof fileFormatSchema>;
export type KeyConvention = z.infer<typeof keyConventionSchema>;
export type ColumnField = z.infer<typeof columnFieldSchema>;
export type ReadOptions = z.infer<typeof readOptionsSchema>;
export type TableLayout = z.infer<typeof tableLayoutSchema>;
export type KeyAmbiguity = z.infer<typeof keyAmbiguitySchema>;
export type FileError = z.infer<typeof fileErrorSchema>;

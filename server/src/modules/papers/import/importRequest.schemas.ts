import { z } from 'zod';
import { idSchema } from '../../../http/schemas.ts';
import { paperSettingsSchema } from '../editor/editor.schemas.ts';
import { imageIdSchema } from '../images/images.service.ts';
import { formulasSchema } from '../papers.schemas.ts';
import {
  fileErrorSchema,
  fileFormatSchema,
  keyAmbiguitySchema,
  keyConventionSchema,
  readOptionsSchema,
  tableLayoutSchema,
} from './import.schemas.ts';

const MAX_IMAGE_COUNT = 500;

export const importOptionsSchema = z
  .object({
    ...readOptionsSchema.shape,
    images: z
      .array(z.object({ fileName: z.string().max(255), id: imageIdSchema }))
      .max(MAX_IMAGE_COUNT)
      .optional()
      .describe('The uploaded images that the file names.'),
    skipInvalidRows: z
      .boolean()
      .optional()
      .describe('Without it, one invalid row refuses the whole file.'),
  })
  .meta({ id: 'ImportOptions' });

export const importTargetSchema = z
  .union([
    z.object({ paperId: idSchema }),
    z.object({ newPaper: paperSettingsSchema }),
  ])
  .meta({ id: 'ImportTarget' });

const previewRowSchema = z
  .object({
    row: z.int(),
    text: z.string(),
    error: z.string().nullable(),
    question: z
      .object({
        section: z.string().nullable(),
        options: z.array(z.string()),
        correctIndex: z.int(),
        imageCount: z.int(),
      })
      .nullable(),
  })
  .meta({ id: 'ImportPreviewRow' });

export const importPreviewSchema = z
  .object({
    format: z.union([fileFormatSchema, z.null()]),
    table: z.union([tableLayoutSchema, z.null()]),
    keyConvention: z.union([keyConventionSchema, z.null()]),
    keyAmbiguity: z.union([keyAmbiguitySchema, z.null()]),
    fileError: z.union([fileErrorSchema, z.null()]),
    rows: z.array(previewRowSchema),
    formulas: formulasSchema,
    missingImageNames: z.array(z.string()),
  })
  .meta({ id: 'ImportPreview' });

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportTarget = z.output<typeof importTargetSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;

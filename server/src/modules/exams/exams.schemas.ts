import { z } from 'zod';
import { classLevelSchema, createTextSchema } from '../../http/schemas.ts';

export const examSchema = z
  .object({
    id: z.uuid(),
    code: z.string(),
    title: z.string(),
    subject: z.string(),
    minClass: z.int(),
    maxClass: z.int(),
    description: z.string(),
  })
  .meta({ id: 'Exam' });

export const syllabusSchema = z
  .object({
    examId: z.uuid(),
    classLevel: z.int(),
    sections: z.array(
      z.object({ name: z.string(), topics: z.array(z.string()) }),
    ),
  })
  .meta({ id: 'Syllabus' });

export const examInputSchema = z
  .object({
    code: z
      .string()
      .trim()
      .toUpperCase()
      .regex(
        /^[A-Z][A-Z0-9]{1,11}$/,
        'expected 2 to 12 letters or digits, starting with a letter',
      ),
    title: createTextSchema(80),
    subject: createTextSchema(60),
    minClass: classLevelSchema,
    maxClass: classLevelSchema,
    description: createTextSchema(1000),
  })
  .refine(exam => exam.minClass <= exam.maxClass, {
    path: ['maxClass'],
    message: 'expected at least minClass',
  })
  .meta({ id: 'ExamInput' });

export const syllabusSectionsSchema = z
  .array(
    z.object({
      name: createTextSchema(80),
      topics: z.array(createTextSchema(80)).min(1).max(40),
    }),
  )
  .max(20);

export type ExamInput = z.infer<typeof examInputSchema>;
export type Syllabus = z.infer<typeof syllabusSchema>;

import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';
import { optionIndexSchema } from '../papers/papers.schemas.ts';
import { attemptedPaperShape, questionIdsSchema } from './results.schemas.ts';

const MAX_PRACTICE_ANSWER_COUNT = 500;

export const mistakeSetSchema = z
  .object({
    attemptId: z.uuid(),
    ...attemptedPaperShape,
    takenAt: z.date(),
    resultVersion: z.int().nullable(),
    questionIds: questionIdsSchema.describe(
      "Their content is in the attempt's stats.",
    ),
  })
  .meta({ id: 'MistakeSet' });

const practiceAnswerSchema = z
  .object({
    attemptId: idSchema,
    questionId: idSchema,
    chosenIndex: optionIndexSchema,
  })
  .meta({ id: 'PracticeAnswer' });

export const practiceAnswersSchema = z.object({
  answers: z.array(practiceAnswerSchema).max(MAX_PRACTICE_ANSWER_COUNT),
});

export type MistakeSet = z.infer<typeof mistakeSetSchema>;
export type PracticeAnswer = z.infer<typeof practiceAnswerSchema>;

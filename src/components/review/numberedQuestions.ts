import type { Schemas } from '../../services/api';

export type NumberedQuestion = Schemas['ReviewQuestion'] & { number: number };

/** A result's questions with the numbers that the student saw, optionally only those in `questionIds`. */
export function numberQuestions(
  { questions }: Schemas['ResultStats'],
  questionIds?: string[],
): NumberedQuestion[] {
  return questions
    .map((question, index) => ({ ...question, number: index + 1 }))
    .filter(({ id }) => !questionIds || questionIds.includes(id));
}

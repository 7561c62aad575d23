import type { FormErrors } from '@mantine/form';
import type { Schemas } from '../../../api/types';

const DEFAULT_OPTIONS = ['', '', '', ''];

export interface QuestionValues extends Pick<
  Schemas['AdminQuestion'],
  'text' | 'image' | 'options' | 'optionImages' | 'explanation'
> {
  /** Null until the author chooses, so that option A never becomes the key by default. */
  correctIndex: number | null;
  topic: string;
  skill: Schemas['Skill'] | '';
}

export function buildQuestionValues(
  question: Schemas['AdminQuestion'] | undefined,
): QuestionValues {
  const options = question?.options ?? DEFAULT_OPTIONS;
  return {
    text: question?.text ?? '',
    image: question?.image ?? null,
    options,
    optionImages: options.map(
      (_, index) => question?.optionImages[index] ?? null,
    ),
    correctIndex: question?.correctIndex ?? null,
    explanation: question?.explanation ?? '',
    topic: question?.topic ?? '',
    skill: question?.skill ?? '',
  };
}

export function buildQuestionInput({
  correctIndex,
  topic,
  skill,
  ...values
}: QuestionValues): Omit<Schemas['NewQuestion'], 'sectionId'> {
  if (correctIndex === null) {
    throw new Error('correctIndex is null after validation');
  }
  return {
    ...values,
    correctIndex,
    topic: topic.trim() || null,
    skill: skill || null,
  };
}

/** The server checks the other fields, and its messages appear beside them. */
export function validateQuestion(values: QuestionValues): FormErrors {
  return values.correctIndex === null
    ? { correctIndex: 'Select the correct option.' }
    : {};
}

/** Keeps the key on the same option, or clears it when that option is the one removed. */
export function removeOption(
  values: QuestionValues,
  removedIndex: number,
): Partial<QuestionValues> {
  const remainingIndexes = [...values.options.keys()].toSpliced(
    removedIndex,
    1,
  );
  const correctIndex = remainingIndexes.findIndex(
    index => index === values.correctIndex,
  );
  return {
    options: values.options.toSpliced(removedIndex, 1),
    optionImages: values.optionImages.toSpliced(removedIndex, 1),
    correctIndex: correctIndex === -1 ? null : correctIndex,
  };
}

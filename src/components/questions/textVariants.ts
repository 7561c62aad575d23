import type { TextVariant } from '../../theme';

const MAX_EARLY_READER_CLASS = 2;

type QuestionTextVariants = Record<
  'question' | 'option' | 'explanation',
  TextVariant
>;

/** Class 1 and 2 get larger type. */
export function getTextVariants(classLevel: number): QuestionTextVariants {
  return classLevel <= MAX_EARLY_READER_CLASS
    ? {
        question: 'largeQuestion',
        option: 'largeOption',
        explanation: 'largeExplanation',
      }
    : { question: 'question', option: 'option', explanation: 'explanation' };
}

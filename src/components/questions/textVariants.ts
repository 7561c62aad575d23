import { useBreakpoint, type TextVariant } from '../../theme';

const MAX_EARLY_READER_CLASS = 2;

type QuestionTextVariants = Record<
  'question' | 'option' | 'explanation',
  TextVariant
>;

/** Class 1 and 2 get larger type, as does every class on a tablet or a computer. */
export function useTextVariants(classLevel: number): QuestionTextVariants {
  const { isWide, isPortraitTablet } = useBreakpoint();
  return isWide || isPortraitTablet || classLevel <= MAX_EARLY_READER_CLASS
    ? {
        question: 'largeQuestion',
        option: 'largeOption',
        explanation: 'largeExplanation',
      }
    : { question: 'question', option: 'option', explanation: 'explanation' };
}

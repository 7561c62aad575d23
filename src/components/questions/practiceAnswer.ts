import type { Outcome } from '../review/outcomeAppearance';

export interface PracticeAnswer {
  chosenIndex: number | null;
  isRevealed: boolean;
}

export const NO_ANSWER: PracticeAnswer = {
  chosenIndex: null,
  isRevealed: false,
};

export function isCorrectChoice(
  correctIndexes: number[],
  { chosenIndex }: PracticeAnswer = NO_ANSWER,
): boolean {
  return chosenIndex !== null && correctIndexes.includes(chosenIndex);
}

export function getOutcome(
  correctIndexes: number[],
  answer = NO_ANSWER,
): Outcome {
  if (!answer.isRevealed) {
    return 'unanswered';
  }
  if (answer.chosenIndex === null) {
    return 'skipped';
  }
  return isCorrectChoice(correctIndexes, answer) ? 'correct' : 'wrong';
}

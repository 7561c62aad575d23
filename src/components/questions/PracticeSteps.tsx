import type { ReactElement } from 'react';
import type { Outcome } from '../review/outcomeAppearance';
import { OutcomeGrid } from '../review/OutcomeGrid';

const PAGE_SIZE = 10;

interface PracticeStepsProps {
  /** One per question of the round. */
  outcomes: Outcome[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** One row of question tiles: the page of the round that contains `currentIndex`. */
export function PracticeSteps({
  outcomes,
  currentIndex,
  onSelect,
}: PracticeStepsProps): ReactElement {
  const firstIndex = currentIndex - (currentIndex % PAGE_SIZE);
  const steps = outcomes.map((outcome, index) => ({
    id: String(index),
    number: index + 1,
    outcome,
  }));
  return (
    <OutcomeGrid
      questions={steps.slice(firstIndex, firstIndex + PAGE_SIZE)}
      maxColumnCount={Math.min(steps.length, PAGE_SIZE)}
      currentQuestionId={String(currentIndex)}
      onSelect={id => onSelect(Number(id))}
    />
  );
}

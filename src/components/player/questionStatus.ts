import { startTransition, useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { QuestionResponse } from '../../services/attempts/types';
import type { AttemptState } from '../../store/attemptStore';

export const QUESTION_STATUSES = [
  'answered',
  'visited',
  'marked',
  'notVisited',
  'answeredMarked',
] as const;

export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

export function selectQuestionStatus(
  state: AttemptState,
  questionId: string,
): QuestionStatus {
  const response = state.responses[questionId];
  const isAnswered = typeof response?.chosenIndex === 'number';
  if (response?.markedForReview) {
    return isAnswered ? 'answeredMarked' : 'marked';
  }
  if (isAnswered) {
    return 'answered';
  }
  return state.visited[questionId] ? 'visited' : 'notVisited';
}

function selectStatusCounts(
  state: AttemptState,
): Record<QuestionStatus, number> {
  const counts = {
    answered: 0,
    visited: 0,
    marked: 0,
    notVisited: 0,
    answeredMarked: 0,
  };
  for (const question of state.questions) {
    counts[selectQuestionStatus(state, question.id)] += 1;
  }
  return counts;
}

/** Updates in a background render, so that a tapped option is painted before the totals. */
export function useStatusCounts(): Record<QuestionStatus, number> {
  const { attemptStore } = useRuntime();
  const [state, setState] = useState(attemptStore.getState);
  useEffect(() => {
    setState(attemptStore.getState());
    return attemptStore.subscribe(nextState =>
      startTransition(() => setState(nextState)),
    );
  }, [attemptStore]);
  return selectStatusCounts(state);
}

interface AnswerCounts {
  answeredCount: number;
  unansweredCount: number;
  markedCount: number;
  questionCount: number;
}

/** A marked question counts as answered when it has an answer, because it is scored. */
export function useAnswerCounts(): AnswerCounts {
  const counts = useStatusCounts();
  const answeredCount = counts.answered + counts.answeredMarked;
  const unansweredCount = counts.notVisited + counts.visited + counts.marked;
  return {
    answeredCount,
    unansweredCount,
    markedCount: counts.marked + counts.answeredMarked,
    questionCount: answeredCount + unansweredCount,
  };
}

export function selectCurrentResponse({
  questions,
  currentIndex,
  responses,
}: AttemptState): QuestionResponse | undefined {
  const question = questions[currentIndex];
  return question && responses[question.id];
}

import type { QuestionResponse } from '../../services/attempts/types';
import type { AttemptState } from '../../store/attemptStore';
import { useDeferredAttempt } from './useDeferredAttempt';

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

export function useStatusCounts(): Record<QuestionStatus, number> {
  return useDeferredAttempt(selectStatusCounts);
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

function selectCurrentResponse({
  questions,
  currentIndex,
  responses,
}: AttemptState): QuestionResponse | undefined {
  const question = questions[currentIndex];
  return question && responses[question.id];
}

export function selectIsCurrentAnswered(state: AttemptState): boolean {
  return typeof selectCurrentResponse(state)?.chosenIndex === 'number';
}

export function selectIsCurrentMarked(state: AttemptState): boolean {
  return selectCurrentResponse(state)?.markedForReview === true;
}

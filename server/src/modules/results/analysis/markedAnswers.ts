import {
  definePreparedQuery,
  getFirstRow,
  type Database,
} from '../../../db/database.ts';
import { buildAnswersSql } from '../../attempts/responses.queries.ts';
import { calculateAccuracy } from '../aggregation.ts';
import type { Marking } from '../markings.ts';
import type { ReleasedResult } from '../releasedResults.queries.ts';
import type { AnswerCounts, ReviewedAnswer } from '../results.schemas.ts';
import type { AnswerKey, KeyedQuestion } from './answerKey.ts';

type Answer = Pick<
  ReviewedAnswer,
  'chosenIndex' | 'markedForReview' | 'timeSpentSec'
>;
type Grade = Pick<ReviewedAnswer, 'outcome' | 'marks'>;

export interface MarkedAnswer extends KeyedQuestion, Answer, Grade {}

/** An element of the array that `buildAnswersSql` selects. */
export type StoredAnswer = Answer & { questionId: string };

const selectAnswers = definePreparedQuery<
  [attemptId: string],
  { answers: StoredAnswer[] }
>('select_answers', `select ${buildAnswersSql('$1')} as answers`);

function gradeAnswer(
  { rule, optionMarks, blankMarks }: Marking,
  chosenIndex: number | null,
): Grade {
  if (rule === 'dropped') {
    return { outcome: 'dropped', marks: 0 };
  }
  if (chosenIndex === null) {
    return { outcome: 'skipped', marks: blankMarks };
  }
  const marks = optionMarks[chosenIndex] ?? 0;
  return { outcome: marks > 0 ? 'correct' : 'wrong', marks };
}

/** An entry per question, in paper order. `lateAnswers` overrides responses that a reviewer restored after publication. */
export function markAnswers(
  answerKey: AnswerKey,
  answers: StoredAnswer[],
  lateAnswers: ReleasedResult['lateAnswers'],
): MarkedAnswer[] {
  const answersByQuestionId = new Map(
    answers.map(answer => [answer.questionId, answer]),
  );
  return answerKey.questions.map(({ question, explanation, marking }) => {
    const answer = answersByQuestionId.get(question.id);
    const lateIndex = lateAnswers?.[question.id];
    const chosenIndex =
      lateIndex === undefined ? (answer?.chosenIndex ?? null) : lateIndex;
    const { outcome, marks } = gradeAnswer(marking, chosenIndex);
    return {
      question,
      explanation,
      marking,
      chosenIndex,
      markedForReview: answer?.markedForReview ?? false,
      timeSpentSec: answer?.timeSpentSec ?? 0,
      outcome,
      marks,
    };
  });
}

export async function loadMarkedAnswers(
  database: Database,
  answerKey: AnswerKey,
  attemptId: string,
  lateAnswers: ReleasedResult['lateAnswers'] = null,
): Promise<MarkedAnswer[]> {
  const { answers } = getFirstRow(await selectAnswers(database, attemptId));
  return markAnswers(answerKey, answers, lateAnswers);
}

/** A dropped question, or one with marks for all, has no right answer to learn. */
export function hasRightAnswer({ marking }: MarkedAnswer): boolean {
  return marking.rule === 'acceptOptions';
}

export function isMissed(answer: MarkedAnswer): boolean {
  return hasRightAnswer(answer) && answer.outcome !== 'correct';
}

export function getQuestionIds(answers: MarkedAnswer[]): string[] {
  return answers.map(({ question }) => question.id);
}

export function countAnswers(answers: MarkedAnswer[]): AnswerCounts {
  const countOutcome = (outcome: Grade['outcome']): number =>
    answers.filter(answer => answer.outcome === outcome).length;
  const correct = countOutcome('correct');
  const wrong = countOutcome('wrong');
  return {
    correct,
    wrong,
    unattempted: countOutcome('skipped'),
    accuracy: calculateAccuracy({ correct, wrong }),
  };
}

import type { ReactElement } from 'react';
import { useResolveMistake } from '../../hooks/queries/useMistakes';
import { useActiveStudent } from '../../hooks/useAccount';
import type { Schemas } from '../../services/api';
import { PracticeView } from '../questions/PracticeView';

interface MissedQuestionsPracticeProps {
  title: string;
  results: Schemas['ResultStats'][];
  questionIds: string[];
}

/** A whole screen of practice on questions from results. A correct answer takes its question off My mistakes. */
export function MissedQuestionsPractice({
  title,
  results,
  questionIds,
}: MissedQuestionsPracticeProps): ReactElement {
  const { classLevel } = useActiveStudent();
  const resolveMistake = useResolveMistake();
  const questions = results.flatMap(({ attemptId, ...result }) =>
    result.questions
      .filter(({ id }) => questionIds.includes(id))
      .map(question => ({ ...question, attemptId })),
  );
  return (
    <PracticeView
      title={title}
      questions={questions}
      formulas={Object.fromEntries(
        results.flatMap(({ formulas }) => Object.entries(formulas)),
      )}
      classLevel={classLevel}
      onAnswer={({ id, attemptId }, chosenIndex, isCorrect) => {
        if (isCorrect) {
          resolveMistake({ attemptId, questionId: id, chosenIndex });
        }
      }}
    />
  );
}

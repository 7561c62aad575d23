import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryView';
import {
  PracticeView,
  type PracticeQuestion,
} from '../../components/questions/PracticeView';
import { QuestionSkeleton } from '../../components/questions/QuestionSkeleton';
import { Screen } from '../../components/Screen';
import { combineQueries } from '../../hooks/queries/combineQueries';
import { usePaper, usePaperSolutions } from '../../hooks/queries/usePaper';
import { translateExamText } from '../../i18n/examText';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';

function joinSolutions(
  questions: Schemas['Question'][],
  solutions: Schemas['Solution'][],
): PracticeQuestion[] {
  const solutionsByQuestionId = new Map(
    solutions.map(solution => [solution.questionId, solution]),
  );
  return questions.flatMap(question => {
    const solution = solutionsByQuestionId.get(question.id);
    return solution
      ? {
          ...question,
          correctIndexes: [solution.correctIndex],
          explanation: solution.explanation,
        }
      : [];
  });
}

export function SampleQuestionsScreen({
  route,
}: RootScreenProps<'SampleQuestions'>): ReactElement {
  const { t } = useTranslation();
  const { paperId } = route.params;
  const query = combineQueries({
    paper: usePaper(paperId),
    answerKey: usePaperSolutions(paperId),
  });

  if (!query.data) {
    return (
      <Screen
        title={t('navigation.titles.SampleQuestions')}
        background="plain"
        width="reading"
      >
        <QueryFallback query={query} skeleton={<QuestionSkeleton />} />
      </Screen>
    );
  }
  const { paper, answerKey } = query.data;
  return (
    <PracticeView
      // A cached set that the server has since corrected starts a new round.
      key={`${paper.id}:${paper.version}:${answerKey.version}`}
      title={translateExamText(paper.title)}
      questions={joinSolutions(paper.questions, answerKey.solutions)}
      formulas={{ ...paper.formulas, ...answerKey.formulas }}
      classLevel={paper.classLevel}
    />
  );
}

import { useSearchParams } from 'react-router';
import type { Paper } from '../paperQueries';

/** A saved question's id, or the section of a new question. */
type QuestionSelection = { question: string } | { newIn: string };

/** Selecting is a navigation, so that UnsavedChangesPrompt can block it. */
export function useSelectQuestion(): (selection?: QuestionSelection) => void {
  const [, setSearchParams] = useSearchParams();
  return selection =>
    setSearchParams(selection, { replace: true, preventScrollReset: true });
}

export function getQuestionNumber(paper: Paper, questionId: string): number {
  return paper.questions.findIndex(({ id }) => id === questionId) + 1;
}

export function listSectionQuestions(
  paper: Paper,
  sectionId: string,
): Paper['questions'] {
  return paper.questions.filter(question => question.sectionId === sectionId);
}

import type { QuestionRow } from '../../../db/schema/index.ts';
import { MAX_PUBLISHED_QUESTION_COUNT } from '../paperLimits.ts';
import type { StoredPaper } from '../papers.queries.ts';
import type { PaperProblem } from './editor.schemas.ts';

interface QuestionCheck extends Pick<PaperProblem, 'severity' | 'message'> {
  hasProblem(question: QuestionRow): boolean;
}

function listOptionSignatures({
  options,
  optionImages,
}: QuestionRow): string[] {
  return options.map((option, index) =>
    JSON.stringify([option, optionImages[index]?.id]),
  );
}

function findRepeatedQuestionIds(questions: QuestionRow[]): Set<string> {
  const signatures = new Set<string>();
  const repeatedIds = new Set<string>();
  for (const question of questions) {
    const signature = JSON.stringify([
      question.text,
      question.image?.id,
      listOptionSignatures(question).sort(),
    ]);
    if (signatures.has(signature)) {
      repeatedIds.add(question.id);
    }
    signatures.add(signature);
  }
  return repeatedIds;
}

function listStructureErrors(paper: StoredPaper): string[] {
  const usedSectionIds = new Set(
    paper.questions.map(question => question.sectionId),
  );
  const errors = paper.sections
    .filter(section => !usedSectionIds.has(section.id))
    .map(section => `The section "${section.name}" has no questions.`);
  if (paper.questionCount > MAX_PUBLISHED_QUESTION_COUNT) {
    errors.push(
      `A published paper has at most ${MAX_PUBLISHED_QUESTION_COUNT} questions.`,
    );
  }
  if (paper.kind === 'mock' && paper.durationMinutes === null) {
    errors.push('A mock test needs a duration.');
  }
  return errors;
}

/** `exposedQuestionIds` are the questions that both a practice paper and an unreleased exam paper contain. */
export function findPaperProblems(
  paper: StoredPaper,
  exposedQuestionIds: string[],
): PaperProblem[] {
  const repeatedIds = findRepeatedQuestionIds(paper.questions);
  const checks: QuestionCheck[] = [
    {
      severity: 'error',
      message: 'Two options are the same.',
      hasProblem: question =>
        new Set(listOptionSignatures(question)).size < question.options.length,
    },
    {
      severity: 'error',
      message:
        'An image has no description for students who use a screen reader.',
      hasProblem: ({ image, optionImages }) =>
        [image, ...optionImages].some(item => item?.description === ''),
    },
    {
      severity: 'warning',
      message:
        paper.kind === 'exam'
          ? 'A published practice paper has the same question, so students can see its answer.'
          : 'An exam paper whose results are not out has the same question. Publishing reveals its answer.',
      hasProblem: question => exposedQuestionIds.includes(question.id),
    },
    {
      severity: 'warning',
      message: 'A question repeats an earlier one.',
      hasProblem: question => repeatedIds.has(question.id),
    },
    {
      severity: 'warning',
      message: 'There is no explanation for students to learn from.',
      hasProblem: question => question.explanation === '',
    },
    {
      severity: 'warning',
      message: 'There is no topic, so feedback cannot say what to revise.',
      hasProblem: question => question.topic === null,
    },
  ];
  return [
    ...listStructureErrors(paper).map((message): PaperProblem => ({
      severity: 'error',
      message,
      questionIds: [],
    })),
    ...checks
      .map(({ severity, message, hasProblem }) => ({
        severity,
        message,
        questionIds: paper.questions.filter(hasProblem).map(({ id }) => id),
      }))
      .filter(problem => problem.questionIds.length > 0),
  ];
}

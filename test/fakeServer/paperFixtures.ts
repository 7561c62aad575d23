import type { Schemas } from '../../src/services/api';
import { createId } from '../../src/services/createId';
import type { FakePaper } from './state';

type QuestionValues = Partial<Schemas['Question'] & Schemas['Solution']>;

interface SectionValues extends Partial<Schemas['PaperSection']> {
  /** A count of default questions, whose key is option 0 of 4, or the values of each question. */
  questions: number | QuestionValues[];
}

export type PaperValues = Partial<
  Omit<FakePaper, 'sections' | 'questions' | 'solutions'>
> & {
  sections?: SectionValues[];
};

export function buildImage(): Schemas['QuestionImage'] {
  const id = createId();
  const url = `/api/v1/papers/${createId()}/images/${id}`;
  return { id, url, width: 200, height: 100, description: 'A triangle' };
}

/** Question number n defaults to "What is n + 10?". */
function buildQuestion(
  paperId: string,
  order: number,
  {
    correctIndex = 0,
    explanation = 'Adding ten raises the tens digit by one.',
    ...values
  }: QuestionValues & { section: string },
): { question: Schemas['Question']; solution: Schemas['Solution'] } {
  const options =
    values.options ?? [11, 12, 13, 14].map(offset => String(order + offset));
  const question: Schemas['Question'] = {
    id: createId(),
    paperId,
    order,
    text: `What is ${order + 1} + 10?`,
    image: null,
    imageUrl: values.image?.url ?? null,
    options,
    optionImages: options.map(() => null),
    topic: 'Addition',
    skill: 'application',
    ...values,
  };
  return {
    question,
    solution: { questionId: question.id, correctIndex, explanation },
  };
}

export function buildPaper({
  id = createId(),
  marksCorrect = 1,
  marksWrong = 0,
  sections: sectionValues = [{ questions: 10 }],
  ...values
}: PaperValues & { examId: string }): FakePaper {
  const paper: FakePaper = {
    id,
    marksCorrect,
    marksWrong,
    kind: 'mock',
    classLevel: 6,
    title: 'Mock test 1',
    durationMinutes: 30,
    version: 1,
    sessionId: null,
    formulas: {},
    sections: [],
    questions: [],
    solutions: [],
    questionCount: 0,
    maxScore: 0,
    ...values,
  };

  sectionValues.forEach(({ questions, ...overrides }, index) => {
    const section: Schemas['PaperSection'] = {
      name: `Section ${index + 1}`,
      questionIds: [],
      marksCorrect,
      marksWrong,
      ...overrides,
    };
    paper.sections.push(section);
    const questionValues =
      typeof questions === 'number'
        ? Array<QuestionValues>(questions).fill({})
        : questions;
    for (const item of questionValues) {
      const { question, solution } = buildQuestion(id, paper.questionCount, {
        ...item,
        section: section.name,
      });
      section.questionIds.push(question.id);
      paper.questions.push(question);
      paper.solutions.push(solution);
      paper.questionCount += 1;
      paper.maxScore += section.marksCorrect;
    }
  });
  return paper;
}

export function buildMarkingScheme(paper: FakePaper): Schemas['MarkingScheme'] {
  const { questionCount, marksCorrect, marksWrong, maxScore } = paper;
  const sections = paper.sections.map(({ questionIds, ...section }) => ({
    ...section,
    questionCount: questionIds.length,
  }));
  return { questionCount, marksCorrect, marksWrong, maxScore, sections };
}

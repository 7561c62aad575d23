import type { AttachedImage, QuestionRow } from '../../db/schema/index.ts';
import { API_PREFIX } from '../../http/openApi.ts';
import {
  getSectionName,
  mergeFormulas,
  type StoredPaper,
} from './papers.queries.ts';
import type {
  Paper,
  PaperSolutions,
  Question,
  QuestionImage,
} from './papers.schemas.ts';
import { pickFormulas } from './tex/formulas.ts';

function toQuestionImage(
  paperId: string,
  image: AttachedImage | null | undefined,
): QuestionImage | null {
  return image
    ? { ...image, url: `${API_PREFIX}/papers/${paperId}/images/${image.id}` }
    : null;
}

/** The student's view of a question: no key and no explanation. */
export function toQuestion(row: QuestionRow, sectionName: string): Question {
  const image = toQuestionImage(row.paperId, row.image);
  return {
    id: row.id,
    paperId: row.paperId,
    section: sectionName,
    order: row.position,
    text: row.text,
    imageUrl: image?.url ?? null,
    image,
    options: row.options,
    optionImages: row.options.map((_, index) =>
      toQuestionImage(row.paperId, row.optionImages[index]),
    ),
    topic: row.topic,
    skill: row.skill,
  };
}

export function toPaper(paper: StoredPaper): Paper {
  return {
    ...paper,
    sections: paper.sections.map(section => ({
      name: section.name,
      marksCorrect: section.marksCorrect ?? paper.marksCorrect,
      marksWrong: section.marksWrong ?? paper.marksWrong,
      questionIds: paper.questions
        .filter(question => question.sectionId === section.id)
        .map(question => question.id),
    })),
    questions: paper.questions.map(question =>
      toQuestion(question, getSectionName(paper, question)),
    ),
    formulas: pickFormulas(
      paper.questions.flatMap(({ text, options }) => [text, ...options]),
      mergeFormulas(paper),
    ),
  };
}

export function toPaperSolutions(paper: StoredPaper): PaperSolutions {
  return {
    paperId: paper.id,
    version: paper.version,
    solutions: paper.questions.map(({ id, correctIndex, explanation }) => ({
      questionId: id,
      correctIndex,
      explanation,
    })),
    formulas: pickFormulas(
      paper.questions.map(question => question.explanation),
      mergeFormulas(paper),
    ),
  };
}

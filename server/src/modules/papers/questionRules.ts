import type { Formulas } from './papers.schemas.ts';
import { renderFormulas } from './tex/formulas.ts';
import { TexError } from './tex/TexError.ts';

export interface FieldProblem {
  /** Path in the question input, such as `options.2`. */
  field: string;
  message: string;
}

interface QuestionTexts {
  text: string;
  options: string[];
  explanation: string;
}

export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** Renders the formulas of every text in a question, with one problem per invalid text. */
export async function renderQuestionFormulas(
  question: QuestionTexts,
): Promise<{ formulas: Formulas; problems: FieldProblem[] }> {
  const fields = [
    { field: 'text', text: question.text },
    ...question.options.map((text, index) => ({
      field: `options.${index}`,
      text,
    })),
    { field: 'explanation', text: question.explanation },
  ];
  const formulas: Formulas = {};
  const problems: FieldProblem[] = [];
  for (const { field, text } of fields) {
    try {
      Object.assign(formulas, await renderFormulas(text));
    } catch (error) {
      if (!(error instanceof TexError)) {
        throw error;
      }
      problems.push({ field, message: error.message });
    }
  }
  return { formulas, problems };
}

/** Finds a question text or option that has neither words nor an image. */
export function findEmptyFields(question: {
  text: string;
  image: object | null;
  options: string[];
  optionImages: (object | null)[];
}): FieldProblem[] {
  const problems: FieldProblem[] = [];
  if (question.text === '' && !question.image) {
    problems.push({ field: 'text', message: 'The question is empty.' });
  }
  question.options.forEach((option, index) => {
    if (option === '' && !question.optionImages[index]) {
      problems.push({
        field: `options.${index}`,
        message: `Option ${getOptionLetter(index)} is empty.`,
      });
    }
  });
  return problems;
}

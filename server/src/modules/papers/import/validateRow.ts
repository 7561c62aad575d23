import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_OPTION_COUNT,
} from '../paperLimits.ts';
import {
  findEmptyFields,
  getOptionLetter,
  renderQuestionFormulas,
} from '../questionRules.ts';
import {
  listImageReferences,
  rejectRow,
  type FileQuestion,
  type FileRow,
} from './fileRows.ts';

// A control, unpaired surrogate or replacement character, or UTF-8 that was decoded as Windows-1252.
const DAMAGED_TEXT =
  /[^\P{Cc}\t\n]|\p{Surrogate}|\uFFFD|â€|â‚¹|à¤|Ã[—·©]|Â[°²³½]/u;

type LimitedText = [label: string, text: string | null, maxLength: number];

function listTexts(question: FileQuestion): LimitedText[] {
  return [
    ['The question', question.text, MAX_TEXT_LENGTH],
    ['The explanation', question.explanation, MAX_TEXT_LENGTH],
    ['The section', question.section, MAX_NAME_LENGTH],
    ['The topic', question.topic, MAX_NAME_LENGTH],
    ...question.options.map((option, index): LimitedText => [
      `Option ${getOptionLetter(index)}`,
      option,
      MAX_OPTION_LENGTH,
    ]),
    ...listImageReferences(question).flatMap((image): LimitedText[] => [
      ['The image name', image.name, MAX_DESCRIPTION_LENGTH],
      ['The image description', image.description, MAX_DESCRIPTION_LENGTH],
    ]),
  ];
}

async function findError(question: FileQuestion): Promise<string | undefined> {
  const optionCount = question.options.length;
  if (optionCount < MIN_OPTION_COUNT || optionCount > MAX_OPTION_COUNT) {
    return `A question has ${MIN_OPTION_COUNT} to ${MAX_OPTION_COUNT} options, and this one has ${optionCount}.`;
  }
  for (const [label, text, maxLength] of listTexts(question)) {
    if (text && text.length > maxLength) {
      return `${label} is longer than ${maxLength} characters.`;
    }
    if (text && DAMAGED_TEXT.test(text)) {
      return `${label} has damaged characters. Type them again, and save the file as UTF-8.`;
    }
  }
  const { problems } = await renderQuestionFormulas(question);
  return [...findEmptyFields(question), ...problems][0]?.message;
}

/** Applies the rules that every format shares. */
export async function validateRow(fileRow: FileRow): Promise<FileRow> {
  const { row, question } = fileRow;
  const error = question && (await findError(question));
  return error ? rejectRow(row, question.text, error) : fileRow;
}

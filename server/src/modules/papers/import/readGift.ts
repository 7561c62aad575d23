import { UnreadableFileError } from '../UnreadableFileError.ts';
import {
  acceptRow,
  rejectRow,
  type FileQuestion,
  type FileRow,
} from './fileRows.ts';
import { decodeGiftText, getGiftFormat } from './giftText.ts';

const MISSING_WORD = '_____';
const CATEGORY_PREFIX = '$CATEGORY:';
const MAX_BLOCK_LENGTH = 30_000;

interface GiftBlock {
  row: number;
  section: string | null;
  lines: string[];
}

type Answers = Pick<FileQuestion, 'options' | 'correctIndex' | 'explanation'>;

/** Splits `source` at each match of `separator` that no backslash escapes. */
function splitUnescaped(source: string, separator: RegExp): string[] {
  const maskedSource = source.replace(/\\./g, '__');
  const parts: string[] = [];
  let partStart = 0;
  for (const match of maskedSource.matchAll(separator)) {
    parts.push(source.slice(partStart, match.index));
    partStart = match.index + match[0].length;
  }
  return [...parts, source.slice(partStart)];
}

/** Returns the last segment of a category path, in which "//" is a literal slash. */
function readSectionName(categoryLine: string): string | null {
  const path = categoryLine.slice(CATEGORY_PREFIX.length);
  const name = path.split(/(?<!\/)\/(?!\/)/).at(-1) ?? '';
  return name.replaceAll('//', '/').trim() || null;
}

function splitBlocks(text: string): GiftBlock[] {
  const blocks: GiftBlock[] = [];
  let section: string | null = null;
  let block: GiftBlock | null = null;
  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.trim();
    if (line === '') {
      block = null;
    } else if (line.startsWith(CATEGORY_PREFIX)) {
      section = readSectionName(line);
    } else if (!line.startsWith('//')) {
      if (!block) {
        block = { row: index + 1, section, lines: [] };
        blocks.push(block);
      }
      block.lines.push(line);
    }
  }
  return blocks;
}

function createUnsupportedTypeError(type: string): UnreadableFileError {
  return new UnreadableFileError(
    `${type} questions are not supported. Only single-answer and true/false questions can be imported.`,
  );
}

function readTrueFalse(source: string): Answers | null {
  const [value = '', wrongFeedback, rightFeedback] = splitUnescaped(
    source,
    /#/g,
  ).map(part => part.trim());
  if (!/^(t|true|f|false)$/i.test(value)) {
    return null;
  }
  return {
    options: ['True', 'False'],
    correctIndex: /^t/i.test(value) ? 0 : 1,
    explanation: wrongFeedback || rightFeedback || '',
  };
}

function readChoice(source: string): {
  text: string;
  feedback: string;
  weight: number;
} {
  const [answer = '', ...feedback] = splitUnescaped(source.slice(1), /#/g);
  const weightMatch = /^\s*%(-?\d+(?:\.\d+)?)%/.exec(answer);
  const defaultWeight = source.startsWith('=') ? 100 : 0;
  return {
    text: answer.slice(weightMatch?.[0].length),
    feedback: feedback.join('#'),
    weight: Number(weightMatch?.[1] ?? defaultWeight),
  };
}

function readMultipleChoice(source: string): Answers {
  const [prefix = '', ...choiceSources] = splitUnescaped(source, /(?=[=~])/g);
  if (source.trim() === '') {
    throw createUnsupportedTypeError('Essay');
  }
  if (prefix.trim().startsWith('#')) {
    throw createUnsupportedTypeError('Numerical');
  }
  if (!choiceSources.some(choice => choice.startsWith('~'))) {
    const isMatching = source.includes('->');
    throw createUnsupportedTypeError(isMatching ? 'Matching' : 'Short-answer');
  }
  if (prefix.trim() !== '') {
    throw new UnreadableFileError('Start every option with = or ~.');
  }
  const choices = choiceSources.map(readChoice);
  const [key, ...otherKeys] = choices.filter(choice => choice.weight > 0);
  if (!key) {
    throw new UnreadableFileError('No option is marked correct with =.');
  }
  if (otherKeys.length > 0 || key.weight !== 100) {
    throw createUnsupportedTypeError('Multiple-answer and partial-credit');
  }
  return {
    options: choices.map(choice => choice.text),
    correctIndex: choices.indexOf(key),
    explanation: key.feedback,
  };
}

function removeTitle(source: string): string {
  const [prefix, , ...rest] = splitUnescaped(source, /::/g);
  return prefix === '' && rest.length > 0 ? rest.join('::') : source;
}

function readQuestion(block: GiftBlock, source: string): FileRow {
  if (source.length > MAX_BLOCK_LENGTH) {
    throw new UnreadableFileError(
      'The question is too long. Leave an empty line between questions.',
    );
  }
  const parts = splitUnescaped(source, /[{}]/g);
  const [before = '', answerSource = '', after = ''] = parts;
  if (parts.length === 1) {
    throw new UnreadableFileError('This text has no answers between { and }.');
  }
  if (parts.length !== 3 || source[before.length] !== '{') {
    throw new UnreadableFileError(
      'A question needs exactly one { … } with no empty line inside. Leave an empty line between questions, and write other braces as \\{ and \\}.',
    );
  }
  const [choices = '', generalFeedback] = splitUnescaped(answerSource, /####/g);
  const answers = readTrueFalse(choices) ?? readMultipleChoice(choices);
  const format = getGiftFormat(before);
  const hasMissingWord = !/^\s*(\/\/.*)?$/.test(after);
  return acceptRow(block.row, {
    section: block.section,
    text: decodeGiftText(
      hasMissingWord ? before + MISSING_WORD + after : before,
    ),
    options: answers.options.map(option => decodeGiftText(option, format)),
    correctIndex: answers.correctIndex,
    explanation: decodeGiftText(generalFeedback ?? answers.explanation, format),
  });
}

/** Reads Moodle's GIFT format. As in Moodle, `:` and `=` need no escape outside the braces. */
export function readGift(text: string): FileRow[] {
  return splitBlocks(text).map(block => {
    const source = removeTitle(block.lines.join('\n'));
    try {
      return readQuestion(block, source);
    } catch (error) {
      if (error instanceof UnreadableFileError) {
        return rejectRow(block.row, source.trim(), error.message);
      }
      throw error;
    }
  });
}

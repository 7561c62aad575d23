import { getOptionLetter } from '../questionRules.ts';
import {
  acceptRow,
  rejectRow,
  truncateText,
  type FileRow,
} from './fileRows.ts';
import { resolveKey } from './table/keyConvention.ts';

const OPTION_LINE =
  /^(?:\(?(?<letter>[a-z])\)|(?<dottedLetter>[a-z])\.(?=\s|$))\s*(?<text>.*)$/i;
const EXPLANATION_LINE = /^(?:explanation|feedback)\s*:\s*(?<text>.*)$/i;
export const AIKEN_ANSWER_LINE =
  /^[^\S\n]*(?:correct )?ans(?:wer)?[^\S\n]*[.:–-]+[^\S\n]*(?<key>.*)$/im;

interface AikenBlock {
  row: number;
  textLines: string[];
  options: { letter: string; text: string }[];
  key?: string;
  explanation?: string;
}

function matchOptionLine(line: string): AikenBlock['options'][number] | null {
  const groups = OPTION_LINE.exec(line)?.groups;
  const letter = groups?.letter ?? groups?.dottedLetter;
  return letter
    ? { letter: letter.toUpperCase(), text: groups?.text ?? '' }
    : null;
}

/** Adds `line` to `block`. Returns false when the line starts the next question. */
function appendLine(
  block: AikenBlock,
  line: string,
  followsBlankLine: boolean,
): boolean {
  const key = AIKEN_ANSWER_LINE.exec(line)?.groups?.key;
  if (key !== undefined && !(block.key && followsBlankLine)) {
    block.key = block.key ? `${block.key}, ${key}` : key;
    return true;
  }
  if (block.key !== undefined) {
    const explanation = EXPLANATION_LINE.exec(line)?.groups?.text;
    if (explanation === undefined || block.explanation !== undefined) {
      return false;
    }
    block.explanation = explanation;
    return true;
  }
  const option = matchOptionLine(line);
  if (option && (option.letter === 'A' || block.options.length > 0)) {
    block.options.push(option);
    return true;
  }
  if (block.options.length > 0 || followsBlankLine) {
    return false;
  }
  block.textLines.push(line);
  return true;
}

/** A block's first line is always its question, even "A. P. J. Abdul Kalam was…". */
function splitBlocks(text: string): AikenBlock[] {
  const lines = text.split('\n').map(line => line.trim());
  const blocks: AikenBlock[] = [];
  lines.forEach((line, index) => {
    const block = blocks.at(-1);
    if (line && !(block && appendLine(block, line, lines[index - 1] === ''))) {
      blocks.push({ row: index + 1, textLines: [line], options: [] });
    }
  });
  return blocks;
}

function readBlock(block: AikenBlock): FileRow {
  const text = block.textLines.join('\n');
  const letters = block.options.map(option => option.letter);
  const rejectBlock = (error: string): FileRow =>
    rejectRow(block.row, text, error);
  if (letters.length === 0) {
    return rejectBlock(
      'No options follow this text. Start the first with "A) ".',
    );
  }
  if (letters.some((letter, index) => letter !== getOptionLetter(index))) {
    return rejectBlock(
      `The options are lettered ${truncateText(letters.join(', '))}. Letter them in order from A.`,
    );
  }
  const options = block.options.map(option => option.text);
  const nextLetter = getOptionLetter(options.length);
  const inlineOption = new RegExp(
    `(\\s\\(?${nextLetter}\\)|(\\s\\s|\\t)${nextLetter}\\.)\\s`,
    'i',
  );
  if (inlineOption.test(options.at(-1) ?? '')) {
    return rejectBlock(`Put option ${nextLetter} on a line of its own.`);
  }
  if (!block.key) {
    return rejectBlock(
      'The options are not followed by a line such as "ANSWER: B".',
    );
  }
  const correctIndex = resolveKey(
    { row: block.row, key: block.key, options },
    'letter',
  );
  if (correctIndex === null) {
    return rejectBlock(
      `The answer "${truncateText(block.key)}" is not exactly one of the letters ${letters.join(', ')}.`,
    );
  }
  return acceptRow(block.row, {
    text,
    options,
    correctIndex,
    explanation: block.explanation ?? '',
  });
}

export function readAiken(text: string): FileRow[] {
  return splitBlocks(text).map(readBlock);
}

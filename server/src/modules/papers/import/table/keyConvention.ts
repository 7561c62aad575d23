import { getOptionLetter } from '../../questionRules.ts';
import { truncateText } from '../fileRows.ts';
import type { KeyAmbiguity, KeyConvention } from '../import.schemas.ts';

// A convention that fits nearly as many rows as the best one may be the author's, with typos.
const MIN_RELATIVE_FIT = 0.85;

const LABEL_PATTERN =
  /^(?:(?:option|opt|choice|answer|ans)[\s_.:-]*)?[([]?(?<label>[a-z]|\d)(?:[.,]0+)?(?:[)\].:]?|(?:[)\].:]| -)\s+(?<optionText>.+))$/is;
const MULTIPLE_LABELS_PATTERN =
  /^([a-e1-5](\s*([,;&/|+ ]|and|or)\s*[a-e1-5])+|(?=..)a?b?c?d?e?)$/i;

const CONVENTION_NAMES: Record<KeyConvention, string> = {
  letter: 'an option letter',
  number: 'an option number counted from 1',
  zeroBasedNumber: 'an option number counted from 0',
  text: 'the text of an option',
};

export interface KeyedRow {
  row: number;
  key: string;
  options: string[];
}

export type KeyDecision =
  | { convention: KeyConvention; ambiguity: null }
  | { convention: null; ambiguity: KeyAmbiguity };

function foldText(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ');
}

function findOptionByText(key: string, options: string[]): number | null {
  const matches = options.includes(key)
    ? options.filter(option => option === key)
    : options.filter(option => foldText(option) === foldText(key));
  const [match] = matches;
  return match && matches.length === 1 ? options.indexOf(match) : null;
}

/** Returns the index of the option that the key names under `convention`, or null. */
export function resolveKey(
  { key, options }: KeyedRow,
  convention: KeyConvention,
): number | null {
  if (convention === 'text') {
    return findOptionByText(key, options);
  }
  const { label, optionText } = LABEL_PATTERN.exec(key)?.groups ?? {};
  const labels = { letter: 'abcde', number: '12345', zeroBasedNumber: '01234' };
  const index = label ? labels[convention].indexOf(label.toLowerCase()) : -1;
  const option = options[index];
  // A key such as "B) Delhi" must agree with option B.
  if (
    option === undefined ||
    (optionText && foldText(optionText) !== foldText(option))
  ) {
    return null;
  }
  return index;
}

function findAmbiguity(
  rows: KeyedRow[],
  conventions: KeyConvention[],
): KeyAmbiguity | null {
  for (const row of rows) {
    const readings = conventions.flatMap(convention => {
      const optionIndex = resolveKey(row, convention);
      return optionIndex === null
        ? []
        : { convention, optionIndex, option: row.options[optionIndex] ?? '' };
    });
    if (new Set(readings.map(reading => reading.optionIndex)).size > 1) {
      return { row: row.row, key: row.key, readings };
    }
  }
  return null;
}

/** Chooses one convention for the whole file, or reports that several fit and disagree. */
export function decideKeyConvention(
  rows: KeyedRow[],
  answerHeader: string,
): KeyDecision {
  if (/letter/i.test(answerHeader) && !/number|text/i.test(answerHeader)) {
    return { convention: 'letter', ambiguity: null };
  }
  const countFits = (convention: KeyConvention): number =>
    rows.filter(row => resolveKey(row, convention) !== null).length;
  const conventions: KeyConvention[] = ['letter', 'number', 'text'];
  if (/index/i.test(answerHeader) || rows.some(row => row.key === '0')) {
    conventions.push('zeroBasedNumber');
  }
  conventions.sort((first, second) => countFits(second) - countFits(first));

  const [best = 'letter'] = conventions;
  const minFitCount = countFits(best) * MIN_RELATIVE_FIT;
  const candidates = new Set(
    conventions.filter(convention => countFits(convention) >= minFitCount),
  );
  // One mistyped 0 would shift every other key, so only the author selects zero-based numbers.
  if (best === 'zeroBasedNumber') {
    candidates.add('number');
  }
  const ambiguity = findAmbiguity(rows, [...candidates]);
  return ambiguity
    ? { convention: null, ambiguity }
    : { convention: best, ambiguity: null };
}

export function describeKeyAmbiguity({ key, readings }: KeyAmbiguity): string {
  const alternatives = readings.map(
    ({ convention, optionIndex, option }) =>
      `option ${getOptionLetter(optionIndex)} ("${truncateText(option)}") as ${CONVENTION_NAMES[convention]}`,
  );
  return `The answers are ambiguous: "${truncateText(key)}" means ${alternatives.join(', but ')}. Choose the key convention for this file.`;
}

export function describeUnresolvedKey(
  { key, options }: KeyedRow,
  convention: KeyConvention,
): string {
  const quotedKey = `"${truncateText(key)}"`;
  if (
    !options.includes(key) &&
    MULTIPLE_LABELS_PATTERN.test(truncateText(key, 20))
  ) {
    return `The answer ${quotedKey} names more than one option. A question has exactly one answer.`;
  }
  if (convention === 'text' && options.includes(key)) {
    return `The answer ${quotedKey} is the text of more than one option.`;
  }
  return `The answer ${quotedKey} matches none of the ${options.length} options. In this file an answer is ${CONVENTION_NAMES[convention]}.`;
}

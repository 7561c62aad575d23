import type { ColumnField } from '../import.schemas.ts';
import type { SheetRow } from './sheet.ts';

const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_SCORE = 2;

export const REQUIRED_FIELDS = [
  'text',
  'optionA',
  'optionB',
  'answer',
] as const;

export const OPTION_FIELDS = [
  'optionA',
  'optionB',
  'optionC',
  'optionD',
  'optionE',
] as const;

/** Patterns for normalized headers. A later pattern applies only when no column matches an earlier one. */
const HEADER_PATTERNS: [ColumnField, RegExp[]][] = [
  [
    'text',
    [
      /^(question|ques|q)(text|stem|statement|body)$/,
      /^(questions?|प्रश्न)$/,
      /^(stem|text|prompt|problem|ques)$/,
      /^q$/,
    ],
  ],
  [
    'answer',
    [
      /^((correct|right)(answers?|ans|option|opt|choice)?|answers?|ans|key|(सही)?उत्तर)(key|option|letter|number|no|index|[12])?$/,
    ],
  ],
  [
    'explanation',
    [
      /^((answer)?explanations?|व्याख्या)$/,
      /^(solution|rationale|(general)?feedback)$/,
    ],
  ],
  ['section', [/^section(name)?$/]],
  ['topic', [/^topic(name)?$/, /^chapter$/]],
  ['skill', [/^skill$/]],
  ['image', [/^(question)?(image|figure|picture)(file|name|url)?$/]],
  ['imageDescription', [/^((image|figure|picture)description|alt(text)?)$/]],
];

const OPTION_HEADER =
  /^(?:(?:answer)?(?:options?|opt|op|choice|alternative|विकल्प)0?(?<label>[a-j1-9])|(?<bareLabel>[a-f1-6]))(?:text)?(?<suffix>image|imagedescription)?$/;
const UNSUPPORTED_OPTION_HEADER =
  /^((option|opt|choice)0|(third|fourth|fifth|\d(rd|th)|last)(option|choice))$/;

/** "Correct Answer (A-D)" becomes "correctanswer", "Option (A)" becomes "optiona" and "Q #" becomes "qno". */
function normalizeHeader(header: string): string {
  return header
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^)]{2,}\)/g, '')
    .replaceAll('#', 'no')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function matchOptionHeader(header: string): ColumnField | null {
  const groups = OPTION_HEADER.exec(header)?.groups;
  const label = groups?.label ?? groups?.bareLabel;
  if (!label) {
    return null;
  }
  const optionIndex = Math.max('abcde'.indexOf(label), '12345'.indexOf(label));
  const field = OPTION_FIELDS[optionIndex];
  if (!field) {
    return 'extraOption';
  }
  if (!groups?.suffix) {
    return field;
  }
  return groups.suffix === 'image'
    ? `${field}Image`
    : `${field}ImageDescription`;
}

/** Returns each column's field, or null for a header that is not recognized. */
export function detectColumnFields(headers: string[]): (ColumnField | null)[] {
  let names = headers.map(normalizeHeader);
  // "Answer 1" is a key beside columns A to D, and an option in a file that has none.
  if (!names.some(matchOptionHeader)) {
    names = names.map(name => name.replace(/^ans(wer)?(?=[a-f\d]$)/, 'option'));
  }
  const fields = names.map(matchOptionHeader);
  for (const [field, patterns] of HEADER_PATTERNS) {
    const pattern = patterns.find(candidate =>
      names.some(name => candidate.test(name)),
    );
    names.forEach((name, index) => {
      if (pattern?.test(name)) {
        fields[index] = field;
      }
    });
  }
  return fields;
}

/** Counts the recognized fields. Cells such as 1, 2, 3, 4 alone are a question's options, not a header. */
export function scoreHeaderRow(row: SheetRow): number {
  const fields = new Set(detectColumnFields(row.cells.map(cell => cell.text)));
  fields.delete(null);
  return fields.has('text') || fields.has('answer') ? fields.size : 0;
}

export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
  return rows[scores.indexOf(Math.max(MIN_HEADER_SCORE, ...scores))];
}

/** Finds an unrecognized column that looks like an option, such as "Option 0", or "Optoin D" after option C. */
export function findUnmappedOptionColumn(
  headers: string[],
  fields: (ColumnField | null)[],
): number | null {
  const namedIndex = headers.findIndex(
    (header, index) =>
      !fields[index] && UNSUPPORTED_OPTION_HEADER.test(normalizeHeader(header)),
  );
  if (namedIndex >= 0) {
    return namedIndex;
  }
  const optionFields = OPTION_FIELDS.filter(field => fields.includes(field));
  const columnIndex = fields.indexOf(optionFields.at(-1) ?? 'optionA') + 1;
  const header = headers[columnIndex]?.toLowerCase();
  if (header === undefined || fields[columnIndex]) {
    return null;
  }
  const nextLabels = `${'abcdef'[optionFields.length]}${optionFields.length + 1}`;
  const pattern = new RegExp(`^$|^(opt|choice)|[^a-z][${nextLabels}]\\W*$`);
  return pattern.test(header) ? columnIndex : null;
}

import { MAX_OPTION_COUNT } from '../../paperLimits.ts';
import { skillSchema } from '../../papers.schemas.ts';
import {
  truncateText,
  type FileQuestion,
  type ImageReference,
} from '../fileRows.ts';
import type { ColumnField } from '../import.schemas.ts';
import { COLUMN_LABELS } from './columnLabels.ts';
import { OPTION_FIELDS } from './columnMapping.ts';
import type { KeyedRow } from './keyConvention.ts';
import type { SheetRow } from './sheet.ts';

const OPTION_LETTER = /^[a-e]$/i;

/** A row whose key is not resolved yet, because the convention depends on every row. */
export interface TableRow extends KeyedRow {
  question: Omit<FileQuestion, 'correctIndex'>;
  errors: string[];
}

/** Joins a letter and an option's text from two answer columns into one key, "B) Panaji", whose parts must agree. */
function mergeKeys(keys: string[], options: string[]): string[] {
  const letter = keys.find(key => OPTION_LETTER.test(key));
  const text = keys.find(
    key => !OPTION_LETTER.test(key) && options.includes(key),
  );
  return keys.length === 2 && letter && text ? [`${letter}) ${text}`] : keys;
}

export function readTableRow(
  { rowNumber, cells }: SheetRow,
  fields: (ColumnField | null)[],
): TableRow {
  const getTexts = (field: ColumnField): string[] =>
    cells
      .filter((cell, index) => fields[index] === field && cell.text !== '')
      .map(cell => cell.text);
  const getText = (field: ColumnField): string => getTexts(field)[0] ?? '';
  const getImage = (
    nameField: ColumnField,
    descriptionField: ColumnField,
  ): ImageReference | null => {
    const name = getText(nameField);
    return name ? { name, description: getText(descriptionField) } : null;
  };

  // An empty option before the last one is kept, and reported later: removing it would shift the key.
  const lastOptionIndex = OPTION_FIELDS.findLastIndex(
    field => getText(field) || getText(`${field}Image`),
  );
  const optionFields = OPTION_FIELDS.slice(0, lastOptionIndex + 1);
  const options = optionFields.map(getText);
  const keys = mergeKeys([...new Set(getTexts('answer'))], options);
  const skill = skillSchema.safeParse(getText('skill').toLowerCase());

  const errors = cells.flatMap(({ problem }, index) => {
    const field = fields[index];
    return field && problem ? `${COLUMN_LABELS[field]} ${problem}` : [];
  });
  if (getText('extraOption')) {
    errors.push(`A question has at most ${MAX_OPTION_COUNT} options.`);
  }
  if (keys.length === 0) {
    errors.push('The answer is missing.');
  }
  if (keys.length > 1) {
    errors.push(
      `The row has more than one answer (${truncateText(keys.join(', '))}). A question has exactly one answer.`,
    );
  }
  if (getText('skill') && !skill.success) {
    errors.push(
      `The skill "${truncateText(getText('skill'))}" is not one of ${skillSchema.options.join(', ')}.`,
    );
  }

  return {
    row: rowNumber,
    key: keys[0] ?? '',
    options,
    errors,
    question: {
      section: getText('section') || null,
      topic: getText('topic') || null,
      skill: skill.data ?? null,
      text: getText('text'),
      image: getImage('image', 'imageDescription'),
      options,
      optionImages: optionFields.map(field =>
        getImage(`${field}Image`, `${field}ImageDescription`),
      ),
      explanation: getText('explanation'),
    },
  };
}

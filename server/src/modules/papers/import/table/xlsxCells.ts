import { format, getFormatFromId, isDateFormat, isValidFormat } from 'numfmt';
import {
  findElements,
  getTextContent,
  type MarkupElement,
} from '../../markup.ts';
import { normalizeWhitespace } from '../fileRows.ts';
import { convertToScript } from '../scriptCharacters.ts';
import { DATE_PROBLEM, type Cell } from './sheet.ts';

const EXCEL_SIGNIFICANT_DIGITS = 15;
const DAMAGED_CELL = { text: '', problem: 'is damaged. Type the value again.' };

export interface CellTables {
  sharedStrings: Cell[];
  /** The number format pattern of each cell style. */
  numberFormats: string[];
}

function readRunText(run: MarkupElement): string | null {
  const text = findElements(run, 't')
    .slice(0, 1)
    .map(getTextContent)
    .join('')
    .replace(/_x([\dA-F]{4})_/gi, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    );
  const script = findElements(run, 'vertAlign')[0]?.attributes.val;
  return script === 'superscript' || script === 'subscript'
    ? convertToScript(text, script)
    : text;
}

/** Reads a shared or inline string, which is plain text or a list of formatted runs. */
export function readStringItem(item: MarkupElement): Cell {
  const runs = findElements(item, 'r');
  const texts = (runs.length > 0 ? runs : [item]).map(readRunText);
  const text = normalizeWhitespace(texts.join('')).trim();
  if (texts.includes(null)) {
    return {
      text,
      problem:
        'has raised or lowered text that would be lost. Write it in TeX, such as $x^{a}$.',
    };
  }
  if (
    findElements(item, 'u').some(({ attributes }) => attributes.val !== 'none')
  ) {
    return {
      text,
      problem:
        'has underlining that would be lost. Use quotation marks or capitals instead.',
    };
  }
  return { text };
}

export function readNumberFormats(styles: MarkupElement): string[] {
  const customFormats = new Map(
    findElements(styles, 'numFmts')
      .flatMap(list => findElements(list, 'numFmt'))
      .map(({ attributes }) => [attributes.numFmtId, attributes.formatCode]),
  );
  return findElements(styles, 'cellXfs')
    .flatMap(list => findElements(list, 'xf'))
    .map(
      ({ attributes: { numFmtId = '0' } }) =>
        customFormats.get(numFmtId) ?? getFormatFromId(Number(numFmtId)),
    );
}

function readNumber(value: number, pattern = 'General'): Cell {
  if (!Number.isFinite(value)) {
    return DAMAGED_CELL;
  }
  if (/^(general|@|)$/i.test(pattern) || !isValidFormat(pattern)) {
    const text = value.toLocaleString('en', {
      useGrouping: false,
      maximumSignificantDigits: EXCEL_SIGNIFICANT_DIGITS,
    });
    return { text };
  }
  const text = format(pattern, value).trim().replace(/\s+/g, ' ');
  return isDateFormat(pattern)
    ? { text, problem: `("${text}") ${DATE_PROBLEM}` }
    : { text };
}

/** Returns the text that a spreadsheet displays in `cell`. */
export function readCell(cell: MarkupElement, tables: CellTables): Cell {
  const { t: type, s: styleIndex = '0' } = cell.attributes;
  const value = findElements(cell, 'v').map(getTextContent).join('').trim();
  const formula = findElements(cell, 'f').map(getTextContent).join('');
  if (type === 'inlineStr') {
    return readStringItem(cell);
  }
  if (type === 'e' || (formula && !value && type !== 'str')) {
    return {
      text: value,
      problem: `holds a spreadsheet formula or picture with no result (${value || formula}). Format the column as Text and type the value again.`,
    };
  }
  if (value === '') {
    return { text: '' };
  }
  switch (type) {
    case 's':
      return tables.sharedStrings[Number(value)] ?? DAMAGED_CELL;
    case 'str':
      return { text: value };
    case 'b':
      return { text: /^(1|true)$/i.test(value) ? 'TRUE' : 'FALSE' };
    case 'd':
      return { text: value, problem: DATE_PROBLEM };
    default:
      return readNumber(
        Number(value),
        tables.numberFormats[Number(styleIndex)],
      );
  }
}

import { CsvError, parse } from 'csv-parse/sync';
import { UnreadableFileError } from '../../UnreadableFileError.ts';
import { TOO_MANY_QUESTIONS_MESSAGE } from '../fileRows.ts';
import { MAX_COLUMN_COUNT } from '../import.schemas.ts';
import {
  findHeaderRow,
  REQUIRED_FIELDS,
  scoreHeaderRow,
} from './columnMapping.ts';
import { unescapeCsvCell } from './csvEscaping.ts';
import {
  DATE_PROBLEM,
  hasContent,
  TOO_MANY_COLUMNS_MESSAGE,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_LINE_COUNT = 50;
const MAX_RECORD_COUNT = 100_000;

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)';
const CONVERTED_DATE = new RegExp(
  `^(\\d{1,2}-${MONTH}|${MONTH}-\\d{2}|\\d{4}-\\d{2}-\\d{2}[ T]00:00:00\\S*)$`,
  'i',
);
const FULL_DATE = new RegExp(
  `^(\\d{1,2}[/-](\\d{1,2}|${MONTH})[/-](\\d{2}|\\d{4})|\\d{4}-\\d{2}-\\d{2})$`,
  'i',
);
const FRACTION = /^\d+\/\d+$/;

/** Recognizes the text that a spreadsheet writes for a value that it converted. */
export function findCsvCellProblem(
  cell: string,
  record: string[],
): string | undefined {
  const isDateAmongFractions =
    FULL_DATE.test(cell) && record.some(other => FRACTION.test(other));
  if (CONVERTED_DATE.test(cell) || isDateAmongFractions) {
    return `("${cell}") ${DATE_PROBLEM} Write a real date as 15 August.`;
  }
  if (/^\d(\.\d+)?E\+\d{2}$/.test(cell) || cell === '#NAME?') {
    return `was changed to ${cell} by the spreadsheet. Format the column as Text and type the value again.`;
  }
  return undefined;
}

function toSheetRows(records: string[][]): SheetRow[] {
  return records
    .map(record => record.map(cell => cell.trim()))
    .map((record, index) => ({
      rowNumber: index + 1,
      cells: record.map(cell => ({
        text: unescapeCsvCell(cell),
        problem: findCsvCellProblem(cell, record),
      })),
    }))
    .filter(row => row.cells.some(hasContent));
}

/** Splits the first lines without regard to quoting, which suffices to compare delimiters. */
function sampleRecords(text: string, delimiter: string): string[][] {
  return text
    .split('\n', DETECTION_LINE_COUNT)
    .map(line => line.split(delimiter, MAX_COLUMN_COUNT));
}

function scoreHeader(text: string, delimiter: string): number {
  const headerRow = findHeaderRow(toSheetRows(sampleRecords(text, delimiter)));
  return headerRow ? scoreHeaderRow(headerRow) : 0;
}

export function hasCsvHeader(text: string): boolean {
  return DELIMITERS.some(
    delimiter => scoreHeader(text, delimiter) >= REQUIRED_FIELDS.length,
  );
}

/** Prefers the delimiter that yields a header row, because title rows make character counts unreliable. */
function detectDelimiter(text: string): string {
  const countCells = (delimiter: string): number =>
    sampleRecords(text, delimiter).flat().length;
  const [delimiter = ','] = DELIMITERS.toSorted(
    (first, second) =>
      scoreHeader(text, second) - scoreHeader(text, first) ||
      countCells(second) - countCells(first),
  );
  return delimiter;
}

function parseRecords(text: string, delimiter: string): string[][] {
  const bytes = Buffer.from(text);
  const options = { delimiter, relax_column_count: true, ltrim: true };
  let recordCount = 0;
  let recordStart = 0;
  try {
    return parse(bytes, {
      ...options,
      relax_quotes: true,
      on_record: (record: string[], context) => {
        // With relaxed quotes, an unclosed quote merges rows: a multi-line record must parse strictly.
        if (record.some(cell => cell.includes('\n'))) {
          const recordBytes = bytes.subarray(recordStart, context.bytes);
          parse(recordBytes, { ...options, rtrim: true });
        }
        recordStart = context.bytes;
        recordCount += 1;
        if (recordCount > MAX_RECORD_COUNT) {
          throw new UnreadableFileError(TOO_MANY_QUESTIONS_MESSAGE);
        }
        if (record.slice(MAX_COLUMN_COUNT).some(Boolean)) {
          throw new UnreadableFileError(TOO_MANY_COLUMNS_MESSAGE, recordCount);
        }
        return record.slice(0, MAX_COLUMN_COUNT);
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new UnreadableFileError(
        'A quotation mark (") opens a cell and is not closed properly. Close it, and double every quotation mark inside the cell.',
        recordCount + 1,
      );
    }
    throw error;
  }
}

export function readCsv(text: string): Sheet {
  return {
    name: 'CSV',
    rows: toSheetRows(parseRecords(text, detectDelimiter(text))),
    isDelimited: true,
    pictureRowNumbers: new Set(),
  };
}

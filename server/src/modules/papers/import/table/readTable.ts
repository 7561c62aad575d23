import { MAX_QUESTION_COUNT } from '../../paperLimits.ts';
import { UnreadableFileError } from '../../UnreadableFileError.ts';
import {
  acceptRow,
  rejectRow,
  TOO_MANY_QUESTIONS_MESSAGE,
  truncateText,
  type FileRow,
} from '../fileRows.ts';
import type {
  FileError,
  KeyAmbiguity,
  KeyConvention,
  ReadOptions,
  TableLayout,
} from '../import.schemas.ts';
import { COLUMN_LABELS } from './columnLabels.ts';
import {
  detectColumnFields,
  findHeaderRow,
  findUnmappedOptionColumn,
  REQUIRED_FIELDS,
} from './columnMapping.ts';
import {
  decideKeyConvention,
  describeKeyAmbiguity,
  describeUnresolvedKey,
  resolveKey,
} from './keyConvention.ts';
import { hasContent, type Sheet, type SheetRow } from './sheet.ts';
import { readTableRow, type TableRow } from './tableRow.ts';

export interface TableContents {
  table: TableLayout;
  keyConvention?: KeyConvention;
  keyAmbiguity?: KeyAmbiguity;
  rows?: FileRow[];
  fileError?: FileError;
}

function listQuestionSheets(sheets: Sheet[]): Sheet[] {
  return sheets.filter(sheet => findHeaderRow(sheet.rows));
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
  const sheet = sheetName
    ? sheets.find(candidate => candidate.name === sheetName)
    : (listQuestionSheets(sheets)[0] ?? sheets[0]);
  if (!sheet) {
    throw new UnreadableFileError(
      sheetName
        ? `The file has no sheet named "${sheetName}".`
        : 'The file has no questions.',
    );
  }
  return sheet;
}

function getCellTexts(row: SheetRow | undefined): string[] {
  return row?.cells.map(cell => cell.text) ?? [];
}

/** Drops the copies of the header that remain when files are joined. */
function selectDataRows(sheet: Sheet, headerRow: number): SheetRow[] {
  const header = sheet.rows.find(row => row.rowNumber === headerRow);
  const headerFields = detectColumnFields(getCellTexts(header)).join();
  const rows = sheet.rows.filter(row => row.rowNumber > headerRow);
  if (rows.length > MAX_QUESTION_COUNT) {
    throw new UnreadableFileError(TOO_MANY_QUESTIONS_MESSAGE);
  }
  return rows.filter(row => {
    const fields = detectColumnFields(getCellTexts(row));
    const isHeader = REQUIRED_FIELDS.every(field => fields.includes(field));
    if (isHeader && header && fields.join() !== headerFields) {
      throw new UnreadableFileError(
        'A second header row has different columns. Put each table in a file of its own.',
        row.rowNumber,
      );
    }
    return !isHeader;
  });
}

function describeColumns(
  header: SheetRow | undefined,
  dataRows: SheetRow[],
  options: ReadOptions,
): TableLayout['columns'] {
  const headers = getCellTexts(header);
  const fields = options.columns ?? detectColumnFields(headers);
  const lastColumnIndex = Math.max(
    headers.findLastIndex(Boolean),
    ...dataRows.map(row => row.cells.findLastIndex(hasContent)),
  );
  return Array.from({ length: lastColumnIndex + 1 }, (_, index) => ({
    header: truncateText(headers[index] ?? ''),
    sample: truncateText(
      dataRows.find(row => row.cells[index]?.text)?.cells[index]?.text ?? '',
    ),
    field: fields[index] ?? null,
  }));
}

function findMappingError(
  columns: TableLayout['columns'],
  isDetected: boolean,
): string | null {
  const fields = columns.map(column => column.field);
  const missingLabels = REQUIRED_FIELDS.filter(
    field => !fields.includes(field),
  ).map(field => COLUMN_LABELS[field]);
  if (missingLabels.length > 0) {
    return `No column was found for: ${missingLabels.join(', ')}. Choose the columns, or name them in a header row.`;
  }
  const repeatedField = fields
    .filter(field => field !== 'answer' && field !== 'extraOption')
    .find((field, index, all) => field && all.indexOf(field) !== index);
  if (repeatedField) {
    return `More than one column is read as ${COLUMN_LABELS[repeatedField]}. Keep one of them.`;
  }
  const headers = columns.map(column => column.header);
  const columnIndex = findUnmappedOptionColumn(headers, fields);
  if (isDetected && columnIndex !== null && columns[columnIndex]?.sample) {
    return `Column ${columnIndex + 1} ("${headers[columnIndex]}") looks like an option, but its header is not recognized. Choose its field, or rename it.`;
  }
  return null;
}

/** Reports the rows whose cells an unquoted delimiter shifted, or whose picture would be lost. */
function readDataRows(
  sheet: Sheet,
  dataRows: SheetRow[],
  table: TableLayout,
): TableRow[] {
  const fields = table.columns.map(column => column.field);
  const header = sheet.rows.find(row => row.rowNumber === table.headerRow);
  const namedColumnCount =
    table.columns.findLastIndex(column => column.header || column.field) + 1;
  const usualCellCount = Math.max(
    header?.cells.length ?? namedColumnCount,
    Math.min(...dataRows.map(row => row.cells.length)),
  );
  let section: string | null = null;
  return dataRows.map(row => {
    const tableRow = readTableRow(row, fields);
    // An empty or merged Section cell continues the section above it.
    tableRow.question.section ??= section;
    section = tableRow.question.section;
    const hasExtraCells =
      row.cells.length > usualCellCount ||
      (header &&
        row.cells
          .slice(Math.max(header.cells.length, namedColumnCount))
          .some(hasContent));
    if (sheet.isDelimited && hasExtraCells) {
      tableRow.errors.unshift(
        'The row has more cells than the header. Put quotation marks around a cell that contains the separator.',
      );
    }
    if (sheet.pictureRowNumbers.has(row.rowNumber)) {
      tableRow.errors.push(
        'A picture is pasted on this row. Remove it, save it as a file and put the file name in an Image column.',
      );
    }
    return tableRow;
  });
}

function resolveRow(tableRow: TableRow, convention: KeyConvention): FileRow {
  const { row, question, errors } = tableRow;
  const correctIndex = resolveKey(tableRow, convention);
  if (errors.length > 0 || correctIndex === null) {
    const error = errors[0] ?? describeUnresolvedKey(tableRow, convention);
    return rejectRow(row, question.text, error);
  }
  return acceptRow(row, { ...question, correctIndex });
}

function resolveRows(
  tableRows: TableRow[],
  table: TableLayout,
  chosenConvention: KeyConvention | undefined,
): TableContents {
  const answerColumn = table.columns.find(column => column.field === 'answer');
  const { convention, ambiguity } = chosenConvention
    ? { convention: chosenConvention, ambiguity: null }
    : decideKeyConvention(tableRows, answerColumn?.header ?? '');
  if (ambiguity) {
    const message = describeKeyAmbiguity(ambiguity);
    return {
      table,
      keyAmbiguity: ambiguity,
      fileError: { row: ambiguity.row, message },
    };
  }
  const rows = tableRows.map(row => resolveRow(row, convention));
  return { table, keyConvention: convention, rows };
}

/** Reads the questions of one sheet. Returns a `fileError` and no rows while the author has a choice to make. */
export function readTable(
  sheets: Sheet[],
  options: ReadOptions,
): TableContents {
  const sheet = selectSheet(sheets, options.sheet);
  const headerRow =
    options.headerRow ?? findHeaderRow(sheet.rows)?.rowNumber ?? 0;
  const header = sheet.rows.find(row => row.rowNumber === headerRow);
  const dataRows = selectDataRows(sheet, headerRow);
  const table = {
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    headerRow,
    columns: describeColumns(header, dataRows, options),
  };

  const sheetNames = listQuestionSheets(sheets).map(({ name }) => name);
  const message =
    !options.sheet && sheetNames.length > 1
      ? `Several sheets have questions (${sheetNames.join(', ')}). Choose the sheet to import.`
      : findMappingError(table.columns, !options.columns);
  if (message) {
    return { table, fileError: { row: null, message } };
  }
  const tableRows = readDataRows(sheet, dataRows, table);
  return resolveRows(tableRows, table, options.keyConvention);
}

import {
  findElements,
  getTextContent,
  type MarkupElement,
} from '../../markup.ts';
import { UnreadableFileError } from '../../UnreadableFileError.ts';
import { MAX_COLUMN_COUNT } from '../import.schemas.ts';
import {
  hasContent,
  TOO_MANY_COLUMNS_MESSAGE,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet.ts';
import { openXlsxArchive, type XlsxArchive } from './xlsxArchive.ts';
import {
  readCell,
  readNumberFormats,
  readStringItem,
  type CellTables,
} from './xlsxCells.ts';

const WORKBOOK_PART = '/xl/workbook.xml';
const MAX_SHEET_COUNT = 100;

/** Returns the zero-based column of a cell reference: 27 for "AB12". */
function parseColumnIndex(reference: string): number {
  const columnNumber = [...reference.replace(/[^A-Z]/g, '')].reduce(
    (total, letter) => total * 26 + parseInt(letter, 36) - 9,
    0,
  );
  return columnNumber - 1;
}

function readCells(row: MarkupElement, tables: CellTables): Cell[] {
  const cells: (Cell | undefined)[] = [];
  let columnIndex = -1;
  for (const element of findElements(row, 'c')) {
    const reference = element.attributes.r;
    columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
    const cell = readCell(element, tables);
    if (hasContent(cell)) {
      if (columnIndex >= MAX_COLUMN_COUNT) {
        throw new UnreadableFileError(TOO_MANY_COLUMNS_MESSAGE);
      }
      cells[columnIndex] = cell;
    }
  }
  return Array.from(cells, cell => cell ?? { text: '' });
}

function readRows(worksheet: MarkupElement, tables: CellTables): SheetRow[] {
  let rowNumber = 0;
  return findElements(worksheet, 'row')
    .map(row => {
      rowNumber = parseInt(row.attributes.r ?? '', 10) || rowNumber + 1;
      return { rowNumber, cells: readCells(row, tables) };
    })
    .filter(row => row.cells.length > 0);
}

function findPictureRows(archive: XlsxArchive, partName: string): Set<number> {
  const drawingPartName = archive
    .readRelationships(partName)
    .find(({ type }) => type === 'drawing')?.partName;
  const rowNumbers = findElements(archive.readPart(drawingPartName), 'from')
    .flatMap(anchor => findElements(anchor, 'row'))
    .map(rowIndex => Number(getTextContent(rowIndex)) + 1);
  return new Set(rowNumbers);
}

/**
 * Reads the visible sheets as a spreadsheet displays them. Readers that return
 * stored values turn the option 50% into 0.5, and 10³ into 103.
 */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const archive = await openXlsxArchive(bytes);
  const sheetElements = findElements(archive.readPart(WORKBOOK_PART), 'sheet');
  if (sheetElements.length === 0 || sheetElements.length > MAX_SHEET_COUNT) {
    throw new UnreadableFileError(
      `The file is not an Excel workbook (.xlsx) with 1 to ${MAX_SHEET_COUNT} sheets.`,
    );
  }
  const relationships = archive.readRelationships(WORKBOOK_PART);
  const readRelatedPart = (type: string): MarkupElement =>
    archive.readPart(relationships.find(item => item.type === type)?.partName);
  const tables = {
    sharedStrings: findElements(readRelatedPart('sharedStrings'), 'si').map(
      readStringItem,
    ),
    numberFormats: readNumberFormats(readRelatedPart('styles')),
  };

  // Keyed by part, so that a part listed repeatedly is parsed once.
  const sheetNames = new Map<string, string>();
  for (const { attributes } of sheetElements) {
    const relationship = relationships.find(
      ({ id }) => id === attributes['r:id'],
    );
    if (relationship && (attributes.state ?? 'visible') === 'visible') {
      sheetNames.set(relationship.partName, attributes.name ?? '');
    }
  }
  return [...sheetNames]
    .map(([partName, name]) => ({
      name,
      rows: readRows(archive.readPart(partName), tables),
      isDelimited: false,
      pictureRowNumbers: findPictureRows(archive, partName),
    }))
    .filter(sheet => sheet.rows.length > 0);
}

import { MAX_COLUMN_COUNT } from '../import.schemas.ts';

export interface Cell {
  text: string;
  /** Why the text may differ from what the author typed. Completes "<column> …". */
  problem?: string;
}

export interface SheetRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Only the rows that have content. */
  rows: SheetRow[];
  /** Whether a stray delimiter can shift a row's cells. */
  isDelimited: boolean;
  /** Rows with a picture placed over them. */
  pictureRowNumbers: Set<number>;
}

export const DATE_PROBLEM =
  'was turned into a date or time by the spreadsheet, as happens to 1/2 and 3:4. Format the column as Text and type the value again.';

export const TOO_MANY_COLUMNS_MESSAGE = `The file has more than ${MAX_COLUMN_COUNT} columns.`;

export function hasContent(cell: Cell | undefined): boolean {
  return Boolean(cell?.text || cell?.problem);
}

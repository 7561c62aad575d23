const FORMULA_START = /^[=+\-@]/;
const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;

// An apostrophe that a later one closes is a quotation mark, as in: '+' means add.
const ESCAPE_PREFIX = /^'(?: |(?=[=+\-@][^']*$))/;

/** Removes the apostrophe that marks a CSV cell as literal text. */
export function unescapeCsvCell(cell: string): string {
  return cell.replace(ESCAPE_PREFIX, '');
}

/** Marks `text` as literal, in the form that unescapeCsvCell reverses. */
export function escapeCsvCell(text: string): string {
  return unescapeCsvCell(`'${text}`) === text ? `'${text}` : `' ${text}`;
}

/** Whether a spreadsheet would evaluate `text`, or unescapeCsvCell would change it. */
export function needsCsvEscape(text: string): boolean {
  const isFormula = FORMULA_START.test(text) && !NEGATIVE_NUMBER.test(text);
  return isFormula || ESCAPE_PREFIX.test(text);
}

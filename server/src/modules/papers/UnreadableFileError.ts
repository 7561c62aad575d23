/** An uploaded file, or a part of one, that cannot be read. The message is written for the author. */
export class UnreadableFileError extends Error {
  readonly row: number | null;

  constructor(message: string, row: number | null = null) {
    super(message);
    this.row = row;
  }
}

export type FileEncoding = 'utf8' | 'base64';

/** One flat, private directory. Each read resolves to null when the file does not exist. */
export interface FileStorage {
  writeFile(
    fileName: string,
    content: string,
    encoding: FileEncoding,
  ): Promise<void>;
  readText(fileName: string): Promise<string | null>;
  /** Resolves to a URI that `Image` can display. */
  getUri(fileName: string): Promise<string | null>;
  /** Resolves to a multipart body with the file in its `file` field. */
  createUploadForm(
    fileName: string,
    mimeType: string,
  ): Promise<FormData | null>;
  /** Succeeds when the file does not exist. */
  removeFile(fileName: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export interface FileSharer {
  /** Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the copies that `shareFile` left in the app's own storage. */
  removeSharedFiles(): Promise<void>;
}

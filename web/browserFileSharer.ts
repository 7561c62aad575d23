import { toByteArray } from 'base64-js';
import type { FileSharer } from '../src/platform/FileSharer';

// Safari reads the URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export const browserFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, base64 }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([new Uint8Array(toByteArray(base64))], { type: mimeType }),
    );
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

  // A download leaves no copy in the site's storage.
  async removeSharedFiles() {},
};

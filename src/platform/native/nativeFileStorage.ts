import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../FileStorage';

const { fs } = BlobUtil;

// Not CacheDir: the system may empty that during an exam.
const DIRECTORY = `${fs.dirs.DocumentDir}/padak`;

function getPath(fileName: string): string {
  return `${DIRECTORY}/${fileName}`;
}

async function getUri(fileName: string): Promise<string | null> {
  const path = getPath(fileName);
  return (await fs.exists(path)) ? `file://${path}` : null;
}

async function removeFile(fileName: string): Promise<void> {
  const path = getPath(fileName);
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const nativeFileStorage: FileStorage = {
  getUri,
  removeFile,

  async writeFile(fileName, content, encoding) {
    // A full disk must not leave a truncated file under the final name.
    const partialPath = getPath(`${fileName}.partial`);
    await fs.writeFile(partialPath, content, encoding);
    await removeFile(fileName);
    await fs.mv(partialPath, getPath(fileName));
  },

  async readText(fileName) {
    const path = getPath(fileName);
    return (await fs.exists(path)) ? fs.readFile(path, 'utf8') : null;
  },

  async createUploadForm(fileName, mimeType) {
    const uri = await getUri(fileName);
    if (!uri) {
      return null;
    }
    const form = new FormData();
    form.append('file', { uri, name: fileName, type: mimeType });
    return form;
  },

  async listFiles() {
    return (await fs.exists(DIRECTORY)) ? fs.ls(DIRECTORY) : [];
  },
};

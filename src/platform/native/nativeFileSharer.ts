import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharer } from '../FileSharer';

const { fs } = BlobUtil;

// On Android, react-native-share's file provider exposes the cache directory.
const DIRECTORY = `${fs.dirs.CacheDir}/shared`;

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, base64 }) {
    const path = `${DIRECTORY}/${fileName}`;
    await fs.writeFile(path, base64, 'base64');
    // The file is kept: on Android the receiving app reads it after `open` resolves.
    await Share.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async removeSharedFiles() {
    if (await fs.exists(DIRECTORY)) {
      await fs.unlink(DIRECTORY);
    }
  },
};

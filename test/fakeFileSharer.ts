import type { FileSharer, SharedFile } from '../src/platform/FileSharer';

export interface FakeFileSharer extends FileSharer {
  sharedFiles: SharedFile[];
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async removeSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}

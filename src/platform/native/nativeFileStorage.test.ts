import BlobUtil from 'react-native-blob-util';
import { nativeFileStorage } from './nativeFileStorage';

const mockFiles = new Map();

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: async path => mockFiles.has(path),
    readFile: async path => mockFiles.get(path),
    writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
    unlink: async path => mockFiles.delete(path),
    async mv(sourcePath, targetPath) {
      if (mockFiles.has(targetPath)) {
        throw new Error('iOS does not overwrite the target');
      }
      mockFiles.set(targetPath, mockFiles.get(sourcePath)).delete(sourcePath);
    },
  },
}));

beforeEach(() => mockFiles.clear());

it('replaces a file', async () => {
  await nativeFileStorage.writeFile('paper.json', 'first', 'utf8');
  await nativeFileStorage.writeFile('paper.json', 'second', 'utf8');

  expect([...mockFiles]).toEqual([['/documents/padak/paper.json', 'second']]);
});

it('keeps the earlier content when a write is cut short', async () => {
  await nativeFileStorage.writeFile('paper.json', 'first', 'utf8');
  BlobUtil.fs.writeFile.mockImplementationOnce(async path => {
    mockFiles.set(path, 'sec');
    throw new Error('ENOSPC');
  });

  await expect(
    nativeFileStorage.writeFile('paper.json', 'second', 'utf8'),
  ).rejects.toThrow('ENOSPC');
  expect(await nativeFileStorage.readText('paper.json')).toBe('first');
});

it('returns a file URI', async () => {
  await nativeFileStorage.writeFile('image.png', 'AQID', 'base64');

  expect(await nativeFileStorage.getUri('image.png')).toBe(
    'file:///documents/padak/image.png',
  );
});

it('has no upload form for a missing file', async () => {
  expect(
    await nativeFileStorage.createUploadForm('missing.jpg', 'image/jpeg'),
  ).toBeNull();
});

it('lists no files before the first write', async () => {
  expect(await nativeFileStorage.listFiles()).toEqual([]);
});

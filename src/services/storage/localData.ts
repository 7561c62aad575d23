import type { FileStorage } from '../../platform/FileStorage';
import { createId } from '../createId';
import type { RecordStorage } from './recordStorage';

// Sign-out keeps only the keys and files with these prefixes.
export const DEVICE_KEY_PREFIX = 'device/';
export const UPLOAD_KEY_PREFIX = 'upload/';
export const UPLOAD_FILE_PREFIX = 'upload-';

const DEVICE_ID_KEY = `${DEVICE_KEY_PREFIX}id`;

export async function loadDeviceId(records: RecordStorage): Promise<string> {
  const storedId = await records.readRecord<string>(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = createId();
  records.writeRecord(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export async function eraseAccountData(
  records: RecordStorage,
  fileStorage: FileStorage,
): Promise<void> {
  const keys = await records.listKeys();
  records.removeRecords(
    keys.filter(
      key =>
        !key.startsWith(DEVICE_KEY_PREFIX) &&
        !key.startsWith(UPLOAD_KEY_PREFIX),
    ),
  );
  const fileNames = await fileStorage.listFiles();
  await Promise.all([
    records.waitForWrites(),
    ...fileNames
      .filter(fileName => !fileName.startsWith(UPLOAD_FILE_PREFIX))
      .map(fileName => fileStorage.removeFile(fileName)),
  ]);
}

import type { FileStorage } from '../../platform/FileStorage';
import { UPLOAD_FILE_PREFIX } from '../storage/localData';
import type { ProctorEvent } from './uploads';

export function getSnapshotFileName(event: ProctorEvent): string {
  return `${UPLOAD_FILE_PREFIX}${event.id}.jpg`;
}

/** Resolves to false when the write failed; the event is then sent without its snapshot. */
export async function saveSnapshotFile(
  fileStorage: FileStorage,
  event: ProctorEvent,
  jpegBase64: string,
): Promise<boolean> {
  try {
    await fileStorage.writeFile(
      getSnapshotFileName(event),
      jpegBase64,
      'base64',
    );
    return true;
  } catch (error) {
    console.warn(`Could not store the snapshot of event ${event.id}`, error);
    return false;
  }
}

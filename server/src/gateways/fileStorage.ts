import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

/** Private storage for snapshots. Files leave only through authorized routes. */
export type FileStorage = Pick<
  Disk,
  'put' | 'getBytes' | 'exists' | 'copy' | 'delete' | 'deleteAll'
>;

export function createDiskStorage(directory: string): FileStorage {
  return new Disk(new FSDriver({ location: directory, visibility: 'private' }));
}

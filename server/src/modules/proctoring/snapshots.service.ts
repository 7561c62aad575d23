import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { proctorEvents } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  ConflictError,
  NotFoundError,
  ServiceUnavailableError,
  ValidationError,
} from '../../http/errors.ts';
import {
  requireStudentRow,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import { reserveSnapshotFile } from './proctoring.queries.ts';

export const MAX_SNAPSHOT_BYTES = 300 * 1024;
/** A file's key is this prefix, then `<attemptId>/<eventId>.jpg`. */
export const SNAPSHOT_KEY_PREFIX = 'snapshots/';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const STORAGE_RETRY_SECONDS = 30;

/** Stores the bytes as sent: decoding them would cost several times the rest of the request. */
export async function saveSnapshot(
  { config, database, fileStorage, logger }: Dependencies,
  requestedStudent: RequestedStudent,
  { eventId, jpeg }: { eventId: string; jpeg: Buffer },
  now: Date,
): Promise<void> {
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ValidationError([
      { field: 'file', message: 'expected a JPEG image' },
    ]);
  }
  const retentionCutoff = subDays(now, config.SNAPSHOT_RETENTION_DAYS);
  const rows = await reserveSnapshotFile(
    database,
    requestedStudent.accountSessionId,
    requestedStudent.studentId,
    eventId,
    SNAPSHOT_KEY_PREFIX,
    retentionCutoff,
  );
  const reservation = await requireStudentRow(
    database,
    requestedStudent,
    rows,
    { name: 'proctor event', id: eventId },
  );
  const { fileKey, isRepeat, isExpired, maxFileCount } = reservation;
  if (isExpired) {
    throw new ConflictError(
      'snapshot_expired',
      `the attempt of event ${eventId} ended over ${config.SNAPSHOT_RETENTION_DAYS} days ago`,
    );
  }
  if (!fileKey) {
    throw new ConflictError(
      'snapshot_limit',
      `the attempt of event ${eventId} has reached the limit of ${maxFileCount} snapshots`,
    );
  }

  try {
    // A retry completes a failed write, but never replaces a stored photo.
    if (!isRepeat || !(await fileStorage.exists(fileKey))) {
      await fileStorage.put(fileKey, jpeg);
    }
  } catch (error) {
    logger.warn({ err: error }, 'snapshot write failed');
    throw new ServiceUnavailableError(
      'storage_unavailable',
      `the snapshot of event ${eventId} could not be stored`,
      STORAGE_RETRY_SECONDS,
    );
  }
}

export async function readSnapshot(
  { database, fileStorage }: Dependencies,
  eventId: string,
): Promise<Uint8Array> {
  const [event] = await database
    .select({ fileKey: proctorEvents.fileKey })
    .from(proctorEvents)
    .where(eq(proctorEvents.id, eventId));
  if (!event?.fileKey || !(await fileStorage.exists(event.fileKey))) {
    throw new NotFoundError('snapshot', eventId);
  }
  return fileStorage.getBytes(event.fileKey);
}

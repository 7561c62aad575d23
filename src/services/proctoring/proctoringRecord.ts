import type { RecordStorage } from '../storage/recordStorage';
import type { AbsenceCheckpoint } from './absenceRules';

export interface ProctoredAttempt {
  id: string;
  /** The server's count, which includes other devices but not this device's unsent events. */
  backgroundCount: number;
  reopenedAt: string | null;
}

interface ProctoringRecord extends Omit<ProctoredAttempt, 'id'> {
  /** Null after an orderly stop, when the time until the next start is not an absence. */
  checkpoint: AbsenceCheckpoint | null;
}

function getRecordKey(attemptId: string): string {
  return `proctoring/${attemptId}`;
}

/** Merges this device's record with the server's count. A reopening discards the record. */
export async function loadProctoringRecord(
  records: RecordStorage,
  { id, backgroundCount, reopenedAt }: ProctoredAttempt,
): Promise<ProctoringRecord> {
  // With unreadable storage, proctoring continues from the server's count.
  const record = await records
    .readRecord<ProctoringRecord>(getRecordKey(id))
    .catch(() => undefined);
  return record && record.reopenedAt === reopenedAt
    ? {
        ...record,
        backgroundCount: Math.max(record.backgroundCount, backgroundCount),
      }
    : { backgroundCount, reopenedAt, checkpoint: null };
}

export function saveProctoringRecord(
  records: RecordStorage,
  attemptId: string,
  record: ProctoringRecord,
): void {
  records.writeRecord(getRecordKey(attemptId), record);
}

/** For a takeover: the time that the student spent on the other device is not an absence. */
export function discardProctoringRecord(
  records: RecordStorage,
  attemptId: string,
): void {
  records.removeRecords([getRecordKey(attemptId)]);
}

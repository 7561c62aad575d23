import type { Database } from '../../db/database.ts';
import { ConflictError } from '../../http/errors.ts';
import {
  requireStudentRow,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import {
  insertProctorEvents,
  MAX_ATTEMPT_EVENT_COUNT,
} from './proctoring.queries.ts';
import type { ProctorEventBatch } from './proctoring.schemas.ts';

/** Accepts events after finalization and from a replaced device too: both upload from a queue. */
export async function saveProctorEvents(
  database: Database,
  requestedStudent: RequestedStudent,
  { attemptId, deviceId, events }: ProctorEventBatch,
  now: Date,
): Promise<{ backgroundCount: number }> {
  const rows = await insertProctorEvents(
    database,
    requestedStudent.accountSessionId,
    requestedStudent.studentId,
    attemptId,
    deviceId,
    JSON.stringify(events),
    now,
  );
  const result = await requireStudentRow(database, requestedStudent, rows, {
    name: 'attempt',
    id: attemptId,
  });
  if (!result.isProctored) {
    throw new ConflictError(
      'attempt_not_proctored',
      `attempt ${attemptId} is not part of a proctored session`,
    );
  }
  if (result.eventCount >= MAX_ATTEMPT_EVENT_COUNT) {
    throw new ConflictError(
      'proctor_event_limit',
      `attempt ${attemptId} has reached the limit of ${MAX_ATTEMPT_EVENT_COUNT} events`,
    );
  }
  return { backgroundCount: result.backgroundCount };
}

import { max, min } from 'date-fns';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { calculateGraceEnd } from '../exams/schedule.ts';
import type { RequestedStudent } from '../students/activeStudent.ts';
import { lockAttempt, type LockedAttempt } from './attempts.queries.ts';
import type {
  ResponseInput,
  SaveInput,
  SyncState,
} from './attempts.schemas.ts';
import { getAttempt } from './attempts.service.ts';
import { findReplacedAt, isHeldByDevice } from './devices.ts';
import { areResultsPublished, recordLateUpload } from './lateUpload.ts';
import { storeOrdinarySave } from './ordinarySaves.ts';
import {
  selectAnswerChanges,
  selectInvalidResponses,
  upsertResponses,
} from './responses.queries.ts';
import { scoreAttempts } from './scoring.ts';

/** One upsert cannot change a row twice, so only the newest response to each question is kept. */
function keepNewestResponses(responses: ResponseInput[]): ResponseInput[] {
  const oldestFirst = responses.toSorted(
    (first, second) => first.updatedAt.getTime() - second.updatedAt.getTime(),
  );
  const newestByQuestionId = new Map(
    oldestFirst.map(response => [response.questionId, response]),
  );
  return [...newestByQuestionId.values()];
}

async function assertResponsesMatchPaper(
  transaction: Database,
  attempt: LockedAttempt,
  responses: ResponseInput[],
): Promise<void> {
  const [invalid] = await selectInvalidResponses(
    transaction,
    attempt.id,
    JSON.stringify(responses),
  );
  if (invalid) {
    const index = responses.findIndex(
      ({ questionId }) => questionId === invalid.questionId,
    );
    throw new ValidationError([
      invalid.optionCount === null
        ? {
            field: `responses.${index}.questionId`,
            message: `question ${invalid.questionId} is not in paper ${attempt.paperId}`,
          }
        : {
            field: `responses.${index}.chosenIndex`,
            message: `expected an index in 0..${invalid.optionCount - 1}`,
          },
    ]);
  }
}

/** A mock that started offline on a fast clock has its `startedAt` capped, so for a mock an arrival in time also counts. */
export function isStampedInTime(
  attempt: LockedAttempt,
  stamp: Date,
  now: Date,
): boolean {
  return (
    (attempt.kind === 'mock' ? min([stamp, now]) : stamp) <
    calculateGraceEnd(attempt.deadline)
  );
}

/** The responses that were stamped in time, while the device held the attempt. */
async function filterCountedResponses(
  transaction: Database,
  attempt: LockedAttempt,
  { deviceId, responses }: SaveInput,
  now: Date,
): Promise<ResponseInput[]> {
  const inTimeResponses = responses.filter(({ updatedAt }) =>
    isStampedInTime(attempt, updatedAt, now),
  );
  if (isHeldByDevice(attempt, deviceId)) {
    return inTimeResponses;
  }
  const replacedAt = await findReplacedAt(transaction, attempt.id, deviceId);
  if (!replacedAt) {
    throw new ConflictError(
      'attempt_on_other_device',
      `deviceId ${deviceId} never held attempt ${attempt.id}`,
    );
  }
  return inTimeResponses.filter(({ updatedAt }) => updatedAt < replacedAt);
}

/** A replaced device can still upload after the other device's submit, until the results are published. */
async function isClosedToDevice(
  transaction: Database,
  attempt: LockedAttempt,
  deviceId: string,
): Promise<boolean> {
  return (
    attempt.finalizedAt !== null &&
    (isHeldByDevice(attempt, deviceId) ||
      (await areResultsPublished(transaction, attempt.id)))
  );
}

/**
 * Stores the responses of a locked attempt that were stamped in time.
 * A batch for a closed attempt is refused, unless it changes no answer: then it is a repeat, and nothing was lost.
 */
export async function storeResponses(
  transaction: Database,
  attempt: LockedAttempt,
  input: SaveInput,
  now: Date,
): Promise<void> {
  const { deviceId, responses } = input;
  if (responses.length === 0) {
    return;
  }
  await assertResponsesMatchPaper(transaction, attempt, responses);
  const countedResponses = await filterCountedResponses(
    transaction,
    attempt,
    input,
    now,
  );
  const responsesJson = JSON.stringify(keepNewestResponses(countedResponses));
  const isLate =
    attempt.finalizedAt !== null ||
    (attempt.kind === 'exam' && now >= calculateGraceEnd(attempt.deadline));
  const lateChanges = isLate
    ? await selectAnswerChanges(transaction, attempt.id, responsesJson)
    : [];
  if (await isClosedToDevice(transaction, attempt, deviceId)) {
    if (lateChanges.length > 0) {
      throw new ConflictError(
        'attempt_finalized',
        `attempt ${attempt.id} is finalized; ${lateChanges.length} answer changes were refused`,
      );
    }
    return;
  }
  if (lateChanges.length > 0) {
    await recordLateUpload(transaction, attempt.id, lateChanges, now);
  }
  await upsertResponses(transaction, attempt.id, responsesJson);
  if (attempt.status !== 'inProgress') {
    await scoreAttempts(transaction, [attempt.id]);
  }
}

export async function saveResponses(
  database: PooledDatabase,
  requestedStudent: RequestedStudent,
  attemptId: string,
  input: SaveInput,
  now: Date,
): Promise<SyncState> {
  const { deviceId, responses } = input;
  const saved = await storeOrdinarySave(database, {
    ...requestedStudent,
    attemptId,
    deviceId,
    responses: keepNewestResponses(responses),
    receivedAt: now,
    latestInstant: max([now, ...responses.map(({ updatedAt }) => updatedAt)]),
  });
  if (saved) {
    return { ...saved, serverTime: now, deviceId, finalized: false };
  }

  const { studentId } = await runTransaction(database, async transaction => {
    const lockedAttempt = await lockAttempt(
      transaction,
      requestedStudent,
      attemptId,
    );
    await storeResponses(transaction, lockedAttempt, input, now);
    return lockedAttempt;
  });
  const attempt = await getAttempt(database, studentId, attemptId, now);
  return {
    ...attempt,
    deviceId: isHeldByDevice(attempt, deviceId) ? deviceId : attempt.deviceId,
    finalized: attempt.finalizedAt !== null,
  };
}

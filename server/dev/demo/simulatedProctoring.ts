import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  attempts,
  students,
  type AttemptRow,
} from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createAccountSession } from '../../src/modules/auth/accountSessions.ts';
import type { ProctorEventBatch } from '../../src/modules/proctoring/proctoring.schemas.ts';
import { saveProctorEvents } from '../../src/modules/proctoring/proctoring.service.ts';
import { saveSnapshot } from '../../src/modules/proctoring/snapshots.service.ts';

type ProctorEvent = ProctorEventBatch['events'][number];
type EventType = ProctorEvent['type'];

const UPLOAD_CONCURRENCY = 4;

/** The flag of each of the first attempts, and how often it occurs. The other attempts are clean. */
const FLAGS: [EventType, number][] = [
  ['multipleFaces', 3],
  ['appBackgrounded', 4],
  ['noFace', 5],
  ['loudAudio', 6],
  ['cameraLost', 1],
  ['noFace', 2],
  ['multipleFaces', 1],
  ['loudAudio', 2],
  ['appBackgrounded', 2],
];

const FACE_COUNT_BY_PHOTO_TYPE: [EventType, number][] = [
  ['referencePhoto', 1],
  ['snapshot', 1],
  ['noFace', 0],
  ['multipleFaces', 2],
];

function drawSilhouettes(faceCount: number): Promise<Buffer> {
  const silhouettes = Array.from({ length: faceCount }, (_, index) => {
    const centerX = (320 * (index + 0.5)) / faceCount;
    return `<ellipse cx="${centerX}" cy="105" rx="42" ry="54"/><ellipse cx="${centerX}" cy="250" rx="84" ry="78"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="240" fill="#7C86A2"><rect width="320" height="240" fill="#C9CEDD"/>${silhouettes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function createEvents(
  attempt: AttemptRow,
  flag: [EventType, number] | undefined,
): ProctorEvent[] {
  const timeUsedSec = attempt.timeUsedSec ?? 0;
  function createEvent(type: EventType, offsetSeconds: number): ProctorEvent {
    return {
      id: randomUUID(),
      type,
      at: addSeconds(attempt.startedAt, offsetSeconds),
      level: type === 'loudAudio' ? -14 : undefined,
    };
  }

  const snapshots = Array.from(
    { length: Math.floor(timeUsedSec / 60) },
    (_, index) => createEvent('snapshot', 60 * (index + 1)),
  );
  const flags = flag
    ? Array.from({ length: flag[1] }, () =>
        createEvent(flag[0], Math.random() * timeUsedSec),
      )
    : [];
  return [createEvent('referencePhoto', 0), ...snapshots, ...flags];
}

/** Uploads the events and drawn photos that the attempts' devices would have sent. */
export async function simulateProctoring(
  dependencies: Dependencies,
  attemptIds: string[],
): Promise<void> {
  const { database } = dependencies;
  const jpegByType = new Map<EventType, Buffer>();
  for (const [type, faceCount] of FACE_COUNT_BY_PHOTO_TYPE) {
    jpegByType.set(type, await drawSilhouettes(faceCount));
  }

  const simulatedAttempts = await database
    .select({ attempt: attempts, accountId: students.accountId })
    .from(attempts)
    .innerJoin(students, eq(students.id, attempts.studentId))
    .where(inArray(attempts.id, attemptIds));
  await pLimit(UPLOAD_CONCURRENCY).map(
    simulatedAttempts,
    async ({ attempt, accountId }, index) => {
      const { id: attemptId, studentId, deviceId, deadline } = attempt;
      if (!deviceId) {
        return;
      }
      const session = await createAccountSession(
        database,
        { accountId, isPersistent: false },
        dependencies.clock.getNow(),
      );
      const requestedStudent = { accountSessionId: session.id, studentId };
      const events = createEvents(attempt, FLAGS[index]);
      await saveProctorEvents(
        database,
        requestedStudent,
        { attemptId, deviceId, events },
        deadline,
      );
      for (const { id: eventId, type } of events) {
        const jpeg = jpegByType.get(type);
        if (jpeg) {
          await saveSnapshot(
            dependencies,
            requestedStudent,
            { eventId, jpeg },
            deadline,
          );
        }
      }
    },
  );
}

import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { StudentRow } from '../../src/db/schema/index.ts';
import type { ApiClient } from '../support/apiClient.ts';
import { enrolCandidate, type ScheduledExam } from '../support/candidate.ts';
import type { TestServer } from '../support/testServer.ts';

interface EventValues {
  type: string;
  id?: string;
  at?: string;
  level?: number;
}

/** A student with a started attempt, on a device named `phone`. */
export interface ProctoredCandidate {
  student: StudentRow;
  client: ApiClient;
  attemptId: string;
  enrolmentId: string;
  sendEvents(events: EventValues[], deviceId?: string): Test;
  uploadFile(eventId: string, bytes?: Buffer): Test;
  /** Sends a `snapshot` event with its photo, and returns the event's id. */
  sendSnapshot(): Promise<string>;
  /** Submits correct answers to the first `correctCount` questions. */
  submitAttempt(correctCount?: number, submittedAt?: string): Test;
}

export function createJpeg(byteCount = 20_000): Buffer {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff])], byteCount);
}

export function repeatEvent(type: string, count: number): EventValues[] {
  return Array.from({ length: count }, () => ({ type, id: randomUUID() }));
}

export async function startCandidate(
  server: TestServer,
  scheduledExam: ScheduledExam,
  studentValues?: Partial<StudentRow>,
): Promise<ProctoredCandidate> {
  const { clock } = server;
  const { student, client, paper, enrolment, attemptId, startAttempt } =
    await enrolCandidate(server, scheduledExam, studentValues);
  await startAttempt({ deviceModel: 'Redmi 9A' });

  const candidate: ProctoredCandidate = {
    student,
    client,
    attemptId,
    enrolmentId: enrolment.id,
    sendEvents: (events, deviceId = 'phone') =>
      client.post('/proctor-events', {
        attemptId,
        deviceId,
        events: events.map(event => ({
          id: randomUUID(),
          at: clock.getNow(),
          ...event,
        })),
      }),
    uploadFile: (eventId, bytes = createJpeg()) =>
      client
        .post(`/proctor-events/${eventId}/snapshot`)
        .attach('file', bytes, 'snapshot.jpg'),
    async sendSnapshot() {
      const id = randomUUID();
      await candidate.sendEvents([{ id, type: 'snapshot' }]).expect(200);
      await candidate.uploadFile(id).expect(204);
      return id;
    },
    submitAttempt: (
      correctCount = 0,
      submittedAt = clock.getNow().toISOString(),
    ) =>
      client
        .post(`/attempts/${attemptId}/submit`, {
          deviceId: 'phone',
          reason: 'manual',
          submittedAt,
          responses: paper.questions.slice(0, correctCount).map(({ id }) => ({
            questionId: id,
            chosenIndex: 0,
            updatedAt: submittedAt,
          })),
        })
        .expect(200),
  };
  return candidate;
}

export async function startProctoredCandidate(
  server: TestServer,
): Promise<ProctoredCandidate> {
  return startCandidate(
    server,
    await server.fixtures.createScheduledExam({ proctored: true }),
  );
}

import { describe, expect, it, vi } from 'vitest';
import { paperSchema } from '../../src/modules/papers/papers.schemas.ts';
import { createExamCandidate, startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import {
  createAttachedImage,
  createQuestionWithFormulas,
} from './paperHelpers.ts';

const server = await setUpServer();

describe('an exam paper', () => {
  it.each(['/papers/ID', '/papers/ID/solutions', '/attempts/ID/paper'])(
    'is not served by %s, even during the attempt',
    async path => {
      const { client, paper } = await startExamAttempt(server);

      const response = await client.get(path.replace('ID', paper.id));

      expect(response.status).toBe(404);
    },
  );

  it("is served through the student's attempt, without keys", async () => {
    const questions = [await createQuestionWithFormulas()];
    const { client, attemptId } = await startExamAttempt(server, {
      paper: { sections: [{ questions }] },
    });

    const response = await client.get(`/attempts/${attemptId}/paper`);

    expect(response.body.questions[0].text).toBe('Solve $2x=14$.');
    expect(response.text).not.toMatch(/correctIndex|explanation|x=7/);
  });

  it('is excluded from HTTP caches', async () => {
    const { client, attemptId } = await startExamAttempt(server);

    const response = await client.get(`/attempts/${attemptId}/paper`);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it("is not served through a sibling's attempt", async () => {
    const { student, attemptId } = await startExamAttempt(server);
    const sibling = await server.signInNewStudent({
      accountId: student.accountId,
    });

    const response = await sibling.get(`/attempts/${attemptId}/paper`);

    expect(response.status).toBe(404);
  });

  it('is built once for a burst of requests', async () => {
    const { client, attemptId } = await startExamAttempt(server);
    const parsePaper = vi.spyOn(paperSchema, 'parse');

    await Promise.all(
      Array.from({ length: 30 }, () =>
        client.get(`/attempts/${attemptId}/paper`).expect(200),
      ),
    );

    expect(parsePaper).toHaveBeenCalledTimes(1);
  });
});

describe("an exam's image", () => {
  async function createCandidateWithImage() {
    const image = await createAttachedImage(await server.signInStaff());
    const candidate = await createExamCandidate(server, {
      paper: { sections: [{ questions: [{ image }] }] },
    });
    const path = `/papers/${candidate.paper.id}/images/${image.id}`;
    return { ...candidate, image, path };
  }

  it("is not served before the student's start", async () => {
    const { client, path } = await createCandidateWithImage();

    expect((await client.get(path)).status).toBe(404);
  });

  it("is served after the student's start", async () => {
    const { client, path, startAttempt } = await createCandidateWithImage();

    await startAttempt();

    expect((await client.get(path)).status).toBe(200);
  });

  it("is not served after only another student's start", async () => {
    const { path, startAttempt } = await createCandidateWithImage();
    const otherClient = await server.signInNewStudent();

    await startAttempt();

    expect((await otherClient.get(path)).status).toBe(404);
  });

  it("is not served under a mock's URL", async () => {
    const { client, image } = await createCandidateWithImage();
    const mock = await server.fixtures.createPaper();

    const response = await client.get(`/papers/${mock.id}/images/${image.id}`);

    expect(response.status).toBe(404);
  });
});

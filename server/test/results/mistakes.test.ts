import { expect, it } from 'vitest';
import type { PaperFixture } from '../../dev/fixtures.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { sitExam, takeMock, type Attempted } from './cohort.ts';

const server = await setUpServer();

type AttemptedPaper = Attempted & { paper: PaperFixture };

async function takeNewMock(answers: string): Promise<AttemptedPaper> {
  const paper = await server.fixtures.createPaper({
    sections: [{ questions: 3 }],
  });
  const client = await server.signInNewStudent();
  return { paper, ...(await takeMock(server, client, paper, answers)) };
}

async function listMistakeIndexes({ client, paper }: AttemptedPaper) {
  const { body } = await client.get('/mistakes').expect(200);
  const questionIds: string[] = body.items.flatMap(
    (mistakeSet: { questionIds: string[] }) => mistakeSet.questionIds,
  );
  return questionIds.map(questionId =>
    paper.questions.findIndex(({ id }) => id === questionId),
  );
}

function answerInPractice(
  { client, paper, attemptId }: AttemptedPaper,
  questionIndex: number,
  chosenIndex: number,
) {
  return client
    .post('/mistakes/answers', {
      answers: [
        {
          attemptId,
          questionId: paper.questions[questionIndex]?.id,
          chosenIndex,
        },
      ],
    })
    .expect(204);
}

it('lists the wrong and the skipped questions of a mock', async () => {
  expect(await listMistakeIndexes(await takeNewMock('AB-'))).toEqual([1, 2]);
});

it('removes a question that is answered correctly, however often the answer is sent', async () => {
  const mock = await takeNewMock('AB-');

  await answerInPractice(mock, 1, 0);
  await answerInPractice(mock, 1, 0);

  expect(await listMistakeIndexes(mock)).toEqual([2]);
});

it('keeps a question that is answered wrongly again', async () => {
  const mock = await takeNewMock('AB-');

  await answerInPractice(mock, 1, 2);

  expect(await listMistakeIndexes(mock)).toEqual([1, 2]);
});

it('follows a retake: it clears what the retake got right and brings back what it missed', async () => {
  const mock = await takeNewMock('AB-');
  await answerInPractice(mock, 1, 0);

  await takeMock(server, mock.client, mock.paper, 'ABA');

  expect(await listMistakeIndexes(mock)).toEqual([1]);
});

it("ignores an answer to another student's attempt", async () => {
  const mock = await takeNewMock('AB-');
  const { client } = await takeNewMock('AAA');

  await answerInPractice({ ...mock, client }, 1, 0);

  expect(await listMistakeIndexes(mock)).toEqual([1, 2]);
});

it("lists an exam's questions after publication, ignoring answers sent before it", async () => {
  const cohort = await sitExam(server, 2, { Asha: 'AB' });
  await answerInPractice(cohort.candidates.Asha, 1, 0);

  await cohort.publishResults();

  expect(await listMistakeIndexes(cohort.candidates.Asha)).toEqual([1]);
});

it('omits dropped questions and those with marks for all', async () => {
  const cohort = await sitExam(server, 3, { Asha: 'B-B' });
  await cohort.correctKey(0, { rule: 'dropped' });
  await cohort.correctKey(1, { rule: 'marksToAll' });

  await cohort.publishResults();

  expect(await listMistakeIndexes(cohort.candidates.Asha)).toEqual([2]);
});

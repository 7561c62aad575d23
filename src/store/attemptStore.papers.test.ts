import { buildImage } from '../../test/fakeServer/paperFixtures';
import { FAKE_IMAGE_BASE64 } from '../../test/fakeServer/paperRoutes';
import {
  advanceTime,
  enrolInExam,
  startInExam,
  startSignedIn,
} from '../../test/storeHarness';
import { definePaperQuery } from '../services/papers/paperQueries';

const IMAGE_ROUTE = 'GET /papers/{id}/images/{imageId}';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startWithCachedMock() {
  const app = await startSignedIn();
  const paper = app.server.fixtures.createPaper();
  const { queryClient, authSession } = app.runtime;
  await queryClient.fetchQuery(
    definePaperQuery(authSession.createApi(), paper.id),
  );
  return { app, paper };
}

async function openMock(app, paper) {
  await app.openAttempt((await app.attemptState.startMock(paper.id)).id);
}

function countImageFiles({ device }) {
  return [...device.storedFiles.values()].filter(
    content => content === FAKE_IMAGE_BASE64,
  ).length;
}

it('scores a mock that was taken offline once it reconnects', async () => {
  const { app, paper } = await startWithCachedMock();
  app.device.setOnline(false);
  await app.restart(60_000);
  await openMock(app, paper);
  app.answerQuestion(0, 0);
  app.answerQuestion(1, 0);
  app.answerQuestion(2, 1);
  app.attemptState.submitAttempt('manual');
  await app.restart(3_600_000);

  app.device.setOnline(true);
  await advanceTime(0);

  expect(app.server.state.attempts).toMatchObject([
    { status: 'submitted', score: 2, startedAt: '2027-01-17T04:31:00.000Z' },
  ]);
});

it('starts a cached mock while the server fails', async () => {
  const { app, paper } = await startWithCachedMock();
  app.server.refuseRoute('POST /attempts', 500, 'internal_error');

  await openMock(app, paper);

  expect(app.getRemainingSec()).toBe(1800);
});

it('does not start a mock offline that is not cached', async () => {
  const app = await startSignedIn();
  app.device.setOnline(false);

  await expect(
    openMock(app, app.server.fixtures.createPaper()),
  ).rejects.toMatchObject({ code: 'network_error' });
});

it('uses a duration that was edited after the paper was cached', async () => {
  const { app, paper } = await startWithCachedMock();
  paper.durationMinutes = 45;

  await openMock(app, paper);

  expect(app.getRemainingSec()).toBe(2700);
});

it('resumes an offline mock when it is started again', async () => {
  const { app, paper } = await startWithCachedMock();
  app.device.setOnline(false);
  const { id } = await app.attemptState.startMock(paper.id);

  expect(await app.attemptState.startMock(paper.id)).toMatchObject({ id });
});

it('submits an overdue mock when it opens it', async () => {
  const { app, paper } = await startWithCachedMock();
  await openMock(app, paper);
  app.answerQuestion(0, 0);

  await app.restart(3_600_000);
  await advanceTime(500);

  expect(app.server.state.attempts).toMatchObject([
    { status: 'autoSubmitted', score: 1 },
  ]);
});

it("shows the questions in the attempt's order", async () => {
  const app = await startSignedIn();
  const { id: enrolmentId, studentId } = enrolInExam(app, {
    paper: { sections: [{ questions: 3 }] },
  });
  const attempt = app.server.fixtures.createAttempt({ studentId, enrolmentId });
  attempt.questionOrder.reverse();

  await app.openAttempt(attempt.id);

  expect(app.attemptState.questions.map(({ order }) => order)).toEqual([
    2, 1, 0,
  ]);
});

it("downloads question and option images to files, with the student's credentials", async () => {
  const question = {
    image: buildImage(),
    optionImages: [null, buildImage(), null, null],
  };

  const { app } = await startInExam({
    paper: { sections: [{ questions: [{}, question] }] },
  });

  expect(countImageFiles(app)).toBe(2);
});

it('downloads an image again after a failure', async () => {
  const app = await startSignedIn();
  const restoreRoute = app.server.refuseRoute(
    IMAGE_ROUTE,
    500,
    'internal_error',
  );
  await openMock(
    app,
    app.server.fixtures.createPaper({
      sections: [{ questions: [{ image: buildImage() }] }],
    }),
  );

  restoreRoute();
  await advanceTime(30_000);

  expect(countImageFiles(app)).toBe(1);
});

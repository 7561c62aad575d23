import fc from 'fast-check';
import { startRealServer } from '../contract/realServer';
import { scenarioArbitrary } from './scenario';
import { runScenario } from './simulation';

// A longer run: SYNC_RUN_COUNT=2000 SYNC_SEED=7 npm run test:app -- test/syncProperty
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 1);
// Shrinking a failure replays over a thousand sequences, so it needs SYNC_SHRINK=1.
const SHOULD_SHRINK = process.env.SYNC_SHRINK === '1';
const TIMEOUT_MS = (RUN_COUNT + (SHOULD_SHRINK ? 2000 : 10)) * 5000;

let server;

beforeAll(async () => {
  server = await startRealServer();
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
});

afterAll(() => server.close());

it(
  "ends with the student's last in-time answers on the server, whatever fails",
  () =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        jest.setSystemTime(new Date('2027-01-17T04:30:00Z'));
        jest.spyOn(Math, 'random').mockReturnValue(scenario.jitter);

        const { acceptedAnswers, serverAttempt, ...counts } = await runScenario(
          server,
          scenario,
        ).finally(() => jest.restoreAllMocks());

        const storedAnswers = serverAttempt.questionOrder.map(
          id =>
            serverAttempt.responses.find(({ questionId }) => questionId === id)
              ?.chosenIndex ?? null,
        );
        // The key of every question is option 0, and an exam's score is hidden until publication.
        const correctCount = acceptedAnswers.filter(
          index => index === 0,
        ).length;
        expect(storedAnswers).toEqual(acceptedAnswers);
        expect(serverAttempt).toMatchObject({
          finalizedAt: expect.any(String),
          score: scenario.kind === 'exam' ? null : correctCount,
        });
        expect(counts).toEqual({
          serverAttemptCount: 1,
          remainingUploadCount: 0,
        });
      }),
      {
        numRuns: RUN_COUNT,
        seed: SEED,
        includeErrorInReport: true,
        endOnFailure: !SHOULD_SHRINK,
      },
    ),
  TIMEOUT_MS,
);

import { advanceTime, startSignedIn } from '../../../test/storeHarness';
import { definePaperQuery } from '../papers/paperQueries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function requestExams({ runtime }) {
  return runtime.queryClient
    .fetchQuery({
      queryKey: ['exams'],
      queryFn: () => runtime.authSession.createApi().get('/exams'),
    })
    .catch(error => error);
}

function readPaper({ runtime }, { id }) {
  return runtime.queryClient.ensureQueryData(
    definePaperQuery(runtime.authSession.createApi(), id),
  );
}

it.each([
  [500, 3],
  [403, 1],
])(
  'sends a request that gets status %i %i times',
  async (status, expectedCount) => {
    const app = await startSignedIn();
    app.server.refuseRoute('GET /exams', status, 'refused');

    requestExams(app);
    await advanceTime(60_000);

    expect(app.listRequests('GET /exams')).toHaveLength(expectedCount);
  },
);

it('does not retry before Retry-After', async () => {
  const app = await startSignedIn();
  app.server.refuseRoute('GET /exams', 503, 'overloaded', 10);

  requestExams(app);
  await advanceTime(10_000);

  expect(app.listRequests('GET /exams')).toHaveLength(1);
});

it('fails after three timeouts', async () => {
  const app = await startSignedIn();
  app.server.setDelay(20_000);

  const result = requestExams(app);
  await advanceTime(48_000);

  expect(await result).toMatchObject({ code: 'network_error' });
});

it('keeps 64 papers of 200 kB readable offline, outside key-value storage', async () => {
  const app = await startSignedIn();
  const formulas = {
    x: { svg: 'p'.repeat(200_000), widthEm: 1, heightEm: 1, depthEm: 0 },
  };
  const papers = Array.from({ length: 64 }, () =>
    app.server.fixtures.createPaper({ formulas }),
  );
  await Promise.all(papers.map(paper => readPaper(app, paper)));
  app.device.setOnline(false);

  await app.restart();

  const restored = await Promise.all(
    papers.map(paper => readPaper(app, paper)),
  );
  expect(
    restored.filter(paper => paper.formulas.x.svg.length === 200_000),
  ).toHaveLength(64);
  expect([...app.device.storedItems].join().length).toBeLessThan(20_000);
});

it('prunes the cache to its 500 newest entries at start-up', async () => {
  const app = await startSignedIn();
  for (let index = 0; index < 502; index++) {
    await app.runtime.queryClient.fetchQuery({
      queryKey: ['page', index],
      queryFn: () => index,
    });
    await advanceTime(1);
  }

  await app.restart();

  const keys = [...app.device.storedItems.keys()].filter(key =>
    key.includes('"page"'),
  );
  expect(keys).toHaveLength(500);
  expect(keys[0]).toContain('"page",2]');
});

import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { buildImage } from '../../../test/fakeServer/paperFixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { useIsOnline } from '../useIsOnline';
import { useImageUri } from './useImageUri';
import { usePaper, usePaperSolutions } from './usePaper';
import { usePrefetchPapers } from './usePrefetchPapers';

beforeEach(() => jest.useFakeTimers());

function PaperList({ paper }) {
  usePrefetchPapers([paper]);
  return null;
}

function PaperContent({ paper }) {
  const { data: content } = usePaper(paper.id);
  const { data: key } = usePaperSolutions(paper.id);
  const { data: uri } = useImageUri(paper.questions[0].image);
  return (
    <Text>{[content?.title, key?.solutions[0].explanation, uri].join()}</Text>
  );
}

function Practice({ paper }) {
  return useIsOnline() ? (
    <PaperList paper={paper} />
  ) : (
    <PaperContent paper={paper} />
  );
}

function waitForRequests() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function prefetchSampleSet() {
  const server = createFakeServer();
  const paper = server.fixtures.createPaper({
    kind: 'sample',
    title: 'Shapes',
    sections: [
      { questions: [{ image: buildImage(), explanation: 'Count the sides' }] },
    ],
  });
  const app = await renderWithRuntime(<Practice paper={paper} />, {
    server,
    signedIn: true,
  });
  await waitForRequests();
  return { app, paper };
}

async function restartOffline(app) {
  app.device.isOnline = false;
  await app.restart();
  await waitForRequests();
}

it('makes a sample set, its solutions and its images readable offline', async () => {
  const { app } = await prefetchSampleSet();

  await restartOffline(app);

  expect(screen.getByText(/^Shapes,Count the sides,file:/)).toBeOnTheScreen();
});

it('does not download an unchanged paper again', async () => {
  const { app } = await prefetchSampleSet();

  await app.restart();
  await waitForRequests();

  expect(
    app.server.requests.filter(({ route }) => route.startsWith('GET /papers/')),
  ).toHaveLength(3);
});

it('stores a new version of a paper', async () => {
  const { app, paper } = await prefetchSampleSet();
  Object.assign(paper, { title: 'Polygons', version: 2 });
  await app.restart();
  await waitForRequests();

  await restartOffline(app);

  expect(screen.getByText(/^Polygons/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { openLink, pressButton, runTimers } from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { buildImage } from '../fakeServer/paperFixtures';
import { chooseOption } from './playerSteps';

const HALF = {
  svg: '<svg viewBox="0 0 10 20"><path d="M0 0h10v20z"/></svg>',
  widthEm: 1,
  heightEm: 2,
  depthEm: 0.5,
};

beforeEach(() => jest.useFakeTimers());

async function openSamples(
  questions,
  paperValues = {},
  server = createFakeServer(),
) {
  const paper = server.fixtures.createPaper({
    kind: 'sample',
    sections: [{ questions }],
    ...paperValues,
  });
  const app = await openLink(`practice/samples/${paper.id}`, {
    server,
    signedIn: true,
  });
  await runTimers(1000);
  return app;
}

it('reveals the key and the explanation only after "Show answer"', async () => {
  await openSamples([{ correctIndex: 2, explanation: 'Count on.' }]);
  expect(screen.queryByText('Count on.')).toBeNull();

  await pressButton('Show answer');

  expect(screen.getByText('Count on.')).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: 'C. 13, Correct answer' }),
  ).toBeOnTheScreen();
});

it("labels a wrong choice as the student's answer", async () => {
  await openSamples(1);
  await chooseOption('B');

  await pressButton('Show answer');

  expect(
    screen.getByRole('radio', { name: 'B. 12, Your answer' }),
  ).toBeChecked();
});

it('counts the correct choices at the end of the set', async () => {
  await openSamples(2);
  await chooseOption('A');
  await pressButton('Next');
  await chooseOption('B');

  await pressButton('Finish');

  expect(screen.getByText('You got 1 of 2 right.')).toBeOnTheScreen();
});

it.each([
  [2, 20],
  [3, 17],
])(
  'sets a Class %d question in %d-point type',
  async (classLevel, fontSize) => {
    const server = createFakeServer();
    const signedInAs = server.fixtures.createAccount({
      students: [{ classLevel }],
    });
    const paper = server.fixtures.createPaper({ kind: 'sample', classLevel });

    await openLink(`practice/samples/${paper.id}`, { server, signedInAs });

    expect(await screen.findByText('What is 1 + 10?')).toHaveStyle({
      fontSize,
    });
  },
);

it('names an option by the spoken form of its formula', async () => {
  await openSamples([{ options: ['$\\frac{1}{2}$ kg', '2 kg'] }], {
    formulas: { '\\frac{1}{2}': HALF },
  });

  expect(
    screen.getByRole('radio', { name: 'A. 1 over 2 kg' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/frac/)).toBeNull();
});

it('shows the TeX source of a formula that has no drawing', async () => {
  await openSamples([{ text: 'Find $x^2$' }]);

  expect(screen.getByText('x^2')).toBeOnTheScreen();
});

it('opens a picture in the zoom viewer', async () => {
  await openSamples([{ image: buildImage() }]);

  await pressButton('Enlarge the picture');

  expect(
    await screen.findByRole('button', { name: 'Zoom in' }),
  ).toBeOnTheScreen();
});

it('loads a picture again after a failure', async () => {
  const server = createFakeServer();
  const restoreRoute = server.refuseRoute(
    'GET /papers/{id}/images/{imageId}',
    404,
    'not_found',
  );
  await openSamples([{ image: buildImage() }], {}, server);
  await screen.findByText('The picture did not load');
  restoreRoute();

  await pressButton('Load the picture again');

  expect(
    await screen.findByRole('img', { name: 'A triangle' }),
  ).toBeOnTheScreen();
});

it('loads the set again after a failure', async () => {
  const server = createFakeServer();
  const restoreRoute = server.refuseRoute(
    'GET /papers/{id}/solutions',
    404,
    'not_found',
  );
  await openSamples(1, {}, server);
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('What is 1 + 10?')).toBeOnTheScreen();
});

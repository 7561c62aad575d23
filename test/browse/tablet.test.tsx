import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  openLink,
  pressButton,
  pressControl,
  setUpAppTests,
} from '../appSteps';
import { createFakeServer } from '../fakeServer';

setUpAppTests();

beforeAll(() => {
  Dimensions.set({
    window: { width: 768, height: 1024, scale: 1, fontScale: 1 },
  });
});

it('does not call a tablet a phone', async () => {
  await openLink('device-check', { signedIn: true });

  expect(
    await screen.findByRole('heading', { name: 'Check my device' }),
  ).toBeOnTheScreen();
});

it('opens another notice from under the open one', async () => {
  const server = createFakeServer();
  const { id } = server.fixtures.createNotice({ title: 'First' });
  server.fixtures.createNotice({ title: 'Second' });
  await openLink(`notices/${id}`, { server, signedIn: true });

  await pressControl('button', /^Unread: Second/);

  expect(
    await screen.findByRole('heading', { name: 'Second' }),
  ).toBeOnTheScreen();
});

describe('question tiles of a sample set', () => {
  async function openSamples(questions) {
    const server = createFakeServer();
    const { id } = server.fixtures.createPaper({
      kind: 'sample',
      sections: [{ questions }],
    });
    await openLink(`practice/samples/${id}`, { server, signedIn: true });
  }

  it('hides the outcome until the answer is shown', async () => {
    await openSamples([{ correctIndex: 2 }]);
    await pressControl('radio', /^C\./);
    expect(
      screen.getByRole('button', { name: 'Question 1: Not answered' }),
    ).toBeOnTheScreen();

    await pressButton('Show answer');

    expect(
      screen.getByRole('button', { name: 'Question 1: Correct' }),
    ).toBeOnTheScreen();
  });

  it('opens the pressed question', async () => {
    await openSamples(5);

    await pressButton('Question 4: Not answered');

    expect(screen.getByText('Question 4 of 5')).toBeOnTheScreen();
  });

  it('shows the next page after the tenth question', async () => {
    await openSamples(12);
    await pressButton('Question 10: Not answered');

    await pressButton('Next');

    expect(
      screen.getAllByRole('button', { name: /^Question \d+: / }),
    ).toHaveLength(2);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { HEARTBEAT_INTERVAL_MS } from '../../src/services/attempts/attemptMonitor';
import { pressButton, runTimers, SYNC_INTERVAL_MS } from '../appSteps';
import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import {
  chooseOption,
  getStoredChoices,
  startExam,
  startMock,
} from './playerSteps';

const backListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

/** As on Android, the newest listener runs first, and returning true stops the event. */
function pressHardwareBack() {
  return act(async () =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

it('stays in an exam when the back button is pressed', async () => {
  await startExam();

  await pressHardwareBack();

  expect(
    screen.getByText('Submit your exam before you leave.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('closes only the palette when the back button is pressed over it', async () => {
  await startMock();
  await pressButton('All questions');

  await pressHardwareBack();

  expect(screen.queryByRole('heading', { name: 'All questions' })).toBeNull();
  expect(screen.queryByText('Leave this test?')).toBeNull();
});

it('stays in an exam when a link is opened', async () => {
  await startExam();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleUrl({ url: 'padak://help' }));

  expect(screen.queryByRole('heading', { name: 'Help' })).toBeNull();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('leaves a mock only after confirmation', async () => {
  await startMock();

  await pressHardwareBack();
  expect(
    await screen.findByRole('heading', { name: 'Leave this test?' }),
  ).toBeOnTheScreen();
  await pressButton('Leave test');

  expect(await screen.findByRole('tab', { name: 'Practice' })).toBeSelected();
  expect(screen.queryByRole('timer')).toBeNull();
});

it('uploads the waiting answers after a sign-in over the running exam', async () => {
  const app = await startExam();
  app.server.revokeSessions();
  await chooseOption('C');
  await runTimers(SYNC_INTERVAL_MS);

  fireEvent.changeText(
    await screen.findByLabelText('Password'),
    FIXTURE_PASSWORD,
  );
  await pressButton('Sign in');
  await runTimers(SYNC_INTERVAL_MS);

  expect(getStoredChoices(app.server)).toEqual([2]);
  expect(screen.getByRole('radio', { name: 'C. 13' })).toBeChecked();
});

it('closes the player when another device takes the exam over', async () => {
  const app = await startExam();

  app.server.state.attempts[0].deviceId = 'another-device';
  await runTimers(HEARTBEAT_INTERVAL_MS + SYNC_INTERVAL_MS);

  expect(
    screen.getByRole('heading', {
      name: 'Your exam continues on another device',
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

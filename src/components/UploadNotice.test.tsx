import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../test/renderWithRuntime';
import { advanceTime, startInExam } from '../../test/storeHarness';
import { UploadNotice } from './UploadNotice';

beforeEach(() => jest.useFakeTimers());

async function renderWithUnsentAnswer() {
  const { app: stores, attempt } = await startInExam();
  const { server, device } = stores;
  device.setOnline(false);
  stores.answerQuestion(0, 1);
  await advanceTime(0);
  stores.runtime.dispose();
  return {
    attempt,
    app: await renderWithRuntime(<UploadNotice />, { server, device }),
  };
}

it('shows unsent answers until the server has them', async () => {
  const { app } = await renderWithUnsentAnswer();
  expect(screen.getByText('Some answers are not sent yet')).toBeOnTheScreen();

  await app.setOnline(true);

  expect(screen.toJSON()).toBeNull();
});

it('reports answers that arrived after finalization until that is acknowledged', async () => {
  const { app, attempt } = await renderWithUnsentAnswer();
  attempt.finalizedAt = attempt.startedAt;
  await app.setOnline(true);
  expect(
    screen.getByText('Some answers could not be counted'),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));

  expect(screen.toJSON()).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { pressButton } from '../appSteps';
import {
  expectUploadedEvents,
  leaveApp,
  openPreExam,
  startProctoredExam,
} from '../proctoring/proctoringSteps';

jest.useFakeTimers();

it('acceptance 4: shows the countdown and disables Start 30 minutes before the session', async () => {
  await openPreExam({ session: { startsAt: '2027-01-17T05:00:00Z' } });

  expect(
    await screen.findByRole('timer', {
      name: /^Mathematics Olympiad opens in (30:00|29:\d\d)$/,
    }),
  ).toBeOnTheScreen();
  await screen.findByRole('img', { name: 'Camera: Working' });
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('acceptance 5: disables Start and offers Open settings when the camera is denied', async () => {
  await openPreExam({ permissions: { camera: 'denied' } });

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('acceptance 9: warns at the third departure and submits at the fifth', async () => {
  const app = await startProctoredExam();

  await leaveApp(app, 2);
  expect(screen.queryByText(/You have left the exam/)).not.toBeOnTheScreen();

  await leaveApp(app, 1);
  expect(
    await screen.findByText('You have left the exam 3 times'),
  ).toBeOnTheScreen();
  await pressButton('Back to my exam');

  await leaveApp(app, 2);
  expect(await screen.findByText('Your exam has ended')).toBeOnTheScreen();
  await expectUploadedEvents(app, { type: 'appBackgrounded' }, 5);
  expect(app.server.state.attempts).toMatchObject([
    { status: 'autoSubmitted', submitReason: 'backgroundLimit' },
  ]);
});

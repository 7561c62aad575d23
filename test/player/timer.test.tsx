import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { runTimers } from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { createTestDevice } from '../testDevice';
import { pressStart, openPreExamCheck, startExam } from './playerSteps';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

it.each([2, -2])(
  'keeps the remaining time when the device clock moves by %d hours',
  async hourCount => {
    const app = await startExam();

    await app.setAppState('background');
    app.device.wallClockOffsetMs = hourCount * HOUR_MS;
    await app.setAppState('active');
    await runTimers(10_000);

    expect(screen.getByRole('timer')).toHaveTextContent('59:50');
  },
);

it('gives the full time on a device whose clock is 9 hours slow', async () => {
  const server = createFakeServer();
  const device = createTestDevice(server);
  device.wallClockOffsetMs = -9 * HOUR_MS;

  await startExam({ server, device });

  expect(screen.getByRole('timer')).toHaveTextContent('1:00:00');
});

it("counts down to the server's deadline after a start in the window's last second", async () => {
  const app = await openPreExamCheck();
  await screen.findByRole('button', { name: 'Start' });
  app.server.clock.setTime('2027-01-17T04:44:59.000Z');

  await pressStart();
  await runTimers(10_000);

  expect(app.server.state.attempts[0].deadline).toMatch('T05:44:59');
  expect(screen.getByRole('timer')).toHaveTextContent('59:50');
});

it('uses a duration that changed after the session was cached', async () => {
  const app = await openPreExamCheck();
  await screen.findByRole('button', { name: 'Start' });
  app.server.state.sessions[0].durationMinutes = 45;

  await pressStart();

  expect(screen.getByRole('timer')).toHaveTextContent('45:00');
});

it('shows the right time after timers were suspended for 5 minutes', async () => {
  const app = await startExam();

  await app.advanceTime(5 * 60_000);
  await runTimers(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('54:59');
});

it('shows extra time after the next heartbeat', async () => {
  const app = await startExam();
  const [attempt] = app.server.state.attempts;

  attempt.deadline = new Date(
    Date.parse(attempt.deadline) + 600_000,
  ).toISOString();
  await runTimers(40_000);

  expect(screen.getByRole('timer')).toHaveTextContent('1:09:20');
});

it('announces the time once at 5 minutes and once at 1 minute', async () => {
  const app = await startExam({ exam: { durationMinutes: 7 } });
  AccessibilityInfo.announceForAccessibility.mockClear();

  for (let minute = 0; minute < 6; minute += 1) {
    await app.advanceTime(60_000);
    await runTimers(1000);
  }

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Less than 5 minutes left'],
    ['Less than 1 minute left'],
  ]);
});

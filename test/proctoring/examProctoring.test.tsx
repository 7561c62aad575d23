import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, runTimers, SYNC_INTERVAL_MS } from '../appSteps';
import { FAKE_SNAPSHOT_BASE64 } from '../fakeProctor';
import {
  expectUploadedEvents,
  leaveApp,
  startProctoredExam,
  waitForProctoring,
} from './proctoringSteps';

jest.useFakeTimers();

/** Each signal makes the rules run, so a test need not wait for their timer. */
async function sustainSignal(app, signal, durationMs) {
  await act(async () => {
    app.proctor.emitSignal(signal);
    await app.advanceTime(durationMs);
    app.proctor.emitSignal(signal);
  });
}

async function disconnectDevice(app, device) {
  await sustainSignal(
    app,
    { type: 'deviceState', device, isWorking: false },
    3_000,
  );
  await screen.findByText(`Your ${device} has stopped`);
}

async function submitExam() {
  await pressButton('Submit');
  await pressButton('Submit exam');
  await screen.findByText('Well done, Ananya!');
}

it('lets a student whose face is never detected finish, and flags it once with a photo', async () => {
  const app = await startProctoredExam();

  await sustainSignal(app, { type: 'faceCount', faceCount: 0 }, 600_000);
  await submitExam();

  await expectUploadedEvents(app, { type: 'noFace', hasSnapshot: true });
});

it('uploads the level of loud audio and no file', async () => {
  const app = await startProctoredExam();

  await sustainSignal(app, { type: 'audioLevel', levelDbfs: -12 }, 3_000);

  await expectUploadedEvents(app, {
    type: 'loudAudio',
    level: -12,
    hasSnapshot: false,
  });
});

it('protects the screen during the exam', async () => {
  const { proctor } = await startProctoredExam();

  expect(proctor.isScreenProtected).toBe(true);
});

it('releases the screen and the devices at submit', async () => {
  const { proctor } = await startProctoredExam();

  await submitExam();

  expect(proctor.isScreenProtected).toBe(false);
  expect(proctor.isCapturing()).toBe(false);
});

it('does not re-render the camera for a timer tick or an answer', async () => {
  const app = await startProctoredExam();
  app.proctor.previewRenderCount = 0;

  fireEvent.press(screen.getByRole('radio', { name: /^A\./ }));
  await app.advanceTime(10 * 60_000);
  await runTimers(2000);
  await screen.findByRole('timer', { name: /Time left 49:/ });

  expect(app.proctor.previewRenderCount).toBe(0);
});

describe('an hour offline', () => {
  async function simulateOfflineHour() {
    const app = await startProctoredExam({ session: { durationMinutes: 90 } });
    await expectUploadedEvents(app, {
      type: 'referencePhoto',
      hasSnapshot: true,
    });
    await app.setOnline(false);
    for (let minute = 0; minute < 60; minute += 1) {
      await sustainSignal(app, { type: 'faceCount', faceCount: 1 }, 60_000);
    }
    return app;
  }

  const countSnapshots = storage =>
    [...storage.values()].filter(value => value.includes(FAKE_SNAPSHOT_BASE64))
      .length;

  it('queues snapshots as files, with no image bytes in key-value storage', async () => {
    const { device } = await simulateOfflineHour();

    expect(countSnapshots(device.storedFiles)).toBeGreaterThanOrEqual(60);
    expect(countSnapshots(device.storedItems)).toBe(0);
  });

  it('deletes the files after uploading them on reconnect', async () => {
    const app = await simulateOfflineHour();

    await app.setOnline(true);

    await waitFor(() => expect(countSnapshots(app.device.storedFiles)).toBe(0));
    expect(
      app.server.state.proctorEvents.filter(event => event.hasSnapshot).length,
    ).toBeGreaterThan(60);
  });
});

describe('the background count', () => {
  it('survives an offline restart', async () => {
    const app = await startProctoredExam();
    await app.setOnline(false);
    await leaveApp(app, 2);

    await app.restart();
    await waitForProctoring(app);
    await leaveApp(app, 1);

    expect(
      await screen.findByText('You have left the exam 3 times'),
    ).toBeOnTheScreen();
  });

  it('includes departures that a replaced device uploads after the takeover', async () => {
    const app = await startProctoredExam();
    app.server.state.attempts[0].backgroundCount = 2;

    await leaveApp(app, 1);
    await runTimers(SYNC_INTERVAL_MS);

    expect(
      await screen.findByText('You have left the exam 3 times'),
    ).toBeOnTheScreen();
  });

  it('includes a kill that lasts over 10 seconds', async () => {
    const app = await startProctoredExam();

    await app.restart({ downtimeMs: 60_000 });

    await expectUploadedEvents(app, { type: 'appBackgrounded' });
  });
});

describe('a lost camera', () => {
  it('is logged, and leaves the exam running', async () => {
    const app = await startProctoredExam();
    await disconnectDevice(app, 'camera');

    await pressButton('Keep answering');

    await expectUploadedEvents(app, { type: 'cameraLost' });
    expect(app.server.state.attempts).toMatchObject([{ status: 'inProgress' }]);
  });

  it('is restored through a permission dialog that does not count as leaving', async () => {
    const app = await startProctoredExam();
    await disconnectDevice(app, 'camera');
    jest
      .spyOn(app.proctor, 'requestPermissions')
      .mockImplementation(async () => {
        app.proctor.emitPresence('background');
        app.proctor.emitPresence('foreground');
        return app.proctor.permissions;
      });

    await pressButton('Turn camera on');
    await waitFor(() =>
      expect(
        screen.queryByText('Your camera has stopped'),
      ).not.toBeOnTheScreen(),
    );
    await sustainSignal(app, { type: 'faceCount', faceCount: 2 }, 0);

    // Events upload in order, so an earlier departure would have arrived before this flag.
    await expectUploadedEvents(app, { type: 'multipleFaces' });
    expect(app.server.state.attempts).toMatchObject([{ backgroundCount: 0 }]);
  });
});

it.each(['camera', 'microphone'])(
  'reopens a lost %s within 30 seconds',
  async device => {
    const app = await startProctoredExam();
    await disconnectDevice(app, device);

    await runTimers(30_000);

    await waitFor(() =>
      expect(
        screen.queryByText(`Your ${device} has stopped`),
      ).not.toBeOnTheScreen(),
    );
  },
);

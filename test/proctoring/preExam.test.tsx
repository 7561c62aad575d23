import { act, screen, waitFor } from '@testing-library/react-native';
import { openLink, pressButton, runTimers } from '../appSteps';
import {
  expectUploadedEvents,
  leaveApp,
  openPreExam,
  THIS_DEVICE_ID,
  waitForProctoring,
} from './proctoringSteps';

jest.useFakeTimers();

const getStartButton = () => screen.getByRole('button', { name: 'Start' });

describe('a proctored session', () => {
  it('needs the reference photo before Start', async () => {
    await openPreExam();

    await screen.findByText('Take your photo to start.');

    expect(getStartButton()).toBeDisabled();
  });

  it('opens the photo step 15 minutes before the start', async () => {
    const app = await openPreExam({
      session: { startsAt: '2027-01-17T04:50:00Z' },
    });
    await screen.findByText('Take it from 15 minutes before the exam');

    await app.advanceTime(5 * 60_000);
    await runTimers(2000);
    await pressButton('Take photo');

    expect(
      await screen.findByRole('button', { name: 'Retake' }),
    ).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('uploads the reference photo after Start', async () => {
    const app = await openPreExam();
    await pressButton('Take photo');

    await pressButton('Start');

    await expectUploadedEvents(app, {
      type: 'referencePhoto',
      hasSnapshot: true,
    });
  });

  it('keeps the photo for a retry when the start is refused', async () => {
    const app = await openPreExam();
    const restoreRoute = app.server.refuseRoute(
      'POST /attempts',
      409,
      'paper_not_ready',
    );
    await pressButton('Take photo');
    await pressButton('Start');
    await screen.findByText(
      'The question paper is not ready yet. Try again in a moment.',
    );

    restoreRoute();
    await pressButton('Start');

    await expectUploadedEvents(app, {
      type: 'referencePhoto',
      hasSnapshot: true,
    });
  });

  it('disables Start when only the microphone is blocked', async () => {
    await openPreExam({ permissions: { microphone: 'blocked' } });

    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Retake' });

    expect(getStartButton()).toBeDisabled();
  });

  it('opens the camera on a return from the settings where it was allowed', async () => {
    const app = await openPreExam({ permissions: { camera: 'blocked' } });
    await pressButton('Open settings');

    app.proctor.permissions.camera = 'granted';
    await leaveApp(app, 1);

    expect(app.proctor.settingsOpenCount).toBe(1);
    expect(
      await screen.findByRole('img', { name: 'Camera: Working' }),
    ).toBeOnTheScreen();
  });

  it('releases the devices when the student goes back', async () => {
    const { proctor } = await openPreExam();
    await screen.findByText('Take your photo to start.');

    await pressButton('Back');

    await waitFor(() => expect(proctor.isCapturing()).toBe(false));
  });
});

describe('an unproctored session', () => {
  const session = { proctored: false };

  it('starts without the camera or the microphone', async () => {
    const { proctor } = await openPreExam({
      session,
      permissions: { camera: 'blocked', microphone: 'blocked' },
    });

    await pressButton('Start');

    expect(
      await screen.findByRole('button', { name: 'Submit' }),
    ).toBeOnTheScreen();
    expect(proctor.isCapturing()).toBe(false);
  });

  it('cannot start offline', async () => {
    const app = await openPreExam({ session });
    await screen.findByText('You have one attempt');

    await app.setOnline(false);

    expect(
      screen.getByText('Connect to the internet to start.'),
    ).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('closes when the start window ends', async () => {
    const app = await openPreExam({ session });
    await screen.findByText('You have one attempt');

    await app.advanceTime(15 * 60_000);
    await runTimers(2000);

    expect(
      await screen.findByText('The time to start is over'),
    ).toBeOnTheScreen();
  });

  it('confirms which sibling is sitting before it starts', async () => {
    const app = await openPreExam({
      session,
      students: [{ name: 'Ananya Rao' }, { name: 'Arjun Rao' }],
    });

    await pressButton('Start');

    expect(
      await screen.findByText('Is Ananya Rao sitting this exam?'),
    ).toBeOnTheScreen();
    expect(app.server.state.attempts).toEqual([]);
  });
});

describe('an existing attempt', () => {
  it('says that a finished exam was already attempted', async () => {
    await openPreExam({ attempt: { status: 'submitted' } });

    expect(
      await screen.findByText('You have already attempted this exam'),
    ).toBeOnTheScreen();
  });

  it('needs a new photo for a takeover, also after the start window', async () => {
    await openPreExam({
      session: { startsAt: '2027-01-17T04:00:00Z' },
      attempt: {},
    });

    await screen.findByText('Take your photo to start.');

    expect(
      screen.getByRole('button', { name: 'Continue here' }),
    ).toBeDisabled();
  });

  it('keeps the background count through a takeover', async () => {
    const app = await openPreExam({ attempt: { backgroundCount: 2 } });
    await pressButton('Take photo');
    await pressButton('Continue here');
    await pressButton('Yes, move it here');
    await waitForProctoring(app);

    await leaveApp(app, 1);

    expect(
      await screen.findByText('You have left the exam 3 times'),
    ).toBeOnTheScreen();
  });

  it('resumes an attempt that this device holds without a device check', async () => {
    await openPreExam({
      attempt: { deviceId: THIS_DEVICE_ID },
      permissions: { camera: 'blocked' },
    });

    await pressButton('Resume exam');

    expect(
      await screen.findByRole('button', { name: 'Submit' }),
    ).toBeOnTheScreen();
  });

  it('offers a takeover when another device started first', async () => {
    const { server } = await openPreExam({ session: { proctored: false } });
    await screen.findByText('You have one attempt');
    const [{ id: enrolmentId, studentId }] = server.state.enrolments;
    server.fixtures.createAttempt({ studentId, enrolmentId });

    await pressButton('Start');

    expect(
      await screen.findByText('Your exam is open on another device'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/timer starts when/)).not.toBeOnTheScreen();
  });
});

describe('Check my phone', () => {
  async function openDeviceCheck() {
    const app = await openLink('device-check', { signedIn: true });
    await screen.findByText('You are ready for exam day');
    return app.services.proctor;
  }

  it('shows the microphone level', async () => {
    const proctor = await openDeviceCheck();

    act(() => proctor.emitSignal({ type: 'audioLevel', levelDbfs: -42 }));

    expect(
      screen.getByRole('progressbar', { name: 'Microphone level' }),
    ).toHaveAccessibilityValue({ now: 5, max: 12 });
  });

  it('asks a second person to leave the picture', async () => {
    const proctor = await openDeviceCheck();

    act(() => proctor.emitSignal({ type: 'faceCount', faceCount: 2 }));

    expect(
      screen.getByText('Only you should be in the picture'),
    ).toBeOnTheScreen();
  });
});

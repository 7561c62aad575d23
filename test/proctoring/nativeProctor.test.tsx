import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import { createNativeProctor } from '../../src/platform/native/proctor/createNativeProctor';
import * as mocks from './nativeCaptureMocks';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  VisionCamera: require('./nativeCaptureMocks').cameraFactory,
  NativePreviewView: 'PreviewView',
}));
jest.mock(
  'react-native-vision-camera-face-detector',
  () => require('./nativeCaptureMocks').faceDetectorFactory,
);
jest.mock('react-native-audio-api', () => ({
  AudioManager: require('./nativeCaptureMocks').audioManager,
  AudioRecorder: jest.fn(() => require('./nativeCaptureMocks').audioRecorder),
}));

const { audioRecorder, cameraSession, faceDetectorFactory } = mocks;

async function startCapture(proctor = createNativeProctor()) {
  const signals = [];
  const capture = proctor.startCapture(signal => signals.push(signal));
  await waitFor(() => expect(signals).toHaveLength(2));
  return { proctor, capture, signals };
}

const getDetectorOptions = () =>
  faceDetectorFactory.createFaceDetectorOutput.mock.lastCall[0];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('permissions', () => {
  it.each([
    ['ios', 'ios.permission.CAMERA', 'ios.permission.MICROPHONE'],
    ['android', 'android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
  ])('requests both on %s', async (platform, camera, microphone) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    requestMultiple.mockResolvedValueOnce({
      [camera]: 'blocked',
      [microphone]: 'denied',
    });

    const permissions = await createNativeProctor()
      .requestPermissions()
      .finally(replacedPlatform.restore);

    expect(requestMultiple).toHaveBeenCalledWith([camera, microphone]);
    expect(permissions).toEqual({ camera: 'blocked', microphone: 'denied' });
  });

  it('checks without showing a dialog', async () => {
    await createNativeProctor().checkPermissions();

    expect(checkMultiple).toHaveBeenCalledTimes(1);
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it("opens the app's page of the system settings", async () => {
    await createNativeProctor().openSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});

describe('camera', () => {
  it('connects the front camera to the preview, the photo output and the face detector', async () => {
    await startCapture();

    const [[connection]] = cameraSession.configure.mock.lastCall;
    expect(connection.input).toBe('front');
    expect(connection.outputs.map(({ output }) => output)).toEqual([
      mocks.previewOutput,
      mocks.photoOutput,
      mocks.faceDetectorOutput,
    ]);
  });

  it("shows the session's preview output", async () => {
    const { proctor } = await startCapture();

    render(<proctor.Preview />);

    expect(screen.root).toHaveProp('previewOutput', mocks.previewOutput);
  });

  it('creates one face detector for any number of renders and captures', async () => {
    const { proctor } = await startCapture();
    render(<proctor.Preview />);

    for (let index = 0; index < 200; index += 1) {
      screen.rerender(<proctor.Preview key={index} />);
    }
    await startCapture(proctor);

    expect(faceDetectorFactory.createFaceDetectorOutput).toHaveBeenCalledTimes(
      1,
    );
  });

  it('reports the number of detected faces', async () => {
    const { signals } = await startCapture();

    getDetectorOptions().onFacesDetected([{}, {}]);

    expect(signals.at(-1)).toEqual({ type: 'faceCount', faceCount: 2 });
  });

  it('reports a detector error as an unknown count', async () => {
    const { signals } = await startCapture();

    getDetectorOptions().onError(new Error('detection failed'));

    expect(signals.at(-1)).toEqual({ type: 'faceCount', faceCount: null });
  });

  it('rotates the face detector with the interface', async () => {
    await startCapture();

    mocks.orientationManager.startOrientationUpdates.mock.lastCall[0]('left');

    expect(mocks.faceDetectorOutput.outputOrientation).toBe('left');
  });

  it.each([
    ['addOnErrorListener', false],
    ['addOnStoppedListener', false],
    ['addOnInterruptionStartedListener', false],
    ['addOnInterruptionEndedListener', true],
    ['addOnStartedListener', true],
  ])(
    'reports the event of %s as isWorking %s',
    async (methodName, isWorking) => {
      const { signals } = await startCapture();

      cameraSession[methodName].mock.lastCall[0]();

      expect(signals.slice(2)).toEqual([
        { type: 'deviceState', device: 'camera', isWorking },
      ]);
    },
  );

  it('reports a camera that cannot be configured', async () => {
    cameraSession.configure.mockRejectedValueOnce(new Error('no front camera'));

    const { signals } = await startCapture();

    expect(signals).toContainEqual({
      type: 'deviceState',
      device: 'camera',
      isWorking: false,
    });
  });
});

describe('snapshots', () => {
  it('takes the photo without sound or flash', async () => {
    const { capture } = await startCapture();

    await capture.takeSnapshot();

    expect(mocks.photoOutput.capturePhoto).toHaveBeenCalledWith(
      { flashMode: 'off', enableShutterSound: false },
      {},
    );
  });

  it('returns a 480-pixel JPEG as base64', async () => {
    const { capture } = await startCapture();

    expect(await capture.takeSnapshot()).toBe('/9j/');
    expect(mocks.image.resizeAsync).toHaveBeenCalledWith(360, 480);
    expect(mocks.resizedImage.toEncodedImageDataAsync).toHaveBeenCalledWith(
      'jpg',
      60,
    );
  });

  it("frees the camera's buffer when decoding fails", async () => {
    const { capture } = await startCapture();
    mocks.photo.toImageAsync.mockRejectedValueOnce(new Error('out of memory'));

    await expect(capture.takeSnapshot()).rejects.toThrow('out of memory');

    expect(mocks.photo.dispose).toHaveBeenCalledTimes(1);
  });
});

describe('microphone', () => {
  function emitAudioBuffer() {
    audioRecorder.onAudioReady.mock.lastCall[1]({
      buffer: mocks.createAudioBuffer([0.1, -0.1]),
    });
  }

  it('reports each PCM buffer as a level', async () => {
    const { signals } = await startCapture();

    emitAudioBuffer();

    expect(signals.at(-1)).toEqual({ type: 'audioLevel', levelDbfs: -20 });
  });

  it('reports a recorder that sends no buffer for 2 seconds', async () => {
    const { signals } = await startCapture();

    jest.advanceTimersByTime(2000);

    expect(signals.slice(2)).toEqual([
      { type: 'deviceState', device: 'microphone', isWorking: false },
    ]);
  });

  it('reports a paused recorder as working at its next buffer', async () => {
    const { signals } = await startCapture();
    jest.advanceTimersByTime(2000);

    emitAudioBuffer();

    expect(signals.at(-2)).toEqual({
      type: 'deviceState',
      device: 'microphone',
      isWorking: true,
    });
  });

  it('reopens without stopping the camera', async () => {
    const { capture } = await startCapture();

    capture.reopenDevice('microphone');

    await waitFor(() => expect(audioRecorder.start).toHaveBeenCalledTimes(2));
    expect(cameraSession.stop).not.toHaveBeenCalled();
  });

  it('records without file output', async () => {
    await startCapture();

    expect(audioRecorder.start).toHaveBeenCalledTimes(1);
    expect(audioRecorder.enableFileOutput).not.toHaveBeenCalled();
  });

  it('reports a recorder that does not start', async () => {
    audioRecorder.start.mockResolvedValueOnce({
      status: 'error',
      message: 'in use',
    });

    const { signals } = await startCapture();

    expect(signals).toContainEqual({
      type: 'deviceState',
      device: 'microphone',
      isWorking: false,
    });
  });
});

describe('stopping', () => {
  it('releases the camera, the recorder and the audio session', async () => {
    const { capture } = await startCapture();

    capture.stop();

    await waitFor(() =>
      expect(cameraSession.configure).toHaveBeenLastCalledWith([]),
    );
    expect(cameraSession.stop).toHaveBeenCalledTimes(1);
    expect(audioRecorder.stop).toHaveBeenCalledTimes(1);
    expect(mocks.audioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(
      false,
    );
  });

  it('releases a camera that was still opening, once it has opened', async () => {
    let finishStart;
    cameraSession.start.mockReturnValueOnce(
      new Promise(resolve => (finishStart = resolve)),
    );
    const capture = createNativeProctor().startCapture(() => {});
    await waitFor(() => expect(cameraSession.start).toHaveBeenCalled());

    capture.stop();
    await waitFor(() => expect(audioRecorder.stop).toHaveBeenCalled());
    expect(cameraSession.stop).not.toHaveBeenCalled();
    finishStart();

    await waitFor(() => expect(cameraSession.stop).toHaveBeenCalledTimes(1));
  });

  it('ignores the stop of a capture that a newer one has replaced', async () => {
    const first = await startCapture();
    const second = await startCapture(first.proctor);

    first.capture.stop();
    await second.capture.takeSnapshot();
    getDetectorOptions().onFacesDetected([{}]);

    expect(first.signals).toHaveLength(2);
    expect(second.signals.at(-1)).toEqual({ type: 'faceCount', faceCount: 1 });
  });
});

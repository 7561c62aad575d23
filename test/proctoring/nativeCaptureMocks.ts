import type {
  AudioBuffer,
  AudioManager,
  AudioRecorder,
} from 'react-native-audio-api';
import type { Image } from 'react-native-nitro-image';
import type {
  CameraFactory,
  CameraOutput,
  CameraPhotoOutput,
  CameraPreviewOutput,
  CameraSession,
  OrientationManager,
  Photo,
} from 'react-native-vision-camera';
import type { FaceDetectorFactory } from 'react-native-vision-camera-face-detector';

// `tsc` checks each member against the declarations of the installed library.
function createMock<Api extends object>(
  members: Partial<Api>,
): jest.Mocked<Api> {
  const entries = Object.entries(members).map(([name, member]) => [
    name,
    typeof member === 'function'
      ? jest.fn((...parameters) => member(...parameters))
      : member,
  ]);
  return Object.fromEntries(entries);
}

const subscription = { remove: (): void => {} };

export const resizedImage = createMock<Image>({
  toEncodedImageDataAsync: async imageFormat => ({
    buffer: Uint8Array.of(0xff, 0xd8, 0xff).buffer,
    width: 360,
    height: 480,
    imageFormat,
  }),
});
export const image = createMock<Image>({
  width: 1080,
  height: 1440,
  resizeAsync: async () => resizedImage,
  dispose() {},
});
export const photo = createMock<Photo>({
  toImageAsync: async () => image,
  dispose() {},
});
export const photoOutput = createMock<CameraPhotoOutput>({
  capturePhoto: async () => photo,
});
export const previewOutput = createMock<CameraPreviewOutput>({
  mediaType: 'video',
});
export const faceDetectorOutput = createMock<CameraOutput>({
  outputOrientation: 'up',
});
export const orientationManager = createMock<OrientationManager>({
  startOrientationUpdates() {},
  stopOrientationUpdates() {},
});

export const cameraSession = createMock<CameraSession>({
  isRunning: true,
  configure: async () => [],
  start: async () => {},
  stop: async () => {},
  addOnStartedListener: () => subscription,
  addOnStoppedListener: () => subscription,
  addOnErrorListener: () => subscription,
  addOnInterruptionStartedListener: () => subscription,
  addOnInterruptionEndedListener: () => subscription,
});

export const cameraFactory = createMock<CameraFactory>({
  createCameraSession: async () => cameraSession,
  createPhotoOutput: () => photoOutput,
  createPreviewOutput: () => previewOutput,
  createOrientationManager: () => orientationManager,
});

export const faceDetectorFactory = createMock<FaceDetectorFactory>({
  createFaceDetectorOutput: () => faceDetectorOutput,
});

export const audioManager = createMock<typeof AudioManager>({
  setAudioSessionOptions() {},
  setAudioSessionActivity: async () => {},
});

export const audioRecorder = createMock<AudioRecorder>({
  enableFileOutput: () => ({ status: 'success' }),
  // The library declares this success as `{ status } & void`, which no value satisfies.
  onAudioReady: () =>
    ({ status: 'success' }) as ReturnType<AudioRecorder['onAudioReady']>,
  onError() {},
  clearOnAudioReady() {},
  clearOnError() {},
  start: async () => ({ status: 'success' }),
  stop: async () => ({ status: 'success', paths: [], size: 0, duration: 0 }),
});

export function createAudioBuffer(samples: number[]): AudioBuffer {
  return createMock<AudioBuffer>({
    getChannelData: () => Float32Array.from(samples),
  });
}

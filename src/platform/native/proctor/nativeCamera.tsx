import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  VisionCamera,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraPreviewOutput,
  type CameraOrientation,
  type CameraSession,
  type OrientationManager,
} from 'react-native-vision-camera';
import { createFaceDetectorOutput } from 'react-native-vision-camera-face-detector';
import type { CameraSource } from '../../captureSources';
import type { CaptureListener } from '../../Proctor';
import { captureSnapshot } from './nativeSnapshot';

/** The detector runs on every frame, so a low rate keeps a cheap phone cool for an hour. */
const FRAMES_PER_SECOND = 15;

interface CameraOutputs {
  preview: CameraPreviewOutput;
  photo: CameraPhotoOutput;
  faceDetector: CameraOutput;
}

export function createNativeCamera(): CameraSource & {
  Preview: ComponentType;
} {
  let listener: CaptureListener | null = null;
  // These are created on first use and reused: each face detector output leaks a native detector.
  let outputs: CameraOutputs | null = null;
  let session: CameraSession | null = null;
  let orientationManager: OrientationManager | null = null;

  function getOutputs(): CameraOutputs {
    outputs ??= {
      preview: VisionCamera.createPreviewOutput(),
      photo: VisionCamera.createPhotoOutput({
        targetResolution: CommonResolutions.VGA_4_3,
        containerFormat: 'jpeg',
        quality: 0.9,
        // `speed` throws on cameras that don't support it.
        qualityPrioritization: 'balanced',
      }),
      faceDetector: createFaceDetectorOutput({
        cameraFacing: 'front',
        performanceMode: 'fast',
        onFacesDetected: faces =>
          listener?.({ type: 'faceCount', faceCount: faces.length }),
        onError: () => listener?.({ type: 'faceCount', faceCount: null }),
      }),
    };
    return outputs;
  }

  function reportState(isWorking: boolean): void {
    listener?.({ type: 'deviceState', device: 'camera', isWorking });
  }

  async function createSession(): Promise<CameraSession> {
    const newSession = await VisionCamera.createCameraSession(false);
    newSession.addOnStartedListener(() => reportState(true));
    newSession.addOnStoppedListener(() => reportState(false));
    newSession.addOnErrorListener(() => reportState(false));
    newSession.addOnInterruptionStartedListener(() => reportState(false));
    newSession.addOnInterruptionEndedListener(() =>
      reportState(newSession.isRunning),
    );
    return newSession;
  }

  function applyOrientation(orientation: CameraOrientation): void {
    const { photo, faceDetector } = getOutputs();
    photo.outputOrientation = orientation;
    faceDetector.outputOrientation = orientation;
  }

  function Preview(): ReactElement {
    return (
      <NativePreviewView
        previewOutput={getOutputs().preview}
        // Android's default SurfaceView ignores the rounded corners of its parent.
        implementationMode="compatible"
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    Preview,
    takeSnapshot: () => captureSnapshot(getOutputs().photo),

    async open(newListener) {
      listener = newListener;
      session ??= await createSession();
      // The accelerometer is ambiguous for a phone that leans back on a desk; the interface is not.
      orientationManager ??= VisionCamera.createOrientationManager('interface');
      applyOrientation(orientationManager.currentOrientation ?? 'up');
      orientationManager.startOrientationUpdates(applyOrientation);

      const { preview, photo, faceDetector } = getOutputs();
      await session.configure([
        {
          input: 'front',
          outputs: [
            { output: preview, mirrorMode: 'auto' },
            { output: photo, mirrorMode: 'off' },
            { output: faceDetector, mirrorMode: 'auto' },
          ],
          constraints: [{ fps: FRAMES_PER_SECOND }, { resolutionBias: photo }],
        },
      ]);
      await session.start();
      // Android sends no start event when the camera is still open from the previous capture.
      if (session.isRunning) {
        reportState(true);
      }
    },

    async close() {
      listener = null;
      orientationManager?.stopOrientationUpdates();
      await session?.stop();
      await session?.configure([]);
    },
  };
}

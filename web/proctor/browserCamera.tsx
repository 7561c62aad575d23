import {
  useCallback,
  type ComponentType,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { createStore, useStore } from 'zustand';
import type { CameraSource } from '../../src/platform/captureSources';
import {
  calculateSnapshotSize,
  SNAPSHOT_QUALITY,
} from '../../src/platform/snapshotFormat';
import { startFaceDetection } from './faceDetection';

const VIDEO_CONSTRAINTS = {
  facingMode: 'user',
  width: 640,
  height: 480,
  frameRate: 15,
};
const JPEG_URL_PREFIX = 'data:image/jpeg;base64,';

export function createBrowserCamera(): CameraSource & {
  Preview: ComponentType;
} {
  const streamStore = createStore<{ stream: MediaStream | null }>(() => ({
    stream: null,
  }));
  // Frames come from a detached element, so detection continues while the preview remounts.
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
  });
  const canvas = document.createElement('canvas');
  let stopFaceDetection: (() => void) | null = null;

  function drawFrame(): CanvasRenderingContext2D {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context || !streamStore.getState().stream?.active) {
      throw new Error('Cannot draw a frame: the camera stream is not active');
    }
    Object.assign(
      canvas,
      calculateSnapshotSize({
        width: video.videoWidth,
        height: video.videoHeight,
      }),
    );
    context.drawImage(video, 0, 0, canvas.width, canvas.height);
    return context;
  }

  function Preview(): ReactElement {
    const stream = useStore(streamStore, state => state.stream);
    const attachStream = useCallback(
      (element: HTMLVideoElement | null) => {
        if (element) {
          element.srcObject = stream;
        }
      },
      [stream],
    );
    return (
      <video
        ref={attachStream}
        style={PREVIEW_STYLE}
        autoPlay
        muted
        playsInline
        disablePictureInPicture
        aria-hidden
      />
    );
  }

  return {
    Preview,

    async takeSnapshot() {
      drawFrame();
      return canvas
        .toDataURL('image/jpeg', SNAPSHOT_QUALITY)
        .slice(JPEG_URL_PREFIX.length);
    },

    async open(listener) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: VIDEO_CONSTRAINTS,
      });
      streamStore.setState({ stream });
      video.srcObject = stream;

      const reportState = (isWorking: boolean): void =>
        listener({ type: 'deviceState', device: 'camera', isWorking });
      for (const track of stream.getTracks()) {
        track.onmute = () => reportState(false);
        track.onunmute = () => reportState(true);
        track.onended = () => {
          stopFaceDetection?.();
          reportState(false);
        };
      }
      video.onloadeddata = () => {
        reportState(true);
        stopFaceDetection = startFaceDetection(
          () => drawFrame().getImageData(0, 0, canvas.width, canvas.height),
          faceCount => listener({ type: 'faceCount', faceCount }),
        );
      };
      // Not awaited: it never settles for a camera that sends no frames, and would block `close`.
      video.play().catch(() => reportState(false));
    },

    async close() {
      stopFaceDetection?.();
      video.onloadeddata = null;
      video.srcObject = null;
      streamStore
        .getState()
        .stream?.getTracks()
        .forEach(track => track.stop());
      streamStore.setState({ stream: null });
    },
  };
}

const PREVIEW_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

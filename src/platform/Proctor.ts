import type { ComponentType } from 'react';

/** `denied` can be requested again; `blocked` changes only in the system or browser settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export const CAPTURE_DEVICES = ['camera', 'microphone'] as const;

export type CaptureDevice = (typeof CAPTURE_DEVICES)[number];

export type DevicePermissions = Record<CaptureDevice, PermissionStatus>;

/** `unfocused` is a visible browser window without focus. A phone never reports it. */
export type AppPresence = 'foreground' | 'unfocused' | 'background';

export type CaptureSignal =
  | { type: 'deviceState'; device: CaptureDevice; isWorking: boolean }
  // A null count means that the detector failed, which says nothing about the student.
  | { type: 'faceCount'; faceCount: number | null }
  | { type: 'audioLevel'; levelDbfs: number };

export type CaptureListener = (signal: CaptureSignal) => void;

export interface Capture {
  /** Resolves to a base64 JPEG of about 20 KB. Rejects when the camera is not working. */
  takeSnapshot(): Promise<string>;
  /** Closes and opens `device`. The other device keeps running. */
  reopenDevice(device: CaptureDevice): void;
  /** Releases the camera and the microphone, also while they are still opening. */
  stop(): void;
}

/** Supplies raw signals and photos. The flag rules are in `services/proctoring`. */
export interface Proctor {
  /** Reads the permissions without showing a dialog. */
  checkPermissions(): Promise<DevicePermissions>;
  requestPermissions(): Promise<DevicePermissions>;
  /** Null in a browser, where a page cannot open the site settings. */
  openSettings: (() => Promise<void>) | null;
  subscribeToPresence(listener: (presence: AppPresence) => void): () => void;
  /**
   * Opens the front camera and the microphone, after stopping any earlier capture.
   * A device that fails to open is reported as a `deviceState` signal.
   */
  startCapture(listener: CaptureListener): Capture;
  /** Keeps the screen awake and blocks screenshots until the returned function is called. */
  protectScreen(): () => void;
  /** The live image of the running capture. It fills its parent view. */
  Preview: ComponentType;
}

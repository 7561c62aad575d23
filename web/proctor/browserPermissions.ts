import type {
  CaptureDevice,
  DevicePermissions,
  PermissionStatus,
} from '../../src/platform/Proctor';

const DEVICE_KINDS: Record<CaptureDevice, MediaDeviceKind> = {
  camera: 'videoinput',
  microphone: 'audioinput',
};

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

async function checkPermission(
  device: CaptureDevice,
): Promise<PermissionStatus> {
  // `mediaDevices` exists only on HTTPS and localhost.
  const devices = window.isSecureContext
    ? await navigator.mediaDevices.enumerateDevices()
    : [];
  if (!devices.some(({ kind }) => kind === DEVICE_KINDS[device])) {
    return 'unavailable';
  }
  try {
    const { state } = await navigator.permissions.query({ name: device });
    return STATUSES[state];
  } catch {
    // Firefox before 132 and Safari before 16 cannot be queried, only asked.
    return 'denied';
  }
}

export async function checkPermissions(): Promise<DevicePermissions> {
  const [camera, microphone] = await Promise.all([
    checkPermission('camera'),
    checkPermission('microphone'),
  ]);
  return { camera, microphone };
}

export async function requestPermissions(): Promise<DevicePermissions> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: true,
      audio: true,
    });
    stream.getTracks().forEach(track => track.stop());
    return { camera: 'granted', microphone: 'granted' };
  } catch {
    // The rejection doesn't say which of the two devices was refused or is missing.
    return checkPermissions();
  }
}

import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';
import type { DevicePermissions, PermissionStatus } from '../../Proctor';

function toPermissionStatus(status: NativePermissionStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

async function readPermissions(
  readStatuses: typeof checkMultiple,
): Promise<DevicePermissions> {
  const { camera, microphone } =
    Platform.OS === 'ios'
      ? {
          camera: PERMISSIONS.IOS.CAMERA,
          microphone: PERMISSIONS.IOS.MICROPHONE,
        }
      : {
          camera: PERMISSIONS.ANDROID.CAMERA,
          microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        };
  const statuses = await readStatuses([camera, microphone]);
  return {
    camera: toPermissionStatus(statuses[camera]),
    microphone: toPermissionStatus(statuses[microphone]),
  };
}

/** Android reports `blocked` only from a request: a check reports it as `denied`. */
export function checkPermissions(): Promise<DevicePermissions> {
  return readPermissions(checkMultiple);
}

export function requestPermissions(): Promise<DevicePermissions> {
  return readPermissions(requestMultiple);
}

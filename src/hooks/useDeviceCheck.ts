import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  createDeviceCheck,
  type DeviceCheck,
} from '../services/proctoring/deviceCheck';
import { useServices } from './useRuntime';

/** Runs the camera and the microphone while the calling screen is focused. */
export function useDeviceCheck(): {
  deviceCheck: DeviceCheck;
  areDevicesWorking: boolean;
} {
  const { proctor } = useServices();
  const deviceCheck = useMemo(() => createDeviceCheck(proctor), [proctor]);
  useFocusEffect(deviceCheck.startCheck);
  const areDevicesWorking = useStore(
    deviceCheck.store,
    state => state.camera === 'working' && state.microphone === 'working',
  );
  return { deviceCheck, areDevicesWorking };
}

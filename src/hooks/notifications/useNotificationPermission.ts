import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../../platform/Notifier';
import { DEVICE_KEY_PREFIX } from '../../services/storage/localData';
import { useRuntime, useServices } from '../useRuntime';

const QUERY_KEY = ['notificationPermission'];
const REQUESTED_KEY = `${DEVICE_KEY_PREFIX}notificationPermissionRequested`;

/** Read again on each return to the app, because system settings can change it. */
export function useNotificationPermission():
  NotificationPermission | undefined {
  const { notifier } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
    persister: undefined,
  }).data;
}

export function usePermissionRequest(): () => Promise<NotificationPermission> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await notifier.requestPermission();
    queryClient.setQueryData(QUERY_KEY, permission);
    return permission;
  };
}

/** Returns a function that requests the permission only on its first call on this device. */
export function useFirstPermissionRequest(): () => Promise<void> {
  const { records } = useRuntime();
  const requestPermission = usePermissionRequest();
  return async () => {
    if (!(await records.readRecord(REQUESTED_KEY))) {
      records.writeRecord(REQUESTED_KEY, true);
      await requestPermission();
    }
  };
}

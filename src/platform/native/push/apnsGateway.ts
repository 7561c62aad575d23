import PushNotificationIOS, {
  type PushNotification,
} from '@react-native-community/push-notification-ios';
import { createBufferedEvent } from '../../bufferedEvent';
import {
  parsePushMessage,
  type PushGateway,
  type PushMessage,
} from '../../PushGateway';

function readMessage(
  notification: PushNotification | null,
): PushMessage | null {
  return parsePushMessage(notification?.getData().message);
}

function requestDeviceToken(): Promise<string> {
  return new Promise<string>((resolve, reject) => {
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', ({ message }) =>
      reject(new Error(`APNs registration failed: ${message}`)),
    );
    // The library's only call that registers with APNs. It shows no dialog once the permission is granted.
    PushNotificationIOS.requestPermissions().catch(reject);
  }).finally(() => {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  });
}

export function createApnsGateway(): PushGateway {
  const messageEvent = createBufferedEvent<PushMessage>();
  const openEvent = createBufferedEvent<PushMessage>();
  const reportOpen = (notification: PushNotification | null): void =>
    openEvent.emit(readMessage(notification));

  PushNotificationIOS.addEventListener('notification', notification =>
    messageEvent.emit(readMessage(notification)),
  );
  // The library reports every tap under this name, also on a remote notification.
  PushNotificationIOS.addEventListener('localNotification', reportOpen);
  PushNotificationIOS.getInitialNotification().then(reportOpen);

  return {
    register: async () => ({
      channel: 'apns',
      token: await requestDeviceToken(),
    }),
    // Despite its name, this only unregisters from APNs.
    unregister: async () => PushNotificationIOS.abandonPermissions(),
    onMessage: messageEvent.subscribe,
    onOpen: openEvent.subscribe,
  };
}

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createNativeNotifier } from './createNativeNotifier';
import { createUnifiedPushGateway } from './unifiedPushGateway';

const message = {
  noticeId: 'notice',
  studentIds: ['student'],
  title: 'Q&A',
  body: 'Is 2 <b>?',
};

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

// The library's JavaScript runs. Each event has the shape that its Objective-C code sends.
describe('the APNs gateway', () => {
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermissions: jest.fn(async () => ({ alert: true })),
    getInitialNotification: jest.fn(async () => null),
  };
  const remoteNotification = { aps: { alert: {} }, message, remote: true };

  function createGateway() {
    NativeModules.RNCPushNotificationIOS = nativeModule;
    return require('./createNativePushGateway').createNativePushGateway();
  }

  it('registers with the device token', async () => {
    const subscription = createGateway().register(null);

    DeviceEventEmitter.emit('remoteNotificationsRegistered', {
      deviceToken: 'abc',
    });

    expect(await subscription).toEqual({ channel: 'apns', token: 'abc' });
  });

  it('rejects when APNs refuses the registration', async () => {
    const subscription = createGateway().register(null);

    DeviceEventEmitter.emit('remoteNotificationRegistrationError', {
      message: 'no entitlement',
      code: 3000,
    });

    await expect(subscription).rejects.toThrow('no entitlement');
  });

  it('reports a foreground message', () => {
    const listener = jest.fn();
    createGateway().onMessage(listener);

    DeviceEventEmitter.emit('remoteNotificationReceived', remoteNotification);

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('reports a tap', () => {
    const listener = jest.fn();
    createGateway().onOpen(listener);

    DeviceEventEmitter.emit('localNotificationReceived', {
      userInfo: { message, userInteraction: 1 },
    });

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('reports the tap that started the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce(
      remoteNotification,
    );

    expect(await new Promise(createGateway().onOpen)).toEqual(message);
  });
});

describe('the UnifiedPush gateway', () => {
  function createGateway(openedJson?, overrides?) {
    const nativeModule = {
      registerDevice: async () => ({
        endpoint: 'https://push.example/a',
        p256dh: 'key',
        auth: 'secret',
      }),
      onMessage: jest.fn(),
      onOpen: jest.fn(),
      startEvents: () =>
        openedJson && nativeModule.onOpen.mock.calls[0][0](openedJson),
      ...overrides,
    };
    return createUnifiedPushGateway(nativeModule);
  }

  it('registers a Web Push subscription', async () => {
    expect(await createGateway().register('vapid')).toEqual({
      channel: 'webPush',
      token: 'https://push.example/a',
      keys: { p256dh: 'key', auth: 'secret' },
    });
  });

  it('rejects when Play services does not answer within the timeout', async () => {
    jest.useFakeTimers();
    const gateway = createGateway(undefined, {
      registerDevice: () => new Promise(() => {}),
    });

    const subscription = gateway.register('vapid');
    jest.advanceTimersByTime(30_000);

    await expect(subscription).rejects.toThrow('timed out after 30000 ms');
  });

  it('does not register without a VAPID key', async () => {
    expect(await createGateway().register(null)).toBeNull();
  });

  it('reports the tap that started the app to the first listener only', () => {
    const gateway = createGateway(JSON.stringify(message));
    const listener = jest.fn();

    gateway.onOpen(listener)();
    gateway.onOpen(listener);

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it.each(['{', '{"noticeId":7}'])('ignores the payload %s', json => {
    const listener = jest.fn();

    createGateway(json).onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the notifier on Android', () => {
  const target = { noticeId: 'notice', studentIds: ['student'] };
  const notification = {
    ...message,
    id: 'notice',
    channel: { id: 'notices', name: 'Notices' },
    target,
  };
  let platformOverride;

  beforeAll(() => {
    platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterAll(() => platformOverride.restore());

  it("escapes a notice's markup", async () => {
    await createNativeNotifier().showMessage(notification);

    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [
        {
          title: 'Q&amp;A',
          body: 'Is 2 &lt;b>?',
          android: { channelId: 'notices' },
        },
      ],
    ]);
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports only a press from %s',
    async method => {
      const notifier = createNativeNotifier();
      const listener = jest.fn();
      notifier.onOpen(listener);
      await notifier.showMessage(notification);
      const [[handleEvent]] = notifee[method].mock.calls;
      const detail = {
        notification: notifee.displayNotification.mock.calls[0][0],
      };

      await handleEvent({ type: EventType.DISMISSED, detail });
      await handleEvent({ type: EventType.PRESS, detail });

      expect(listener.mock.calls).toEqual([[target]]);
    },
  );

  it('reports the tap that started the app', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification: { data: { target: JSON.stringify(target) } },
    });

    expect(await new Promise(createNativeNotifier().onOpen)).toEqual(target);
  });

  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])(
    'with exact alarms %s, schedules future reminders as %s',
    async (setting, alarmType) => {
      notifee.getNotificationSettings.mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus.AUTHORIZED,
        android: { alarm: AndroidNotificationSetting[setting] },
      });
      const showAtMs = Date.now() + 3_600_000;

      await createNativeNotifier().replaceReminders([
        { ...notification, showAtMs: 0 },
        { ...notification, showAtMs },
      ]);

      expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
      expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
        [
          { id: 'notice' },
          { timestamp: showAtMs, alarmManager: { type: AlarmType[alarmType] } },
        ],
      ]);
    },
  );

  it('clears notifications only after a running replacement', async () => {
    const notifier = createNativeNotifier();

    notifier.replaceReminders([
      { ...notification, showAtMs: Date.now() + 3_600_000 },
    ]);
    await notifier.clearNotifications();

    expect(
      notifee.cancelAllNotifications.mock.invocationCallOrder[0],
    ).toBeGreaterThan(
      notifee.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });
});

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { shouldRetry } from '../../services/api/retry';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useAppConfig } from '../queries/useAppConfig';
import { useIsOnline } from '../useIsOnline';
import { useApi, useRuntime } from '../useRuntime';

/** Registers the device once per mount and language. After a failure the app works without push until it reconnects. */
export function usePushRegistration(): void {
  const { services, deviceId } = useRuntime();
  const api = useApi();
  const isOnline = useIsOnline();
  const language = usePreferencesStore(state => state.language);
  const publicKey = useAppConfig().data?.webPushPublicKey;
  const sentSettings = useRef<string | null>(null);

  const { mutate: registerDevice } = useMutation({
    async mutationFn(webPushPublicKey: string | null) {
      const subscription =
        await services.pushGateway.register(webPushPublicKey);
      if (subscription) {
        await api.post('/devices/push-token', {
          body: { deviceId, language, subscription },
        });
      }
    },
    retry: shouldRetry,
    onError() {
      sentSettings.current = null;
    },
  });

  useEffect(() => {
    const settings = `${language} ${publicKey}`;
    if (
      isOnline &&
      publicKey !== undefined &&
      sentSettings.current !== settings
    ) {
      sentSettings.current = settings;
      registerDevice(publicKey);
    }
  }, [isOnline, language, publicKey, registerDevice]);
}

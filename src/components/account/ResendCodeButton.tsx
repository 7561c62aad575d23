import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useRuntime } from '../../hooks/useRuntime';
import type { Schemas } from '../../services/api';
import { showErrorToast, showToast } from '../../store/toastStore';
import { formatCountdown } from '../../utils/formatDuration';
import { Button } from '../Button';

export type SentChallenge = Schemas['CodeChallenge'] & { identifier: string };

interface ResendCodeButtonProps {
  challenge: SentChallenge;
  onResent: () => void;
}

export function ResendCodeButton({
  challenge: { challengeId, resendAfterSeconds },
  onResent,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { deviceId, services } = useRuntime();
  // The wall clock keeps running while the user reads the code in another app.
  const { getWallTime } = services.deviceClock;
  const [nowMs, setNowMs] = useState(getWallTime);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSec = resendAfterSeconds - (nowMs - sentAtMs) / 1000;
  const resendMutation = useMutation({
    mutationFn: () =>
      api.post('/auth/otp/send', { body: { challengeId, deviceId } }),
    onSuccess() {
      setSentAtMs(getWallTime());
      setNowMs(getWallTime());
      showToast(t('auth.code.resent'));
      onResent();
    },
    onError: showErrorToast,
  });

  useEffect(() => {
    const interval = setInterval(() => setNowMs(getWallTime()), 1000);
    return () => clearInterval(interval);
  }, [getWallTime]);

  return (
    <Button
      variant="text"
      size="small"
      label={
        remainingSec > 0
          ? t('auth.code.resendIn', { time: formatCountdown(remainingSec) })
          : t('auth.code.resend')
      }
      isDisabled={remainingSec > 0}
      isBusy={resendMutation.isPending}
      onPress={resendMutation.mutate}
    />
  );
}

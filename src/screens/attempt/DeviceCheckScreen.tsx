import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { CalloutProps } from '../../components/Callout';
import { DeviceCheckPanel } from '../../components/proctoring/DeviceCheckPanel';
import { PlayerGuide } from '../../components/proctoring/PlayerGuide';
import { Screen } from '../../components/Screen';
import { useDeviceCheck } from '../../hooks/useDeviceCheck';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { useBreakpoint } from '../../theme';

export function DeviceCheckScreen({
  navigation,
}: RootScreenProps<'DeviceCheck'>): ReactElement {
  const { t } = useTranslation();
  const { deviceCheck, areDevicesWorking } = useDeviceCheck();
  const isOnline = useIsOnline();
  const { deviceKind, isWide } = useBreakpoint();
  const readyCallout: CalloutProps = {
    tone: 'success',
    icon: CircleCheck,
    title: t('proctoring.deviceCheck.ready'),
    message: t('proctoring.deviceCheck.advice'),
  };
  const privacyCallout: CalloutProps = {
    icon: ShieldCheck,
    message: t('proctoring.deviceCheck.privacy'),
  };
  return (
    <Screen
      title={t(`proctoring.deviceCheck.titles.${deviceKind}`)}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <DeviceCheckPanel
        deviceCheck={deviceCheck}
        callouts={
          areDevicesWorking && isOnline
            ? [readyCallout, privacyCallout]
            : [privacyCallout]
        }
      />
      {isWide && <PlayerGuide />}
    </Screen>
  );
}

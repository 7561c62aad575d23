import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { logNotificationFailure } from '../../hooks/notifications/logNotificationFailure';
import {
  useNotificationPermission,
  usePermissionRequest,
} from '../../hooks/notifications/useNotificationPermission';
import { useActiveStudent } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';
import { Card } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';

/** Describes the missing permission and the way to grant it. */
function usePermissionRow(): ListRowProps | null {
  const { t } = useTranslation();
  const { openSettings } = useServices().notifier;
  const { status, needsAlarmPermission } = useNotificationPermission() ?? {};
  const requestPermission = usePermissionRequest();

  async function enableNotifications(): Promise<void> {
    const permission = await requestPermission();
    // After a refusal, the system answers without showing its dialog.
    if (status === 'denied' && permission.status === 'denied') {
      await openSettings?.('notifications');
    }
  }

  if (status === 'denied' && !openSettings) {
    return {
      icon: BellOff,
      title: t('notices.permission.blockedTitle'),
      subtitle: t('notices.permission.blockedHint'),
    };
  }
  if (status === 'denied' || status === 'undetermined') {
    return {
      icon: BellRing,
      title: t('notices.permission.allowTitle'),
      subtitle: t('notices.permission.allowHint'),
      onPress: () => enableNotifications().catch(logNotificationFailure),
    };
  }
  if (needsAlarmPermission) {
    return {
      icon: AlarmClock,
      title: t('notices.permission.alarmTitle'),
      subtitle: t('notices.permission.alarmHint'),
      onPress: () => openSettings?.('alarms').catch(logNotificationFailure),
    };
  }
  return null;
}

/** Renders only while the student has notifications on and the device withholds a permission. */
export function PermissionCard(): ReactElement | null {
  const { notifyEnabled } = useActiveStudent();
  const rowProps = usePermissionRow();
  if (!notifyEnabled || !rowProps) {
    return null;
  }
  return (
    <Card variant="accent" style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});

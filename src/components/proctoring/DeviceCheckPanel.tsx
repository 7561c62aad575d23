import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  isDeviceProblem,
  type DeviceCheck,
} from '../../services/proctoring/deviceCheck';
import { spacing, useBreakpoint } from '../../theme';
import { ListCard } from '../ListCard';
import { CheckRow } from './CheckRow';
import { DeviceProblemCallout } from './DeviceProblemCallout';
import { FramingPreview } from './FramingPreview';
import { LevelMeter } from './LevelMeter';

interface DeviceCheckPanelProps {
  deviceCheck: DeviceCheck;
  /** The checklist's last row, or its first on a small phone, where the footer would hide the last. */
  photoRow?: ReactNode;
  /** Shown under the checklist. */
  children: ReactNode;
}

/** The camera preview with the checklist under it, or beside it on a larger screen. */
export function DeviceCheckPanel({
  deviceCheck,
  photoRow,
  children,
}: DeviceCheckPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isMedium } = useBreakpoint();
  const isOnline = useIsOnline();
  const camera = useStore(deviceCheck.store, state => state.camera);
  const microphone = useStore(deviceCheck.store, state => state.microphone);
  return (
    <View style={[styles.stack, isMedium && styles.columns]}>
      {/* On a phone, an empty preview would push the way to fix it off the screen. */}
      {(isMedium || !isDeviceProblem(camera)) && (
        <FramingPreview deviceCheck={deviceCheck} />
      )}
      <View style={[styles.stack, isMedium && styles.column]}>
        <DeviceProblemCallout deviceCheck={deviceCheck} />
        <ListCard>
          {isCompact && photoRow}
          <CheckRow
            icon={Camera}
            title={t('proctoring.camera')}
            status={camera}
          />
          <CheckRow
            icon={Mic}
            title={t('proctoring.microphone')}
            status={microphone}
          >
            {microphone === 'working' && (
              <LevelMeter deviceCheck={deviceCheck} />
            )}
          </CheckRow>
          <CheckRow
            icon={Wifi}
            title={t('proctoring.internet')}
            status={isOnline ? 'working' : 'offline'}
          />
          {!isCompact && photoRow}
        </ListCard>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});

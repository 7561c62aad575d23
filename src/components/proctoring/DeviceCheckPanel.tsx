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
import { Callout, type CalloutProps } from '../Callout';
import { Columns } from '../Columns';
import { ListCard } from '../ListCard';
import { CheckRow } from './CheckRow';
import { DeviceProblemCallout } from './DeviceProblemCallout';
import { FramingPreview } from './FramingPreview';
import { LevelMeter } from './LevelMeter';

interface DeviceCheckPanelProps {
  deviceCheck: DeviceCheck;
  /** The checklist's last row, or its first on a small phone, where the footer would hide the last. */
  photoRow?: ReactNode;
  /** Shown under the checklist, or beside it on a portrait tablet. */
  callouts: CalloutProps[];
}

/** The camera preview with the checklist under it, or beside it in a landscape window. */
export function DeviceCheckPanel({
  deviceCheck,
  photoRow,
  callouts,
}: DeviceCheckPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isMedium, isPortraitTablet } = useBreakpoint();
  const isLandscape = isMedium && !isPortraitTablet;
  const isOnline = useIsOnline();
  const camera = useStore(deviceCheck.store, state => state.camera);
  const microphone = useStore(deviceCheck.store, state => state.microphone);
  return (
    <View
      style={[
        styles.stack,
        isLandscape && styles.columns,
        isPortraitTablet && styles.fill,
      ]}
    >
      {/* Above the checklist, an empty preview would push the way to fix it off the screen. */}
      {(isLandscape || !isDeviceProblem(camera)) && (
        <FramingPreview
          deviceCheck={deviceCheck}
          style={[
            !isMedium && styles.phonePreview,
            isPortraitTablet && styles.tabletPreview,
            isLandscape && styles.landscapePreview,
          ]}
        />
      )}
      <View style={[styles.stack, isLandscape && styles.column]}>
        <DeviceProblemCallout deviceCheck={deviceCheck} />
        <Columns
          minColumnWidth={280}
          maxColumnCount={isPortraitTablet ? 2 : 1}
          gap={spacing.md}
        >
          <ListCard style={styles.checklist}>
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
          <View style={[styles.stack, styles.fill]}>
            {callouts.map(callout => (
              <Callout
                key={callout.message}
                {...callout}
                style={styles.callout}
              />
            ))}
          </View>
        </Columns>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  fill: { flexGrow: 1 },
  checklist: { flexGrow: 1, justifyContent: 'space-evenly' },
  callout: { flexGrow: 1, justifyContent: 'center' },
  phonePreview: { aspectRatio: 1.38 },
  tabletPreview: { flexGrow: 1, minHeight: 280 },
  landscapePreview: { flex: 1, minHeight: 320, maxHeight: 420 },
});

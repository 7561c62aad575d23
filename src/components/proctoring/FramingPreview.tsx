import ScanFace from 'lucide-react-native/icons/scan-face';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useStore } from 'zustand';
import type { DeviceCheck } from '../../services/proctoring/deviceCheck';
import { radius, spacing, useTheme } from '../../theme';
import { Badge } from '../Badge';
import { CameraPreview } from './CameraPreview';

/** Advice only: detectors miss real children, so no face count blocks Start. */
function FaceHint({ faceCount }: { faceCount: number }): ReactElement {
  const { t } = useTranslation();
  if (faceCount === 1) {
    return (
      <Badge tone="success" icon={ScanFace} label={t('proctoring.faces.one')} />
    );
  }
  return faceCount === 0 ? (
    <Badge tone="warning" icon={ScanFace} label={t('proctoring.faces.none')} />
  ) : (
    <Badge tone="warning" icon={Users} label={t('proctoring.faces.several')} />
  );
}

/** The large preview of the device check, with an oval that shows where to sit. */
export function FramingPreview({
  deviceCheck,
  style,
}: {
  deviceCheck: DeviceCheck;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  const isCapturing = useStore(deviceCheck.store, state => state.isCapturing);
  const faceCount = useStore(deviceCheck.store, state =>
    state.camera === 'working' ? state.faceCount : null,
  );
  return (
    <View style={style}>
      <CameraPreview isLive={isCapturing} style={styles.preview} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Ellipse
            cx={50}
            cy={46}
            rx={26}
            ry={33}
            fill="none"
            stroke={colors.onSolid}
            strokeWidth={1}
            strokeDasharray="2.4 1.6"
          />
        </Svg>
      </View>
      <View aria-live="polite" style={styles.hint}>
        {faceCount !== null && <FaceHint faceCount={faceCount} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', inset: 0, borderRadius: radius.hero },
  hint: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LOUD_AUDIO_DBFS } from '../../services/proctoring/captureRules';
import type { DeviceCheck } from '../../services/proctoring/deviceCheck';
import { createThemedStyles, useBreakpoint } from '../../theme';

/** A bar lights above its level. */
const BAR_LEVELS_DBFS = [
  -65, -60, -55, -50, -45, -40, -35, -30, -25, -20, -15, -10,
];

/** The bars that would count as loud audio in an exam have another colour. */
export function LevelMeter({
  deviceCheck,
}: {
  deviceCheck: DeviceCheck;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useBreakpoint();
  const litBarCount = useStore(
    deviceCheck.store,
    state => BAR_LEVELS_DBFS.filter(level => state.levelDbfs > level).length,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('proctoring.levelLabel')}
      aria-valuemin={0}
      aria-valuemax={BAR_LEVELS_DBFS.length}
      aria-valuenow={litBarCount}
      style={[styles.meter, isCompact && styles.compactMeter]}
    >
      {BAR_LEVELS_DBFS.map((level, index) => (
        <View
          key={level}
          style={[
            styles.bar,
            index < litBarCount &&
              (level >= LOUD_AUDIO_DBFS ? styles.loudBar : styles.quietBar),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { width: 93, height: 18, flexDirection: 'row', gap: 3 },
  compactMeter: { width: 58, gap: 2 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.border },
  quietBar: { backgroundColor: colors.success },
  loudBar: { backgroundColor: colors.selectedBorder },
}));

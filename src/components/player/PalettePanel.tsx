import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Divider } from '../Divider';
import { CameraPreview } from '../proctoring/CameraPreview';
import { SelectionScrollView } from '../SelectionScrollView';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';

interface PalettePanelProps {
  position: 'side' | 'bottom';
  hasCamera?: boolean;
}

/** The palette of a window with room for it, beside or under the question. */
export function PalettePanel({
  position,
  hasCamera = false,
}: PalettePanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goToQuestion = useAttempt(state => state.goToQuestion);
  const isHorizontal = position === 'bottom';
  return (
    <View
      role="navigation"
      aria-label={t('attempt.palette.title')}
      style={[styles.panel, styles[position]]}
    >
      <View style={styles.summary}>
        {hasCamera && <CameraPreview style={styles.camera} />}
        <PaletteLegend isHorizontal={isHorizontal} />
        <Divider />
      </View>
      <SelectionScrollView contentContainerStyle={styles.grid}>
        <PaletteGrid isHorizontal={isHorizontal} onSelect={goToQuestion} />
      </SelectionScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderColor: colors.border, backgroundColor: colors.surface },
  side: { width: 344, paddingTop: spacing.xl, borderLeftWidth: 1 },
  bottom: { maxHeight: '32%', paddingTop: spacing.lg, borderTopWidth: 1 },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  camera: { height: 140, borderRadius: radius.control },
  grid: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));

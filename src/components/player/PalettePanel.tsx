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

/** The palette of a wide window, beside the question. */
export function PalettePanel({
  hasCamera,
}: {
  hasCamera: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goToQuestion = useAttempt(state => state.goToQuestion);
  return (
    <View
      role="navigation"
      aria-label={t('attempt.palette.title')}
      style={styles.panel}
    >
      <View style={styles.summary}>
        {hasCamera && <CameraPreview style={styles.camera} />}
        <PaletteLegend />
        <Divider />
      </View>
      <SelectionScrollView contentContainerStyle={styles.grid}>
        <PaletteGrid onSelect={goToQuestion} />
      </SelectionScrollView>
    </View>
  );
}

/** The palette of a portrait tablet, under the question. */
export function PaletteDock(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goToQuestion = useAttempt(state => state.goToQuestion);
  return (
    <View
      role="navigation"
      aria-label={t('attempt.palette.title')}
      style={styles.dock}
    >
      <View style={styles.dockLegend}>
        <PaletteLegend isHorizontal />
        <Divider />
      </View>
      <SelectionScrollView contentContainerStyle={styles.grid}>
        <PaletteGrid isHorizontal onSelect={goToQuestion} />
      </SelectionScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: 344,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  dock: {
    maxHeight: '32%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  dockLegend: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  camera: { height: 140, borderRadius: radius.control },
  grid: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));

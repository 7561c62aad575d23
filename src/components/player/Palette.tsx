import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import type { LocalAttempt } from '../../services/attempts/types';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { ModalControls } from '../AppModal';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { CameraPreview } from '../proctoring/CameraPreview';
import { SelectionScrollView } from '../SelectionScrollView';
import { Sheet } from '../Sheet';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';

interface PaletteSheetProps extends ModalControls {
  kind: LocalAttempt['kind'];
  onSubmit: () => void;
}

export function PaletteSheet({
  kind,
  onSubmit,
  isVisible,
  onClose,
}: PaletteSheetProps): ReactElement {
  const { t } = useTranslation();
  const goToQuestion = useAttempt(state => state.goToQuestion);
  const selectQuestion = useCallback(
    (index: number) => {
      goToQuestion(index);
      onClose();
    },
    [goToQuestion, onClose],
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('attempt.palette.title')}
      footer={
        <Button
          label={t(`attempt.submit.confirm.${kind}`)}
          variant="inverse"
          onPress={onSubmit}
        />
      }
    >
      <PaletteLegend />
      <Divider />
      <PaletteGrid onSelect={selectQuestion} />
    </Sheet>
  );
}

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
  camera: { height: 140, borderRadius: radius.control },
  grid: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));

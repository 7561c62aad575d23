import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import type { LocalAttempt } from '../../services/attempts/types';
import { sizes, useBreakpoint } from '../../theme';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';

interface PaletteButtonProps {
  kind: LocalAttempt['kind'];
  onSubmit: () => void;
}

/** Opens the palette in a sheet. A larger window always shows the palette. */
export function PaletteButton({
  kind,
  onSubmit,
}: PaletteButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { isWide, isPortraitTablet } = useBreakpoint();
  const [isOpen, setIsOpen] = useState(false);
  const goToQuestion = useAttempt(state => state.goToQuestion);
  const selectQuestion = useCallback(
    (index: number) => {
      goToQuestion(index);
      setIsOpen(false);
    },
    [goToQuestion],
  );

  function requestSubmit(): void {
    setIsOpen(false);
    onSubmit();
  }

  if (isWide || isPortraitTablet) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={LayoutGrid}
        label={t('attempt.palette.title')}
        variant="outlined"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('attempt.palette.title')}
        footer={
          <Button
            label={t(`attempt.submit.confirm.${kind}`)}
            variant="inverse"
            onPress={requestSubmit}
          />
        }
      >
        <PaletteLegend />
        <Divider />
        <PaletteGrid onSelect={selectQuestion} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.button },
});

import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import type { LocalAttempt } from '../../services/attempts/types';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { Overlay } from '../Overlay';
import { SheetPanel } from '../SheetPanel';
import { useIsTransitioning } from '../useIsTransitioning';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';

// Opening and closing must not wait for these.
const MemoizedPaletteLegend = memo(PaletteLegend);
const MemoizedPaletteGrid = memo(PaletteGrid);

interface PaletteSheetProps {
  kind: LocalAttempt['kind'];
  isVisible: boolean;
  onClose: () => void;
  onSubmit: () => void;
}

/** The palette of a phone, which slides over the question. */
export function PaletteSheet({
  kind,
  isVisible,
  onClose,
  onSubmit,
}: PaletteSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('attempt.palette.title');
  const isTransitioning = useIsTransitioning(isVisible);
  const isPresented = useDeferredValue(isVisible || isTransitioning);
  const goToQuestion = useAttempt(state => state.goToQuestion);
  const selectQuestion = useCallback(
    (index: number) => {
      goToQuestion(index);
      onClose();
    },
    [goToQuestion, onClose],
  );
  return (
    <Overlay label={title} isVisible={isVisible} onClose={onClose}>
      <SheetPanel
        title={title}
        revealKey={isVisible}
        onClose={onClose}
        footer={
          <Button
            label={t(`attempt.submit.confirm.${kind}`)}
            variant="inverse"
            onPress={onSubmit}
          />
        }
      >
        <MemoizedPaletteLegend />
        <Divider />
        <MemoizedPaletteGrid
          isPresented={isPresented}
          onSelect={selectQuestion}
        />
      </SheetPanel>
    </Overlay>
  );
}

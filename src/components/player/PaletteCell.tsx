import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { radius, sizes } from '../../theme';
import { AppText } from '../AppText';
import { useSelectionRef } from '../SelectionScrollView';
import { Touchable } from '../Touchable';
import { selectQuestionStatus } from './questionStatus';
import { StatusShape } from './StatusShape';

export const CELL_SIZE = sizes.touchTarget;

interface PaletteCellProps {
  questionId: string;
  index: number;
  left: number;
  top: number;
  onSelect: (index: number) => void;
  /** A prop, because mounting `useTranslation` in each of 200 cells is slow. */
  t: TFunction;
}

/** Subscribes to its own question, so that an answer re-renders one cell. */
function PaletteCell({
  questionId,
  index,
  left,
  top,
  onSelect,
  t,
}: PaletteCellProps): ReactElement {
  const status = useAttempt(state => selectQuestionStatus(state, questionId));
  const isCurrent = useAttempt(state => state.currentIndex === index);
  const selectionRef = useSelectionRef(isCurrent);
  return (
    <Touchable
      ref={selectionRef}
      aria-label={t('attempt.palette.cell', {
        number: index + 1,
        status: t(`attempt.palette.statuses.${status}`),
      })}
      aria-current={isCurrent ? 'step' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSelect(index)}
      style={[styles.cell, { left, top }]}
    >
      <StatusShape status={status} size={CELL_SIZE} isCurrent={isCurrent}>
        <AppText
          variant="label"
          color={status === 'notVisited' ? 'text' : 'onSolid'}
          maxFontSizeMultiplier={1.4}
        >
          {index + 1}
        </AppText>
      </StatusShape>
    </Touchable>
  );
}

export const MemoizedPaletteCell = memo(PaletteCell);

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderRadius: radius.control },
});

import type { TFunction } from 'i18next';
import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { useSelectionRef } from '../SelectionScrollView';
import { Touchable } from '../Touchable';
import { selectQuestionStatus } from './questionStatus';
import { StatusShape } from './StatusShape';

const CELL_SIZE = sizes.touchTarget;
const MIN_GAP = 10;
const BATCH_CELL_COUNT = 10;

interface PaletteGridProps {
  onSelect: (index: number) => void;
  /** Sets short sections side by side. */
  isHorizontal?: boolean;
}

interface PaletteEntry {
  questionId: string;
  index: number;
}

interface PaletteCellProps
  extends PaletteEntry, Pick<PaletteGridProps, 'onSelect'> {
  /** A prop, because mounting `useTranslation` in each of 200 cells is slow. */
  t: TFunction;
}

/** Subscribes to its own question, so that an answer re-renders one cell. */
function PaletteCell({
  questionId,
  index,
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
      style={styles.cell}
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

const MemoizedPaletteCell = memo(PaletteCell);

function groupBySection(
  questions: Schemas['Question'][],
): [string, PaletteEntry[]][] {
  const entriesBySection = new Map<string, PaletteEntry[]>();
  questions.forEach(({ id, section }, index) => {
    const entries = entriesBySection.get(section) ?? [];
    entries.push({ questionId: id, index });
    entriesBySection.set(section, entries);
  });
  return [...entriesBySection];
}

/** Returns the gap with which a full row of cells spans `width`. */
function calculateColumnGap(width: number): number {
  const columnCount = Math.floor((width + MIN_GAP) / (CELL_SIZE + MIN_GAP));
  return columnCount > 1
    ? Math.floor((width - columnCount * CELL_SIZE) / (columnCount - 1))
    : MIN_GAP;
}

/** Grows by a batch in each background render, so that a long paper's palette opens as fast as a short one's. */
function useRenderedCellCount(questionCount: number): number {
  const [cellCount, setCellCount] = useState(BATCH_CELL_COUNT);
  useEffect(() => {
    if (cellCount < questionCount) {
      startTransition(() => setCellCount(cellCount + BATCH_CELL_COUNT));
    }
  }, [cellCount, questionCount]);
  return cellCount;
}

export function PaletteGrid({
  onSelect,
  isHorizontal = false,
}: PaletteGridProps): ReactElement {
  const { t } = useTranslation();
  const questions = useAttempt(state => state.questions);
  const cellCount = useRenderedCellCount(questions.length);
  const [columnGap, setColumnGap] = useState(MIN_GAP);
  return (
    <View
      onLayout={event =>
        setColumnGap(calculateColumnGap(event.nativeEvent.layout.width))
      }
      style={[styles.sections, isHorizontal && styles.horizontalSections]}
    >
      {groupBySection(questions.slice(0, cellCount)).map(
        ([section, entries]) => (
          <View key={section} style={styles.section}>
            <AppText variant="label" headingLevel={3}>
              {translateExamText(section)}
            </AppText>
            <View style={[styles.cells, { columnGap }]}>
              {entries.map(entry => (
                <MemoizedPaletteCell
                  key={entry.questionId}
                  {...entry}
                  onSelect={onSelect}
                  t={t}
                />
              ))}
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  horizontalSections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
  },
  section: { maxWidth: '100%', gap: spacing.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { borderRadius: radius.control },
});

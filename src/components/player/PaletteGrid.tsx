import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import type { AttemptState } from '../../store/attemptStore';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { CELL_SIZE, MemoizedPaletteCell } from './PaletteCell';
import { useDeferredAttempt } from './useDeferredAttempt';

const MIN_COLUMN_WIDTH = CELL_SIZE + 10;
const ROW_HEIGHT = CELL_SIZE + spacing.md;
/** Cells this near the current question are always mounted. A presented grid adds the others in a background render. */
const MOUNTED_RADIUS = 12;

interface PaletteGridProps {
  onSelect: (index: number) => void;
  /** Sets short sections side by side. */
  isHorizontal?: boolean;
  isPresented?: boolean;
}

interface PaletteEntry {
  questionId: string;
  index: number;
}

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

function selectCurrentIndex(state: AttemptState): number {
  return state.currentIndex;
}

/** Each section has its final size from the start, so that no cell moves under a finger as others render. */
export function PaletteGrid({
  onSelect,
  isHorizontal = false,
  isPresented = true,
}: PaletteGridProps): ReactElement {
  const { t } = useTranslation();
  const questions = useAttempt(state => state.questions);
  const currentIndex = useDeferredAttempt(selectCurrentIndex);
  const hasAllCells = useDeferredValue(isPresented, false);
  const sheetContentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [width, setWidth] = useState(sheetContentWidth);
  // A full row spans the width.
  const gapCount = Math.max(
    1,
    Math.floor((width - CELL_SIZE) / MIN_COLUMN_WIDTH),
  );
  const columnCount = gapCount + 1;
  const columnWidth = Math.floor((width - CELL_SIZE) / gapCount);

  function renderCell(
    entry: PaletteEntry,
    indexInSection: number,
  ): ReactElement | null {
    if (!hasAllCells && Math.abs(entry.index - currentIndex) > MOUNTED_RADIUS) {
      return null;
    }
    return (
      <MemoizedPaletteCell
        key={entry.questionId}
        {...entry}
        left={(indexInSection % columnCount) * columnWidth}
        top={Math.floor(indexInSection / columnCount) * ROW_HEIGHT}
        onSelect={onSelect}
        t={t}
      />
    );
  }

  function renderSection([section, entries]: [
    string,
    PaletteEntry[],
  ]): ReactElement {
    const rowCount = Math.ceil(entries.length / columnCount);
    const usedColumnCount = Math.min(entries.length, columnCount);
    const size = {
      width: (usedColumnCount - 1) * columnWidth + CELL_SIZE,
      height: (rowCount - 1) * ROW_HEIGHT + CELL_SIZE,
    };
    return (
      <View key={section} style={styles.section}>
        <AppText variant="label" headingLevel={3}>
          {translateExamText(section)}
        </AppText>
        <View style={size}>{entries.map(renderCell)}</View>
      </View>
    );
  }

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.sections, isHorizontal && styles.horizontalSections]}
    >
      {groupBySection(questions).map(renderSection)}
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
});

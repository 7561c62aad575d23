import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import type { Schemas } from '../../services/api';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { selectQuestionStatus } from './questionStatus';
import { StatusShape } from './StatusShape';

const CELL_SIZE = sizes.touchTarget;
const MIN_GAP = 10;

interface PaletteGridProps {
  onSelect: (index: number) => void;
}

interface PaletteEntry {
  questionId: string;
  index: number;
}

/** Subscribes to its own question, so that an answer re-renders one cell. */
function PaletteCell({
  questionId,
  index,
  onSelect,
}: PaletteEntry & PaletteGridProps): ReactElement {
  const { t } = useTranslation();
  const status = useAttempt(state => selectQuestionStatus(state, questionId));
  const isCurrent = useAttempt(state => state.currentIndex === index);
  return (
    <Touchable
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

export function PaletteGrid({ onSelect }: PaletteGridProps): ReactElement {
  const questions = useAttempt(state => state.questions);
  const [columnGap, setColumnGap] = useState(MIN_GAP);
  return (
    <View
      onLayout={event =>
        setColumnGap(calculateColumnGap(event.nativeEvent.layout.width))
      }
      style={styles.sections}
    >
      {groupBySection(questions).map(([section, entries]) => (
        <View key={section} style={styles.section}>
          <AppText variant="label" headingLevel={3}>
            {section}
          </AppText>
          <View style={[styles.cells, { columnGap }]}>
            {entries.map(entry => (
              <MemoizedPaletteCell
                key={entry.questionId}
                {...entry}
                onSelect={onSelect}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  section: { gap: spacing.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { borderRadius: radius.control },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useTheme, type TextVariant } from '../../theme';
import {
  groupIntoLines,
  splitSegments,
  type Segment,
  type Word,
} from '../../utils/richText';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { InlineFormula } from './InlineFormula';

const NO_BREAK_SPACE = '\u00A0';

interface RichTextProps {
  text: string;
  formulas: Schemas['Formulas'];
  variant: TextVariant;
}

function getSegmentText(segment: Segment): string {
  return segment.kind === 'text' ? segment.text : segment.tex;
}

/**
 * Each word is a flex item, because a phone's `Text` neither grows a line
 * around a tall inline view nor lets one extend below the baseline.
 */
function WordFlow({ text, formulas, variant }: RichTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fontSize =
    useTheme().typography[variant].fontSize *
    Math.min(fontScale, MAX_FONT_SCALE);

  function renderSegment(segment: Segment, index: number): ReactElement {
    const formula = segment.kind === 'formula' && formulas[segment.tex];
    if (formula) {
      return (
        <InlineFormula
          key={index}
          tex={segment.tex}
          formula={formula}
          fontSize={fontSize}
        />
      );
    }
    // A phone excludes a trailing ordinary space from a text's width.
    return (
      <AppText key={index} variant={variant} style={styles.text}>
        {getSegmentText(segment).replace(/ +$/, NO_BREAK_SPACE)}
      </AppText>
    );
  }

  function renderWord(word: Word, index: number): ReactElement {
    const [firstSegment] = word;
    if (firstSegment && word.length === 1) {
      return renderSegment(firstSegment, index);
    }
    return (
      <View key={index} style={styles.word}>
        {word.map(renderSegment)}
      </View>
    );
  }

  return (
    <View accessible>
      {groupIntoLines(splitSegments(text)).map((words, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {words.map(renderWord)}
        </View>
      ))}
    </View>
  );
}

/** Text with TeX between dollar signs, drawn from `formulas`. */
export const RichText = memo((props: RichTextProps): ReactElement => {
  const segments = splitSegments(props.text);
  if (segments.some(segment => segment.kind === 'formula')) {
    return <WordFlow {...props} />;
  }
  return (
    <AppText variant={props.variant}>
      {segments.map(getSegmentText).join('')}
    </AppText>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
  word: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline' },
  text: { maxWidth: '100%' },
});

import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useTheme, type TextVariant } from '../../theme';
import {
  groupIntoLines,
  splitSegments,
  type Segment,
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
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const fontSize =
    useTheme().typography[variant].fontSize *
    Math.min(fontScale, MAX_FONT_SCALE);

  function renderSegment(segment: Segment, index: number): ReactElement {
    const formula = segment.kind === 'formula' && formulas[segment.tex];
    if (formula) {
      // One em is left for the punctuation that follows the formula.
      return (
        <InlineFormula
          key={index}
          tex={segment.tex}
          formula={formula}
          fontSize={fontSize}
          maxWidth={width - fontSize}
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

  return (
    <View
      accessible
      onLayout={event =>
        setWidth(event.nativeEvent.layout.width || windowWidth)
      }
    >
      {groupIntoLines(splitSegments(text)).map((words, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {words.map((word, wordIndex) => (
            <View key={wordIndex} style={styles.word}>
              {word.map(renderSegment)}
            </View>
          ))}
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
  text: { flexShrink: 1 },
});

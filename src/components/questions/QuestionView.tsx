import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api';
import {
  createThemedStyles,
  radius,
  spacing,
  useBreakpoint,
} from '../../theme';
import { ImageZoomButton } from './ImageZoomButton';
import { OptionButton, type OptionState } from './OptionButton';
import { PaperImage } from './PaperImage';
import { RichText } from './RichText';
import { useTextVariants } from './textVariants';

const MAX_IMAGE_HEIGHT = 260;
const MAX_SHORT_OPTION_LENGTH = 48;
/** In a shorter window, a full-size figure pushes all but the first option out of view. */
const SHORT_WINDOW = {
  height: 700,
  maxImageHeight: 144,
  maxHalfWidthOptionLength: 5,
};

export type QuestionContent = Pick<
  Schemas['Question'],
  'text' | 'image' | 'options' | 'optionImages'
>;

interface QuestionViewProps {
  question: QuestionContent;
  formulas: Schemas['Formulas'];
  classLevel: number;
  chosenIndex: number | null;
  /** Reveals the key: these options show as correct, and another chosen one as wrong. */
  correctIndexes?: number[];
  /** Without it, the options are read-only. */
  onChoose?: (index: number) => void;
}

export function QuestionView({
  question,
  formulas,
  classLevel,
  chosenIndex,
  correctIndexes,
  onChoose,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isMedium, isPortraitTablet } = useBreakpoint();
  const isShortWindow =
    useWindowDimensions().height < SHORT_WINDOW.height && !isMedium;
  const variants = useTextVariants(classLevel);
  const hasOnlyImageOptions = question.options.every(option => option === '');
  const hasShortOptions = question.options.every(
    option => option.length <= MAX_SHORT_OPTION_LENGTH,
  );
  // TeX sets the digits of an inline fraction at 70% of the text's size.
  const hasFractionOptions =
    hasShortOptions &&
    question.options.some(option => option.includes('\\frac'));
  const fitsOptionsUnderFigure =
    isShortWindow &&
    !isCompact &&
    question.image !== null &&
    question.options.every(
      option => option.length <= SHORT_WINDOW.maxHalfWidthOptionLength,
    );
  const hasSpareHeight = isPortraitTablet && question.image === null;
  const hasTwoColumns =
    hasOnlyImageOptions ||
    fitsOptionsUnderFigure ||
    (isMedium && hasShortOptions && !hasSpareHeight);

  function getOptionState(index: number): OptionState {
    if (correctIndexes?.includes(index)) {
      return 'correct';
    }
    if (index !== chosenIndex) {
      return 'idle';
    }
    return correctIndexes ? 'wrong' : 'selected';
  }

  return (
    <View style={styles.question}>
      <RichText
        text={question.text}
        formulas={formulas}
        variant={variants.question}
      />
      {question.image && (
        <View style={styles.imageCard}>
          <PaperImage
            image={question.image}
            maxHeight={
              isShortWindow ? SHORT_WINDOW.maxImageHeight : MAX_IMAGE_HEIGHT
            }
          />
          <ImageZoomButton
            image={question.image}
            label={t('questions.zoomImage')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View
        role="radiogroup"
        aria-label={t('questions.options')}
        style={styles.options}
      >
        {question.options.map((option, index) => (
          <View
            key={index}
            style={[styles.cell, hasTwoColumns && styles.halfCell]}
          >
            <OptionButton
              index={index}
              text={option}
              image={question.optionImages[index] ?? null}
              formulas={formulas}
              variant={hasFractionOptions ? 'largeOption' : variants.option}
              state={getOptionState(index)}
              isChosen={index === chosenIndex}
              onChoose={onChoose}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: { gap: spacing.md },
  imageCard: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.imageBackground,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '100%', padding: spacing.xs },
  halfCell: { width: '50%' },
}));

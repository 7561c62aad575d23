import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import {
  radius,
  sizes,
  spacing,
  useTheme,
  type ColorName,
  type Colors,
  type TextVariant,
} from '../../theme';
import { getSpokenText } from '../../utils/spokenText';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { ImageZoomButton } from './ImageZoomButton';
import { PaperImage } from './PaperImage';
import { RichText } from './RichText';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E'];

const MAX_IMAGE_HEIGHT = 140;

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

interface OptionColors {
  border: string;
  background: string;
  disc: string;
  letter: ColorName;
}

function getOptionColors(state: OptionState, colors: Colors): OptionColors {
  const { tones, solid } = colors;
  const colorsByState: Record<OptionState, OptionColors> = {
    idle: {
      border: colors.border,
      background: colors.surface,
      disc: colors.mutedSurface,
      letter: 'text',
    },
    selected: {
      border: colors.selectedBorder,
      background: colors.selectedSurface,
      disc: colors.primary,
      letter: 'onPrimary',
    },
    correct: {
      border: solid.green,
      background: tones.success.background,
      disc: solid.green,
      letter: 'onSolid',
    },
    wrong: {
      border: solid.red,
      background: tones.error.background,
      disc: solid.red,
      letter: 'onSolid',
    },
  };
  return colorsByState[state];
}

interface OptionButtonProps {
  index: number;
  text: string;
  image: Schemas['QuestionImage'] | null;
  formulas: Schemas['Formulas'];
  variant: TextVariant;
  state: OptionState;
  isChosen: boolean;
  onChoose?: (index: number) => void;
}

export const OptionButton = memo(
  ({
    index,
    text,
    image,
    formulas,
    variant,
    state,
    isChosen,
    onChoose,
  }: OptionButtonProps): ReactElement => {
    const { t } = useTranslation();
    const optionColors = getOptionColors(state, useTheme().colors);
    const letter = OPTION_LETTERS[index];
    const verdict =
      state === 'correct' || state === 'wrong'
        ? t(`questions.verdicts.${state}`)
        : undefined;
    const spokenText = useMemo(() => getSpokenText(text), [text]);
    const description = [spokenText, image?.description, verdict]
      .filter(Boolean)
      .join(', ');
    return (
      <View style={styles.container}>
        <Touchable
          role="radio"
          aria-label={`${letter}. ${description}`}
          aria-checked={isChosen}
          disabled={!onChoose}
          onPress={() => onChoose?.(index)}
          style={[
            styles.option,
            state !== 'idle' && styles.emphasizedOption,
            {
              borderColor: optionColors.border,
              backgroundColor: optionColors.background,
            },
          ]}
        >
          <View style={[styles.row, image && styles.rowBesideZoomButton]}>
            <View style={[styles.disc, { backgroundColor: optionColors.disc }]}>
              <AppText
                variant="label"
                color={optionColors.letter}
                maxFontSizeMultiplier={1.3}
              >
                {letter}
              </AppText>
            </View>
            <View aria-hidden style={styles.text}>
              <RichText text={text} formulas={formulas} variant={variant} />
            </View>
            {!image && verdict && (
              <AppText
                variant="smallLabel"
                color={state === 'correct' ? 'success' : 'error'}
                align="right"
                style={styles.verdict}
              >
                {verdict}
              </AppText>
            )}
          </View>
          {image && <PaperImage image={image} maxHeight={MAX_IMAGE_HEIGHT} />}
          {image && verdict && (
            <AppText
              variant="smallLabel"
              color={state === 'correct' ? 'success' : 'error'}
            >
              {verdict}
            </AppText>
          )}
        </Touchable>
        {image && (
          <ImageZoomButton
            image={image}
            label={t('questions.zoomOption', { letter })}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  option: {
    flexGrow: 1,
    minHeight: sizes.option,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // The padding shrinks as the border grows, so that the content does not move.
  emphasizedOption: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 2,
  },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rowBesideZoomButton: { marginRight: spacing.xxl },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
  verdict: { maxWidth: '36%' },
});

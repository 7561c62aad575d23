import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, sizes, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { OUTCOME_APPEARANCES, type Outcome } from './outcomeAppearance';

interface OutcomeGridProps {
  questions: { id: string; number: number; outcome: Outcome }[];
  maxColumnCount?: number;
  currentQuestionId?: string;
  onSelect: (questionId: string) => void;
}

export function OutcomeGrid({
  questions,
  maxColumnCount = 10,
  currentQuestionId,
  onSelect,
}: OutcomeGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Columns
      minColumnWidth={sizes.touchTarget}
      maxColumnCount={maxColumnCount}
      gap={6}
    >
      {questions.map(({ id, number, outcome }) => {
        const { tone, icon } = OUTCOME_APPEARANCES[outcome];
        const { foreground, background } = colors.tones[tone];
        return (
          <Touchable
            key={id}
            aria-label={t('results.review.tileLabel', {
              number,
              outcome: t(`results.review.outcomes.${outcome}`),
            })}
            onPress={() => onSelect(id)}
            style={[
              styles.tile,
              {
                backgroundColor: background,
                borderColor:
                  id === currentQuestionId ? colors.text : background,
              },
            ]}
          >
            <AppText variant="smallLabel" style={{ color: foreground }}>
              {number}
            </AppText>
            <Icon icon={icon} size={14} color={foreground} />
          </Touchable>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
  },
});

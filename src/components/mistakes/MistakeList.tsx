import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { countMistakes } from '../../services/results/practiceAnswers';
import { spacing, useBreakpoint, useTheme } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ExamIcon } from '../ExamIcon';
import { HeroCard } from '../HeroCard';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

interface MistakeListProps {
  mistakeSets: Schemas['MistakeSet'][];
  /** Without `attemptId`, practises every set. */
  onPractise: (attemptId?: string) => void;
}

function MistakeSetRow({
  mistakeSet,
  onPress,
}: {
  mistakeSet: Schemas['MistakeSet'];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, examTitle, examCode, takenAt, questionIds } = mistakeSet;
  const title = translateExamText(mistakeSet.title);
  const category =
    kind === 'mock' ? translateExamText(examTitle) : t('results.progress.exam');
  const subtitle = `${category} · ${formatShortDate(takenAt)}`;
  const countText = t('results.mistakes.count', { count: questionIds.length });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${countText}`}
      leading={<ExamIcon examCode={examCode} />}
      trailing={
        <Badge
          label={String(questionIds.length)}
          tone="warning"
          icon={RotateCcw}
        />
      }
      onPress={onPress}
    />
  );
}

export function MistakeList({
  mistakeSets,
  onPractise,
}: MistakeListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMedium } = useBreakpoint();
  return (
    <>
      <HeroCard style={[styles.hero, isMedium && styles.wideHero]}>
        <View style={styles.summary}>
          <IconTile
            icon={RotateCcw}
            size={56}
            foreground={colors.heroFigure}
            background={colors.heroSurface}
            isRound
          />
          <View style={styles.text}>
            <AppText variant="heading" color="onHero" headingLevel={2}>
              {t('results.mistakes.count', {
                count: countMistakes(mistakeSets),
              })}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary">
              {t('results.mistakes.explanation')}
            </AppText>
          </View>
        </View>
        <Button
          label={t('results.mistakes.practiseAll')}
          onPress={onPractise}
        />
      </HeroCard>
      <SectionHeader title={t('results.mistakes.byTest')} />
      <ListCard>
        {mistakeSets.map(mistakeSet => (
          <MistakeSetRow
            key={mistakeSet.attemptId}
            mistakeSet={mistakeSet}
            onPress={() => onPractise(mistakeSet.attemptId)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg },
  wideHero: { flexDirection: 'row', alignItems: 'center', padding: spacing.xl },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});

import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExamIcon } from '../../components/ExamIcon';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useMistakeSets } from '../../hooks/queries/useMistakes';
import { translateExamText } from '../../i18n/examText';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { countMistakes } from '../../services/results/practiceAnswers';
import { spacing, useBreakpoint, useTheme } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';

interface MistakeListProps {
  mistakeSets: Schemas['MistakeSet'][];
  /** Without `attemptId`, practises every set. */
  onPractise: (attemptId?: string) => void;
}

function MistakeList({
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
        {mistakeSets.map(
          ({
            attemptId,
            kind,
            title,
            examTitle,
            examCode,
            takenAt,
            questionIds,
          }) => {
            const subtitle = `${kind === 'mock' ? translateExamText(examTitle) : t('results.progress.exam')} · ${formatShortDate(takenAt)}`;
            return (
              <ListRow
                key={attemptId}
                title={translateExamText(title)}
                subtitle={subtitle}
                accessibilityLabel={`${translateExamText(title)}, ${subtitle}, ${t('results.mistakes.count', { count: questionIds.length })}`}
                leading={<ExamIcon examCode={examCode} />}
                trailing={
                  <Badge
                    label={String(questionIds.length)}
                    tone="warning"
                    icon={RotateCcw}
                  />
                }
                onPress={() => onPractise(attemptId)}
              />
            );
          },
        )}
      </ListCard>
    </>
  );
}

export function MistakesScreen({
  route,
  navigation,
}: RootScreenProps<'Mistakes'>): ReactElement {
  const { t } = useTranslation();
  const examId = route.params?.examId;
  const query = useMistakeSets(examId);
  const skeleton = (
    <>
      <Skeleton height={160} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen
      title={t('navigation.titles.Mistakes')}
      width="reading"
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {mistakeSets =>
          mistakeSets.length > 0 ? (
            <MistakeList
              mistakeSets={mistakeSets}
              onPractise={attemptId =>
                navigation.navigate('MistakePractice', { examId, attemptId })
              }
            />
          ) : (
            <EmptyState
              icon={Check}
              badgeColor="green"
              title={t('results.mistakes.emptyTitle')}
              message={t('results.mistakes.emptyMessage')}
              action={{
                label: t('results.list.startPractice'),
                onPress: () =>
                  navigation.popTo('Tabs', {
                    screen: 'Practice',
                    params: { examId },
                  }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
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

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { EmptyState } from '../EmptyState';
import { KeyboardShortcuts } from '../player/KeyboardShortcuts';
import { SwipeView } from '../questions/SwipeView';
import { CardHeader } from '../results/CardHeader';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';
import { numberQuestions, type NumberedQuestion } from './numberedQuestions';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';
import { OutcomeGrid } from './OutcomeGrid';
import { ReviewedQuestion } from './ReviewedQuestion';

const FILTERS = ['all', 'wrong', 'skipped', 'marked'] as const;

type ReviewFilter = (typeof FILTERS)[number];

function filterQuestions(
  questions: NumberedQuestion[],
  filter: ReviewFilter,
): NumberedQuestion[] {
  return questions.filter(
    ({ outcome, markedForReview }) =>
      filter === 'all' ||
      (filter === 'marked' ? markedForReview : outcome === filter),
  );
}

interface QuestionReviewProps {
  stats: Schemas['ResultStats'];
  initialQuestionId?: string;
}

/** A whole screen: one reviewed question at a time, within the chosen filter. */
export function QuestionReview({
  stats,
  initialQuestionId,
}: QuestionReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText, isMedium, isWide } = useBreakpoint();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [questionId, setQuestionId] = useState(initialQuestionId);
  const allQuestions = numberQuestions(stats);
  const questions = filterQuestions(allQuestions, filter);
  const index = Math.max(
    0,
    questions.findIndex(({ id }) => id === questionId),
  );
  const question = questions[index];
  const isLast = index === questions.length - 1;

  const moveSelection = (offset: number): void =>
    setQuestionId((questions[index + offset] ?? question)?.id);

  function selectFilter(nextFilter: ReviewFilter): void {
    setFilter(nextFilter);
    setQuestionId(undefined);
  }

  const header = (
    <View>
      <TitleBar
        title={
          question
            ? t('questions.position', {
                number: question.number,
                total: allQuestions.length,
              })
            : t('results.review.title')
        }
        headerRight={
          question && (
            <Badge
              label={t(`results.review.outcomes.${question.outcome}`)}
              {...OUTCOME_APPEARANCES[question.outcome]}
            />
          )
        }
      />
      <ChipGroup
        label={t('results.review.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`results.review.filters.${value}`, {
            total: filterQuestions(allQuestions, value).length,
          }),
        }))}
        value={filter}
        onChange={selectFilter}
        isScrollable
      />
    </View>
  );

  if (!question) {
    return (
      <Screen header={header} background="plain">
        <EmptyState
          icon={Check}
          badgeColor="green"
          title={t(`results.review.empty.${filter}`)}
          action={{
            label: t('results.review.seeAllLabel'),
            onPress: () => selectFilter('all'),
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label={t('common.previous')}
        variant="secondary"
        icon={hasLargeText ? undefined : ChevronLeft}
        isDisabled={index === 0}
        onPress={() => moveSelection(-1)}
        style={styles.button}
      />
      <Button
        label={t(isLast ? 'common.done' : 'common.next')}
        trailingIcon={isLast || hasLargeText ? undefined : ChevronRight}
        onPress={isLast ? navigation.goBack : () => moveSelection(1)}
        style={styles.button}
      />
    </View>
  );
  return (
    <Screen
      header={header}
      footer={footer}
      footerWidth="wide"
      background="plain"
      contentKey={question.id}
    >
      <KeyboardShortcuts
        actions={{
          ArrowLeft: () => moveSelection(-1),
          ArrowRight: () => moveSelection(1),
        }}
      />
      <View style={[styles.content, isWide && styles.columns]}>
        <View style={isWide ? styles.mainColumn : styles.content}>
          <SwipeView onSwipe={moveSelection}>
            <ReviewedQuestion stats={stats} question={question} />
          </SwipeView>
        </View>
        {isMedium && (
          <Card style={isWide && styles.sideColumn}>
            <CardHeader title={t('results.review.title')} />
            <OutcomeGrid
              questions={questions}
              currentQuestionId={question.id}
              onSelect={setQuestionId}
            />
          </Card>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  button: { flex: 1, maxWidth: 200 },
  content: { flexGrow: 1, gap: spacing.xl },
  columns: { flexDirection: 'row' },
  mainColumn: { flex: 1 },
  sideColumn: { width: 260, alignSelf: 'flex-start' },
});

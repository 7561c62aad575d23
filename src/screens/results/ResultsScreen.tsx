import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { ListCardSegment } from '../../components/ListCardSegment';
import { QueryView } from '../../components/QueryView';
import { ExamResultCard } from '../../components/results/ExamResultCard';
import { MockResultRow } from '../../components/results/MockResultRow';
import { ProgressSection } from '../../components/results/ProgressSection';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { combineQueries } from '../../hooks/queries/combineQueries';
import {
  useExamResults,
  useMockResults,
  useProgress,
} from '../../hooks/queries/useResults';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ResultsScreen({
  navigation,
}: TabScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const mocksQuery = useMockResults();
  const query = combineQueries({
    exams: useExamResults(),
    mocks: mocksQuery,
    progress: useProgress(),
  });

  const skeleton = (
    <>
      <Skeleton height={260} />
      <ListSkeleton />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={ChartColumn}
      title={t('results.list.emptyTitle')}
      message={t('results.list.emptyMessage')}
      action={{
        label: t('results.list.startPractice'),
        onPress: () => navigation.navigate('Practice'),
      }}
    />
  );

  return (
    <Screen
      title={t('navigation.titles.Results')}
      isScrollable={false}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {({ exams, mocks, progress }) => (
          <ScreenList
            data={mocks}
            renderItem={({ item, index }) => (
              <ListCardSegment index={index} rowCount={mocks.length}>
                <MockResultRow result={item} />
              </ListCardSegment>
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                {exams.length > 0 && (
                  <>
                    <SectionHeader title={t('results.list.exams')} />
                    <Columns
                      minColumnWidth={300}
                      maxColumnCount={3}
                      gap={spacing.md}
                    >
                      {exams.map(result => (
                        <ExamResultCard key={result.id} result={result} />
                      ))}
                    </Columns>
                  </>
                )}
                <ProgressSection exams={progress} />
                {mocks.length > 0 && (
                  <SectionHeader title={t('results.list.mocks')} />
                )}
              </View>
            }
            ListEmptyComponent={exams.length === 0 ? emptyState : null}
            onEndReached={() =>
              mocksQuery.hasNextPage &&
              mocksQuery.fetchNextPage({ cancelRefetch: false })
            }
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
});

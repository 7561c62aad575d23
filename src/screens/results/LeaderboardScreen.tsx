import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { HeroCard } from '../../components/HeroCard';
import { LeaderboardList } from '../../components/leaderboard/LeaderboardList';
import { LeaderboardRow } from '../../components/leaderboard/LeaderboardRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import {
  useLeaderboard,
  type LeaderboardScope,
} from '../../hooks/queries/useLeaderboard';
import { useActiveStudent } from '../../hooks/useAccount';
import { translateExamText } from '../../i18n/examText';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { formatState } from '../../utils/indianStates';

export function LeaderboardScreen({
  route,
}: RootScreenProps<'Leaderboard'>): ReactElement {
  const { t } = useTranslation();
  const student = useActiveStudent();
  const [scope, setScope] = useState<LeaderboardScope>('national');
  const query = useLeaderboard(route.params.sessionId, scope);
  const leaderboard = query.data;
  const { classLevel, state } = leaderboard ?? student;

  const pinnedRow = leaderboard?.ownEntry && (
    <HeroCard style={styles.pinnedRow}>
      <LeaderboardRow
        entry={leaderboard.ownEntry}
        maxScore={leaderboard.maxScore}
        pinnedSubtitle={t('results.leaderboard.cohortSize', {
          count: leaderboard.cohortSize,
          total: formatNumber(leaderboard.cohortSize),
        })}
      />
    </HeroCard>
  );
  const skeleton = (
    <>
      <Skeleton height={220} />
      <ListSkeleton rowCount={4} />
    </>
  );

  return (
    <Screen
      title={t('results.leaderboard.title', { classLevel })}
      width="reading"
      isScrollable={false}
      footer={pinnedRow}
      footerWidth="reading"
      onRefresh={query.refetch}
      contentStyle={styles.content}
    >
      <View style={styles.scopeRow}>
        <ChipGroup
          label={t('results.leaderboard.scopeLabel')}
          options={[
            { value: 'national', label: t('results.leaderboard.india') },
            { value: 'state', label: formatState(state) },
          ]}
          value={scope}
          onChange={setScope}
          style={styles.chips}
        />
        <AppText variant="smallLabel" color="secondaryText">
          {leaderboard && translateExamText(leaderboard.examTitle)}
        </AppText>
      </View>
      <QueryView query={query} skeleton={skeleton}>
        {loaded => (
          <LeaderboardList
            key={scope}
            leaderboard={loaded}
            onEndReached={() =>
              query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  scopeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  chips: { flexShrink: 1 },
  pinnedRow: { paddingVertical: 2 },
});

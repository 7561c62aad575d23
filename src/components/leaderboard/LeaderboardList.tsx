import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { formatScore } from '../../utils/formatResult';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { ListCardSegment } from '../ListCardSegment';
import { ScreenList } from '../ScreenList';
import { selectPodiumEntries } from './entryPresentation';
import { JointFirstCard } from './JointFirstCard';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium } from './Podium';

interface LeaderboardListProps {
  leaderboard: Schemas['Leaderboard'];
  onEndReached: () => void;
}

export function LeaderboardList({
  leaderboard: { items, maxScore, firstRankCount },
  onEndReached,
}: LeaderboardListProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();
  const [topEntry] = items;
  if (!topEntry) {
    return (
      <EmptyState
        icon={Trophy}
        title={t('results.leaderboard.emptyTitle')}
        message={t('results.leaderboard.emptyMessage')}
      />
    );
  }
  const podiumEntries = hasLargeText ? [] : selectPodiumEntries(items);
  const rows = items.slice(podiumEntries.length);
  const header =
    podiumEntries.length > 0 ? (
      <Podium entries={podiumEntries} maxScore={maxScore} />
    ) : (
      firstRankCount > 1 && (
        <JointFirstCard
          studentCount={firstRankCount}
          scoreText={formatScore(topEntry.score, maxScore)}
        />
      )
    );

  return (
    <ScreenList
      data={rows}
      keyExtractor={entry => String(entry.position)}
      renderItem={({ item, index }) => (
        <ListCardSegment
          index={index}
          rowCount={rows.length}
          isHighlighted={item.isOwn}
        >
          <LeaderboardRow entry={item} maxScore={maxScore} />
        </ListCardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.note}
        >
          {t('results.leaderboard.nameNote')}
        </AppText>
      }
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.md },
  note: { marginTop: spacing.md },
});

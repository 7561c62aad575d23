import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLatestToppers } from '../../hooks/queries/useLeaderboard';
import { translateExamText } from '../../i18n/examText';
import { spacing, useTheme } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { Gradient } from '../Gradient';
import { SectionHeader } from '../SectionHeader';
import { EntryAvatar } from './EntryAvatar';
import { describeEntry, getMetal, type EntryProps } from './entryPresentation';

function MedallistCard({
  entry,
  maxScore,
  onPress,
}: EntryProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, state, rank, score, accessibilityLabel } = describeEntry({
    entry,
    maxScore,
  });
  const metal = getMetal(entry) ?? 'bronze';
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={styles.card}
    >
      <Gradient
        colors={[colors.medal[metal], colors.medalTint[metal]]}
        direction="diagonal"
        style={styles.band}
      >
        <AppText variant="smallLabel" color="onPrimary" align="center">
          {t('results.leaderboard.rank', { rank })}
        </AppText>
      </Gradient>
      <View style={styles.avatar}>
        <EntryAvatar entry={entry} size={48} />
      </View>
      <View style={styles.names}>
        <AppText variant="smallLabel" align="center">
          {name}
        </AppText>
        {state ? (
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={2}
          >
            {state}
          </AppText>
        ) : null}
      </View>
      <AppText variant="label" align="center">
        {score}
      </AppText>
    </Card>
  );
}

/** The first three of the latest leaderboard of the student's class. Renders nothing until there is one. */
export function LatestToppers(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaderboard = useLatestToppers().data?.leaderboard;
  if (!leaderboard?.items.length) {
    return null;
  }
  const { sessionId, examTitle, classLevel, firstRankCount, items, maxScore } =
    leaderboard;
  const openLeaderboard = (): void =>
    navigation.navigate('Leaderboard', { sessionId });
  const detail =
    firstRankCount > items.length
      ? t('results.leaderboard.jointFirst', {
          total: formatNumber(firstRankCount),
        })
      : t('common.classLevel', { classLevel });

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader
          title={t('results.leaderboard.latestToppers')}
          action={{
            label: t('common.seeAll'),
            accessibilityLabel: t('results.leaderboard.seeAllLabel'),
            onPress: openLeaderboard,
          }}
        />
        <AppText
          variant="caption"
          color="secondaryText"
        >{`${translateExamText(examTitle)} · ${detail}`}</AppText>
      </View>
      <Columns minColumnWidth={88} maxColumnCount={3} gap={spacing.sm}>
        {items.map(entry => (
          <MedallistCard
            key={entry.position}
            entry={entry}
            maxScore={maxScore}
            onPress={openLeaderboard}
          />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: {
    flexGrow: 1,
    gap: 6,
    padding: 0,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  band: { paddingTop: spacing.sm, paddingBottom: 30 },
  avatar: { alignItems: 'center', marginTop: -30 },
  names: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

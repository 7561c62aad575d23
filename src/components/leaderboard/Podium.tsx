import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { EntryAvatar } from './EntryAvatar';
import { describeEntry, getMetal, type EntryProps } from './entryPresentation';

const STEP_HEIGHTS = { gold: 104, silver: 80, bronze: 66 };

function PodiumStep({ entry, maxScore }: EntryProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { name, state, rank, score, accessibilityLabel } = describeEntry({
    entry,
    maxScore,
  });
  const metal = getMetal(entry) ?? 'bronze';
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={styles.column}
    >
      <View style={styles.avatar}>
        {metal === 'gold' && (
          <Icon icon={Crown} size={28} color={colors.selectedBorder} />
        )}
        <EntryAvatar entry={entry} size={60} />
      </View>
      {/* One line per word at most, so that a long word is truncated instead of split. */}
      <View style={styles.name}>
        {name.split(' ').map((word, index) => (
          <AppText
            key={index}
            variant={state ? 'label' : 'smallLabel'}
            numberOfLines={1}
            style={styles.word}
          >
            {word}
          </AppText>
        ))}
      </View>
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
      <Gradient
        colors={[colors.medal[metal], colors.medalTint[metal]]}
        style={[styles.step, { minHeight: STEP_HEIGHTS[metal] }]}
      >
        <AppText variant="figure" color="onPrimary">
          {rank}
        </AppText>
        <AppText variant="smallLabel" color="onPrimary">
          {score}
        </AppText>
      </Gradient>
    </View>
  );
}

/** `entries` is in rank order. The first stands in the middle. */
export function Podium({
  entries,
  maxScore,
}: {
  entries: Schemas['LeaderboardEntry'][];
  maxScore: number;
}): ReactElement {
  const styles = useStyles();
  const [first, second, third] = entries;
  return (
    <View style={styles.podium}>
      {[second, first, third].map(
        entry =>
          entry && (
            <PodiumStep
              key={entry.position}
              entry={entry}
              maxScore={maxScore}
            />
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.medalRim.gold,
  },
  column: { flex: 1, maxWidth: 180 },
  avatar: { alignItems: 'center', gap: spacing.xs, marginBottom: 6 },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  word: { maxWidth: '100%' },
  step: {
    alignItems: 'center',
    marginTop: 6,
    paddingVertical: 10,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
}));

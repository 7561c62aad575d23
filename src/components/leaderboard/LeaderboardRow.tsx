import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useBreakpoint } from '../../theme';
import { AppText } from '../AppText';
import { EntryAvatar } from './EntryAvatar';
import { describeEntry, type EntryProps } from './entryPresentation';

interface LeaderboardRowProps extends EntryProps {
  /** Replaces the state, and colours the row for a `HeroCard`. */
  pinnedSubtitle?: string;
}

export function LeaderboardRow({
  pinnedSubtitle,
  ...entryProps
}: LeaderboardRowProps): ReactElement {
  const { name, state, rank, score, accessibilityLabel } =
    describeEntry(entryProps);
  const { hasLargeText } = useBreakpoint();
  const isPinned = pinnedSubtitle !== undefined;
  const subtitle = pinnedSubtitle ?? state;
  const color = isPinned ? 'onHero' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={
        isPinned
          ? `${accessibilityLabel}, ${pinnedSubtitle}`
          : accessibilityLabel
      }
      style={styles.row}
    >
      <AppText
        variant="label"
        color={isPinned ? 'heroFigure' : 'text'}
        style={styles.rank}
      >
        {rank}
      </AppText>
      {!hasLargeText && <EntryAvatar entry={entryProps.entry} size={38} />}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {name}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color={isPinned ? 'onHeroSecondary' : 'secondaryText'}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <AppText variant="label" color={color}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  rank: { minWidth: 22 },
  text: { flex: 1 },
});

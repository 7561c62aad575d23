import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveStudent } from '../../hooks/useAccount';
import type { Schemas } from '../../services/api';
import { radius, useTheme } from '../../theme';
import { Avatar } from '../Avatar';
import { IconTile } from '../IconTile';
import { getMetal } from './entryPresentation';

const RING_RATIO = 0.075;

/** An initial, or a figure for an unnamed student, in a ring of the medal's colour. */
export function EntryAvatar({
  entry,
  size,
}: {
  entry: Schemas['LeaderboardEntry'];
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const ownName = useActiveStudent().name;
  const name = entry.isOwn ? ownName : entry.name;
  const metal = getMetal(entry);
  const ringWidth = metal ? Math.round(size * RING_RATIO) : 0;
  const innerSize = size - 2 * ringWidth;
  return (
    <View
      style={[
        styles.ring,
        metal && { padding: ringWidth, backgroundColor: colors.medal[metal] },
      ]}
    >
      {name ? (
        <Avatar
          name={name}
          size={innerSize}
          variant={entry.isOwn ? 'primary' : 'muted'}
        />
      ) : (
        <IconTile
          icon={UserRound}
          size={innerSize}
          foreground={colors.secondaryText}
          background={colors.mutedSurface}
          isRound
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.pill },
});

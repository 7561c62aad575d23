import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../services/api';
import type { LocalAttempt } from '../../services/attempts/types';
import { createThemedStyles, sizes, spacing, useBreakpoint } from '../../theme';
import { AnswerProgress } from './AnswerProgress';
import { CurrentQuestion } from './CurrentQuestion';
import { PalettePanel } from './PalettePanel';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerShortcuts } from './PlayerShortcuts';
import { SaveAlerts } from './SaveAlerts';

interface PlayerContentProps {
  attempt: LocalAttempt;
  paper: Schemas['Paper'];
  onOpenPalette?: () => void;
  onSubmit: () => void;
}

/** The header, the question and the controls, with the palette where it fits. */
export function PlayerContent({
  attempt,
  paper,
  onOpenPalette,
  onSubmit,
}: PlayerContentProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isWide, isPortraitTablet } = useBreakpoint();
  const columnStyle = [
    styles.column,
    isPortraitTablet && styles.tabletColumn,
    isWide && styles.wideColumn,
  ];

  return (
    <View
      style={[
        styles.fill,
        { paddingTop: top, paddingRight: right, paddingLeft: left },
      ]}
    >
      <PlayerHeader
        attempt={attempt}
        classLevel={paper.classLevel}
        onSubmit={onSubmit}
      />
      <View style={styles.body}>
        <View style={styles.fill}>
          <View style={[columnStyle, styles.status]}>
            <SaveAlerts fallback={<AnswerProgress />} />
          </View>
          <CurrentQuestion paper={paper} contentStyle={columnStyle} />
          {isPortraitTablet && <PalettePanel position="bottom" />}
          <View
            style={[
              columnStyle,
              isWide ? styles.wideFooter : styles.footer,
              isPortraitTablet && styles.tabletFooter,
              { paddingBottom: bottom + spacing.md },
            ]}
          >
            <PlayerShortcuts onSubmit={onSubmit} />
            <PlayerControls onOpenPalette={onOpenPalette} onSubmit={onSubmit} />
          </View>
        </View>
        {isWide && (
          <PalettePanel position="side" hasCamera={attempt.proctored} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: 960,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  tabletColumn: { paddingHorizontal: spacing.xl },
  wideColumn: { paddingHorizontal: spacing.xxl },
  // As tall as the offline banner, so that a lost connection moves no option under a finger.
  status: {
    minHeight: sizes.banner,
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  footer: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabletFooter: { paddingTop: spacing.md },
  wideFooter: { gap: spacing.md, marginVertical: spacing.md },
}));

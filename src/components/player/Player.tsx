import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAttempt } from '../../hooks/useAttempt';
import { useScreenProtection } from '../../hooks/useScreenProtection';
import type { Schemas } from '../../services/api';
import type { LocalAttempt } from '../../services/attempts/types';
import { createThemedStyles, sizes, spacing, useBreakpoint } from '../../theme';
import { ExamProctoring } from '../proctoring/ExamProctoring';
import { AnswerProgress } from './AnswerProgress';
import { CurrentQuestion } from './CurrentQuestion';
import { ExamExitGuard, MockExitGuard } from './ExitGuards';
import { PalettePanel } from './PalettePanel';
import { PaletteSheet } from './PaletteSheet';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerShortcuts } from './PlayerShortcuts';
import { SaveAlerts } from './SaveAlerts';
import { SubmitDialog } from './SubmitDialog';

interface PlayerProps {
  attempt: LocalAttempt;
  paper: Schemas['Paper'];
}

interface PlayerContentProps extends PlayerProps {
  onOpenPalette?: () => void;
  onSubmit: () => void;
}

function PlayerContent({
  attempt,
  paper,
  onOpenPalette,
  onSubmit,
}: PlayerContentProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isWide, isPortraitTablet } = useBreakpoint();
  const columnStyle = [
    styles.column,
    isPortraitTablet && styles.tabletColumn,
    isWide && styles.wideColumn,
  ];

  return (
    <>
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
    </>
  );
}

// Opening the palette or the submit dialog must not wait for a render of the question.
const MemoizedPlayerContent = memo(PlayerContent);

/** Subscribes to neither the time nor the answers: each part reads what it shows. */
export function Player({ attempt, paper }: PlayerProps): ReactElement {
  const styles = useStyles();
  const { top, right, left } = useSafeAreaInsets();
  const submitAttempt = useAttempt(state => state.submitAttempt);
  const { isWide, isPortraitTablet } = useBreakpoint();
  const [dialogName, setDialogName] = useState<'palette' | 'submit' | null>(
    null,
  );
  const openPalette = useCallback(() => setDialogName('palette'), []);
  const requestSubmit = useCallback(() => setDialogName('submit'), []);
  const closeDialog = useCallback(() => setDialogName(null), []);
  const hasPaletteSheet = !isWide && !isPortraitTablet;
  const isPaletteOpen = dialogName === 'palette';
  // A rotation or a resize can replace the open sheet with a panel.
  if (isPaletteOpen && !hasPaletteSheet) {
    closeDialog();
  }
  useScreenProtection(attempt.kind === 'exam');

  return (
    <View role="main" style={styles.screen}>
      <View
        collapsable={false}
        aria-hidden={isPaletteOpen}
        inert={isPaletteOpen}
        style={[
          styles.fill,
          { paddingTop: top, paddingRight: right, paddingLeft: left },
        ]}
      >
        <MemoizedPlayerContent
          attempt={attempt}
          paper={paper}
          onOpenPalette={hasPaletteSheet ? openPalette : undefined}
          onSubmit={requestSubmit}
        />
      </View>
      {hasPaletteSheet && (
        <PaletteSheet
          isVisible={isPaletteOpen}
          kind={attempt.kind}
          onClose={closeDialog}
          onSubmit={requestSubmit}
        />
      )}
      <SubmitDialog
        isVisible={dialogName === 'submit'}
        onClose={closeDialog}
        kind={attempt.kind}
      />
      {attempt.kind === 'exam' ? (
        <ExamExitGuard attemptId={attempt.id} />
      ) : (
        <MockExitGuard />
      )}
      {attempt.proctored && (
        <ExamProctoring
          attemptId={attempt.id}
          backgroundCount={attempt.backgroundCount}
          onBackgroundLimit={() => submitAttempt('backgroundLimit')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.plainPage },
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

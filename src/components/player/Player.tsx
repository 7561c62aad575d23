import {
  memo,
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useScreenProtection } from '../../hooks/useScreenProtection';
import type { Schemas } from '../../services/api';
import type { LocalAttempt } from '../../services/attempts/types';
import { createThemedStyles, useBreakpoint } from '../../theme';
import { ExamProctoring } from '../proctoring/ExamProctoring';
import { ExamExitGuard, MockExitGuard } from './ExitGuards';
import { PaletteSheet } from './PaletteSheet';
import { PlayerContent } from './PlayerContent';
import { SubmitDialog } from './SubmitDialog';

interface PlayerProps {
  attempt: LocalAttempt;
  paper: Schemas['Paper'];
}

// Opening the palette or the submit dialog must not wait for a render of the question.
const MemoizedPlayerContent = memo(PlayerContent);

/** Holds the palette's state, so that opening it re-renders none of the player's dialogs. */
function ContentWithPalette({
  attempt,
  paper,
  onSubmit,
}: PlayerProps & { onSubmit: () => void }): ReactElement {
  const styles = useStyles();
  const { isWide, isPortraitTablet } = useBreakpoint();
  const hasSheet = !isWide && !isPortraitTablet;
  const [isOpen, setIsOpen] = useState(false);
  // In a browser `inert` restyles every descendant, so opening paints first.
  const hasOpened = useDeferredValue(isOpen);
  const openPalette = useCallback(() => setIsOpen(true), []);
  const closePalette = useCallback(() => setIsOpen(false), []);
  // A rotation or a resize can replace the open sheet with a panel.
  if (isOpen && !hasSheet) {
    closePalette();
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isOpen}
        inert={isOpen && hasOpened}
        style={styles.screen}
      >
        <MemoizedPlayerContent
          attempt={attempt}
          paper={paper}
          onOpenPalette={hasSheet ? openPalette : undefined}
          onSubmit={onSubmit}
        />
      </View>
      {hasSheet && (
        <PaletteSheet
          isVisible={isOpen}
          kind={attempt.kind}
          onClose={closePalette}
          onSubmit={() => {
            closePalette();
            onSubmit();
          }}
        />
      )}
    </>
  );
}

/** Subscribes to neither the time nor the answers: each part reads what it shows. */
export function Player({ attempt, paper }: PlayerProps): ReactElement {
  const styles = useStyles();
  const submitAttempt = useAttempt(state => state.submitAttempt);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestSubmit = useCallback(() => setIsConfirming(true), []);
  useScreenProtection(attempt.kind === 'exam');

  return (
    <View role="main" style={styles.screen}>
      <ContentWithPalette
        attempt={attempt}
        paper={paper}
        onSubmit={requestSubmit}
      />
      <SubmitDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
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
}));

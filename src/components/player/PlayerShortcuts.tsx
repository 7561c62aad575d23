import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useBreakpoint } from '../../theme';
import { OPTION_LETTERS } from '../questions/OptionButton';
import { KeyboardShortcuts } from './KeyboardShortcuts';

export function PlayerShortcuts({
  onSubmit,
}: {
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const optionCount = useAttempt(
    state => state.questions[state.currentIndex]?.options.length,
  );
  const chooseOption = useAttempt(state => state.chooseOption);
  const clearAnswer = useAttempt(state => state.clearAnswer);
  const toggleMarkForReview = useAttempt(state => state.toggleMarkForReview);
  const moveBy = useAttempt(state => state.moveBy);
  const letters = OPTION_LETTERS.slice(0, optionCount);
  return (
    <KeyboardShortcuts
      hint={
        isWide
          ? t('attempt.player.shortcuts', { lastLetter: letters.at(-1) })
          : undefined
      }
      actions={{
        ...Object.fromEntries(
          letters.map((letter, optionIndex) => [
            `Key${letter}`,
            () => chooseOption(optionIndex),
          ]),
        ),
        ArrowLeft: () => moveBy(-1),
        ArrowRight: () => moveBy(1),
        Backspace: clearAnswer,
        KeyM: toggleMarkForReview,
        KeyS: onSubmit,
      }}
    />
  );
}

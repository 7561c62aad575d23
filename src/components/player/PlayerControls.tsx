import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { sizes, spacing, useBreakpoint } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { selectCurrentResponse } from './questionStatus';

interface PlayerControlsProps {
  onOpenPalette: () => void;
  onFinish: () => void;
}

function ResponseButtons(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const isMarked = useAttempt(
    state => selectCurrentResponse(state)?.markedForReview === true,
  );
  const isAnswered = useAttempt(
    state => typeof selectCurrentResponse(state)?.chosenIndex === 'number',
  );
  const toggleMarkForReview = useAttempt(state => state.toggleMarkForReview);
  const clearAnswer = useAttempt(state => state.clearAnswer);
  const appearance = isWide
    ? ({ variant: 'secondary' } as const)
    : ({ variant: 'text', size: 'small' } as const);
  return (
    <View style={styles.row}>
      <Button
        {...appearance}
        label={t(isMarked ? 'attempt.player.unmark' : 'attempt.player.mark')}
        icon={isMarked ? BookmarkCheck : Bookmark}
        color="marked"
        onPress={toggleMarkForReview}
        style={styles.shrinkable}
      />
      <Button
        {...appearance}
        label={t('attempt.player.clear')}
        icon={Eraser}
        isDisabled={!isAnswered}
        onPress={clearAnswer}
        style={styles.shrinkable}
      />
    </View>
  );
}

function NavigationButtons({
  onOpenPalette,
  onFinish,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isMedium, isWide } = useBreakpoint();
  const index = useAttempt(state => state.currentIndex);
  const isLast = useAttempt(
    state => state.currentIndex === state.questions.length - 1,
  );
  const goToQuestion = useAttempt(state => state.goToQuestion);
  const buttonStyle = isMedium ? styles.wideButton : styles.fill;
  const previous = {
    label: t('common.previous'),
    icon: ChevronLeft,
    isDisabled: index === 0,
    onPress: () => goToQuestion(index - 1),
  };
  return (
    <View style={styles.row}>
      {isCompact ? (
        <IconButton
          {...previous}
          variant="outlined"
          style={styles.squareButton}
        />
      ) : (
        <Button {...previous} variant="secondary" style={buttonStyle} />
      )}
      {!isWide && (
        <IconButton
          icon={LayoutGrid}
          label={t('attempt.palette.title')}
          variant="outlined"
          onPress={onOpenPalette}
          style={styles.squareButton}
        />
      )}
      <Button
        label={t(isLast ? 'attempt.player.finish' : 'common.next')}
        trailingIcon={isLast ? undefined : ChevronRight}
        onPress={isLast ? onFinish : () => goToQuestion(index + 1)}
        style={buttonStyle}
      />
    </View>
  );
}

export function PlayerControls(props: PlayerControlsProps): ReactElement {
  const { isMedium } = useBreakpoint();
  return (
    <View style={isMedium ? [styles.row, styles.wrapped] : styles.column}>
      <ResponseButtons />
      <NavigationButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  column: { gap: spacing.xs },
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  wideButton: { minWidth: 128 },
  squareButton: { width: sizes.button },
});

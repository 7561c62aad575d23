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
import { Button, type ButtonProps } from '../Button';
import { IconButton } from '../IconButton';
import {
  selectIsCurrentAnswered,
  selectIsCurrentMarked,
} from './questionStatus';
import { useDeferredAttempt } from './useDeferredAttempt';

interface PlayerControlsProps {
  /** Omitted where the palette is always visible. */
  onOpenPalette?: () => void;
  onSubmit: () => void;
}

function ResponseButton(props: ButtonProps): ReactElement {
  const { isWide } = useBreakpoint();
  return (
    <Button
      variant={isWide ? 'secondary' : 'text'}
      size={isWide ? 'regular' : 'small'}
      style={styles.shrinkable}
      {...props}
    />
  );
}

function MarkButton(): ReactElement {
  const { t } = useTranslation();
  const isMarked = useAttempt(selectIsCurrentMarked);
  const toggleMarkForReview = useAttempt(state => state.toggleMarkForReview);
  return (
    <ResponseButton
      label={t(isMarked ? 'attempt.player.unmark' : 'attempt.player.mark')}
      icon={isMarked ? BookmarkCheck : Bookmark}
      color="marked"
      onPress={toggleMarkForReview}
    />
  );
}

function ClearButton(): ReactElement {
  const { t } = useTranslation();
  const isAnswered = useDeferredAttempt(selectIsCurrentAnswered);
  const clearAnswer = useAttempt(state => state.clearAnswer);
  return (
    <ResponseButton
      label={t('attempt.player.clear')}
      icon={Eraser}
      isDisabled={!isAnswered}
      onPress={clearAnswer}
    />
  );
}

function NavigationButtons({
  onOpenPalette,
  onSubmit,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isMedium } = useBreakpoint();
  const isFirst = useAttempt(state => state.currentIndex === 0);
  const isLast = useAttempt(
    state => state.currentIndex === state.questions.length - 1,
  );
  const moveBy = useAttempt(state => state.moveBy);
  const buttonStyle = isMedium ? styles.wideButton : styles.fill;
  const previous = {
    label: t('common.previous'),
    icon: ChevronLeft,
    isDisabled: isFirst,
    onPress: () => moveBy(-1),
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
      {onOpenPalette && (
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
        onPress={isLast ? onSubmit : () => moveBy(1)}
        style={buttonStyle}
      />
    </View>
  );
}

export function PlayerControls(props: PlayerControlsProps): ReactElement {
  const { isMedium } = useBreakpoint();
  return (
    <View style={isMedium ? [styles.row, styles.wrapped] : styles.column}>
      <View style={styles.row}>
        <MarkButton />
        <ClearButton />
      </View>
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

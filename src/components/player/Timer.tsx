import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { useTheme, visuallyHidden } from '../../theme';
import { formatCountdown } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Metropolis digits differ in width, so the text gets this much per character. */
const CHARACTER_WIDTH = 14;

const WARNINGS = [
  { minuteCount: 1, color: 'error' },
  { minuteCount: 5, color: 'warning' },
] as const;

/** The only component of the player that re-renders every second. */
export function Timer({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingSec = (Date.parse(deadline) - useServerTime()) / 1000;
  const countdown = formatCountdown(remainingSec);
  const warning = WARNINGS.find(
    ({ minuteCount }) => remainingSec <= minuteCount * 60,
  );
  const announcement =
    warning && t('attempt.player.timeWarning', { count: warning.minuteCount });
  const color = warning?.color ?? 'text';
  useAnnouncement(announcement);

  return (
    <View>
      <View
        accessible
        role="timer"
        aria-label={t('attempt.player.timeLeft', { countdown })}
        style={styles.timer}
      >
        <Icon icon={TimerIcon} size={22} color={colors[color]} />
        <AppText
          variant="figure"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={{ minWidth: countdown.length * CHARACTER_WIDTH }}
        >
          {countdown}
        </AppText>
      </View>
      {announcement ? (
        <AppText role="alert" style={visuallyHidden}>
          {announcement}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

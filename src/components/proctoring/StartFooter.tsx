import { secondsInDay } from 'date-fns/constants';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount, useActiveStudent } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type {
  ReferencePhoto,
  StartExamMutation,
} from '../../hooks/useStartExam';
import { getErrorMessage } from '../../i18n/errorMessage';
import { translateExamText } from '../../i18n/examText';
import { hasErrorCode, type Schemas } from '../../services/api';
import { getEntryTimes } from '../../services/proctoring/examEntry';
import { spacing } from '../../theme';
import { formatCountdown, formatDuration } from '../../utils/formatDuration';
import { getFirstName } from '../../utils/names';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { ConfirmDialog } from '../ConfirmDialog';

/** The font's digits vary in width, which would shift the centred line every second. */
const CHARACTER_WIDTH = 10;
/** The footer does not scroll, so it must leave room for the checklist. */
const MAX_FOOTER_FONT_SCALE = 1.3;

export interface ExamEntryProps {
  enrolment: Schemas['Enrolment'];
  nowMs: number;
  isTakeover: boolean;
  startMutation: StartExamMutation;
}

interface StartFooterProps extends ExamEntryProps {
  photo?: ReferencePhoto | null;
  /** What the student must still do. Start is disabled while there is one. */
  unmetRequirement?: string;
}

function WindowCountdown({
  enrolment,
  nowMs,
}: Pick<ExamEntryProps, 'enrolment' | 'nowMs'>): ReactElement {
  const { t } = useTranslation();
  const { opensAtMs, closesAtMs } = getEntryTimes(enrolment.session);
  const isOpen = nowMs >= opensAtMs;
  const remainingSec = ((isOpen ? closesAtMs : opensAtMs) - nowMs) / 1000;
  const label = t(
    isOpen ? 'proctoring.preExam.closesIn' : 'proctoring.preExam.opensIn',
    { exam: translateExamText(enrolment.exam.title) },
  );
  const isDaysAway = remainingSec > secondsInDay;
  const countdown = isDaysAway
    ? formatDuration(remainingSec)
    : formatCountdown(remainingSec);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${countdown}`}
      style={styles.countdown}
    >
      <AppText align="center" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
        style={!isDaysAway && { minWidth: countdown.length * CHARACTER_WIDTH }}
      >
        {countdown}
      </AppText>
    </View>
  );
}

/** The countdown and Start. A takeover, or a start on an account with siblings, is confirmed first. */
export function StartFooter({
  enrolment,
  nowMs,
  isTakeover,
  startMutation,
  photo = null,
  unmetRequirement,
}: StartFooterProps): ReactElement {
  const { t } = useTranslation();
  const { name, classLevel } = useActiveStudent();
  const hasSiblings = useAccount(
    state => (state.account?.students.length ?? 0) > 1,
  );
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  const isOpen =
    isTakeover || nowMs >= getEntryTimes(enrolment.session).opensAtMs;
  const hint = isOnline
    ? unmetRequirement
    : t('proctoring.preExam.needsInternet');
  const { error } = startMutation;
  const confirmation = isTakeover
    ? {
        icon: MonitorSmartphone,
        title: t('proctoring.takeover.confirmTitle', {
          name: getFirstName(name),
        }),
        message: t('proctoring.takeover.confirmMessage'),
        confirmLabel: t('proctoring.takeover.confirm'),
      }
    : {
        icon: UserRound,
        title: t('proctoring.confirmStudent.title', { name }),
        message: t('proctoring.confirmStudent.message', {
          name,
          classLevel,
          exam: translateExamText(enrolment.exam.title),
        }),
        confirmLabel: t('proctoring.confirmStudent.confirm'),
      };

  function startExam(): void {
    setIsConfirming(false);
    startMutation.mutate({ takeOver: isTakeover, photo });
  }

  return (
    <View style={styles.footer}>
      {error && !hasErrorCode(error, 'attempt_on_other_device') && (
        <Callout tone="error" message={getErrorMessage(error)} />
      )}
      {enrolment.status === 'enrolled' && (
        <WindowCountdown enrolment={enrolment} nowMs={nowMs} />
      )}
      {isOpen && hint ? (
        <AppText variant="smallLabel" color="warning" align="center">
          {hint}
        </AppText>
      ) : null}
      <Button
        label={t(
          isTakeover
            ? 'proctoring.takeover.action'
            : 'proctoring.preExam.start',
        )}
        isDisabled={!isOpen || hint !== undefined}
        isBusy={startMutation.isPending}
        onPress={
          isTakeover || hasSiblings ? () => setIsConfirming(true) : startExam
        }
      />
      <ConfirmDialog
        {...confirmation}
        isVisible={isConfirming}
        isBusy={startMutation.isPending}
        onConfirm={startExam}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  footer: { gap: spacing.sm },
});

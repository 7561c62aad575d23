import { useNavigation } from '@react-navigation/native';
import { secondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFocusedServerTime } from '../../hooks/useFocusedServerTime';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import {
  getEnrolmentStage,
  isUnfinished,
} from '../../services/exams/enrolmentStage';
import { getEntryTimes } from '../../services/proctoring/examEntry';
import {
  getExamAppearance,
  spacing,
  useBreakpoint,
  useTheme,
} from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { CountdownTiles } from './CountdownTiles';

const COUNTDOWN_MIN_WIDTH = 196;
const BUTTON_MIN_WIDTH = 104;

export function NextExamCard({
  enrolment,
}: {
  enrolment: Schemas['Enrolment'];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const { deviceKind } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const nowMs = useFocusedServerTime(1000);
  const stage = getEnrolmentStage(enrolment, nowMs);
  if (!isUnfinished(stage)) {
    return null;
  }

  const { exam, session } = enrolment;
  const { opensAtMs, closesAtMs } = getEntryTimes(session);
  const remainingSec =
    ((stage === 'upcoming' ? opensAtMs : closesAtMs) - nowMs) / 1000;
  const action =
    stage === 'upcoming' && session.proctored && remainingSec > secondsInDay
      ? {
          label: t(`home.deviceCheck.${deviceKind}`),
          onPress: () => navigation.navigate('DeviceCheck'),
        }
      : {
          label: t(`exams.actions.${stage}`),
          onPress: () =>
            navigation.navigate('PreExam', { enrolmentId: enrolment.id }),
        };

  return (
    <HeroCard watermark={getExamAppearance(exam.code, isDark).icon}>
      <View style={styles.text}>
        <AppText variant="caption" color="onHeroSecondary">
          {t(`home.nextExam.${stage}.label`)}
        </AppText>
        <AppText variant="subtitle" color="onHero" headingLevel={2}>
          {translateExamText(exam.title)}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {t(`home.nextExam.${stage}.detail`, {
            dateTime: formatDateTime(session.startsAt),
          })}
        </AppText>
      </View>
      <View style={styles.footer}>
        {stage !== 'running' && (
          <View
            style={[
              styles.countdown,
              { flexBasis: COUNTDOWN_MIN_WIDTH * fontScale },
            ]}
          >
            <CountdownTiles remainingSec={remainingSec} />
          </View>
        )}
        <Button
          {...action}
          size="small"
          style={[styles.button, { flexBasis: BUTTON_MIN_WIDTH * fontScale }]}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  countdown: { flexGrow: 3, flexShrink: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

import CameraOff from 'lucide-react-native/icons/camera-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { ExamIcon } from '../ExamIcon';
import { HeroCard } from '../HeroCard';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { CheckRow } from './CheckRow';
import { ExamEntryLayout } from './ExamEntryLayout';
import type { ExamEntryProps } from './StartFooter';

export function UnproctoredEntry(props: ExamEntryProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { exam, session } = props.enrolment;
  return (
    <ExamEntryLayout {...props}>
      <HeroCard style={styles.hero}>
        <ExamIcon examCode={exam.code} size={64} />
        <View style={styles.heroText}>
          <AppText
            variant="subtitle"
            color="onHero"
            align="center"
            headingLevel={2}
          >
            {exam.title}
          </AppText>
          <AppText color="onHeroSecondary" align="center">
            {t('common.classLevel', { classLevel: session.classLevel })} ·{' '}
            {formatDateTime(session.startsAt)}
          </AppText>
        </View>
      </HeroCard>
      <ListCard>
        <ListRow
          icon={Timer}
          title={t('proctoring.preExam.duration', {
            duration: formatDuration(session.durationMinutes * 60),
          })}
          subtitle={t('proctoring.preExam.durationHint')}
        />
        <ListRow
          icon={PencilLine}
          title={t('proctoring.preExam.singleAttempt')}
          subtitle={t('proctoring.preExam.singleAttemptHint')}
        />
        <CheckRow
          icon={Wifi}
          title={t('proctoring.internet')}
          status={isOnline ? 'working' : 'offline'}
        />
      </ListCard>
      <Callout icon={CameraOff} message={t('proctoring.preExam.unproctored')} />
    </ExamEntryLayout>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxl },
  heroText: { gap: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveStudent } from '../../hooks/useAccount';
import { translateExamText } from '../../i18n/examText';
import type { RootNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { formatDate, formatDateTime } from '../../utils/formatDate';
import { getFirstName } from '../../utils/names';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Screen } from '../Screen';

interface EnrolmentProps {
  enrolment: Schemas['Enrolment'];
}

function EntryNotice({
  enrolment,
  ...emptyStateProps
}: EnrolmentProps & EmptyStateProps): ReactElement {
  return (
    <Screen title={translateExamText(enrolment.exam.title)}>
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}

export function NotEnrolledNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { name } = useActiveStudent();
  return (
    <EmptyState
      icon={UserRound}
      title={t('proctoring.notEnrolled.title', { name: getFirstName(name) })}
      message={t('proctoring.notEnrolled.message')}
      action={{
        label: t('proctoring.closed.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
      }}
    />
  );
}

export function WindowClosedNotice({
  enrolment,
}: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <EntryNotice
      enrolment={enrolment}
      icon={CalendarX}
      title={t('proctoring.closed.title')}
      message={t('proctoring.closed.message', {
        exam: translateExamText(enrolment.exam.title),
        time: formatDateTime(enrolment.session.windowEndsAt),
      })}
      action={{
        label: t('proctoring.closed.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
      }}
    />
  );
}

export function AlreadyAttemptedNotice({
  enrolment,
}: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <EntryNotice
      enrolment={enrolment}
      icon={Check}
      badgeColor="green"
      title={t('proctoring.finished.title')}
      message={
        enrolment.status === 'resultPublished'
          ? t('proctoring.finished.publishedMessage')
          : t('proctoring.finished.message', {
              date: formatDate(enrolment.session.resultsAt),
            })
      }
      action={{
        label: t('proctoring.finished.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Results' }),
      }}
    />
  );
}

/** Resuming needs no device check: a lost camera never stops a running exam. */
export function ResumeNotice({
  enrolment,
  isBusy,
  onResume,
}: EnrolmentProps & {
  isBusy: boolean;
  onResume: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryNotice
      enrolment={enrolment}
      icon={Timer}
      title={t('proctoring.resume.title')}
      message={t('proctoring.resume.message')}
      action={{
        label: t('proctoring.resume.action'),
        isBusy,
        onPress: onResume,
      }}
    />
  );
}

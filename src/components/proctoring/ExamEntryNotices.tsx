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
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Screen } from '../Screen';

interface EnrolmentProps {
  enrolment: Schemas['Enrolment'];
}

function EntryNotice(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <EmptyState headingLevel={1} {...props} />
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
      title={t('proctoring.notEnrolled.title', { name })}
      message={t('proctoring.notEnrolled.message')}
      action={{
        label: t('proctoring.closed.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
      }}
    />
  );
}

export function WindowClosedNotice({
  enrolment: { exam, session },
}: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <EntryNotice
      icon={CalendarX}
      title={t('proctoring.closed.title')}
      message={t('proctoring.closed.message', {
        exam: translateExamText(exam.title),
        time: formatDateTime(session.windowEndsAt),
      })}
      action={{
        label: t('proctoring.closed.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
      }}
    />
  );
}

export function AlreadyAttemptedNotice({
  enrolment: { status, session },
}: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <EntryNotice
      icon={Check}
      badgeColor="green"
      title={t('proctoring.finished.title')}
      message={
        status === 'resultPublished'
          ? t('proctoring.finished.publishedMessage')
          : t('proctoring.finished.message', {
              date: formatDate(session.resultsAt),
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
  isBusy,
  onResume,
}: {
  isBusy: boolean;
  onResume: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryNotice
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

import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { LocalNotification } from '../../platform/Notifier';
import type { Schemas } from '../../services/api';
import {
  listReminderTimes,
  type ReminderTime,
} from '../../services/notices/reminderTimes';
import { formatDateTime, formatTime } from '../../utils/formatDate';
import { getFirstName } from '../../utils/names';
import { useAccount } from '../useAccount';
import { useApi, useRuntime } from '../useRuntime';
import { logNotificationFailure } from './logNotificationFailure';
import { useRunningExamDeadline } from './useRunningExamDeadline';

function describeReminder(
  t: TFunction,
  { kind, exam }: ReminderTime,
  studentName: string,
): LocalNotification {
  const { enrolmentId, studentId, examTitle, startsAt } = exam;
  const values = {
    name: getFirstName(studentName),
    exam: translateExamText(examTitle),
    start: formatDateTime(startsAt),
    time: formatTime(startsAt),
  };
  return {
    id: `${enrolmentId}-${kind}`,
    title: t(`notices.reminders.${kind}.title`, values),
    body: t(`notices.reminders.${kind}.body`, values),
    channel: { id: 'reminders', name: t('notices.channels.reminders') },
    target: { enrolmentId, studentIds: [studentId] },
  };
}

function useUpcomingExams(
  isEnabled: boolean,
): Schemas['UpcomingExam'][] | undefined {
  const api = useApi();
  return useQuery({
    // Whatever invalidates the enrolments invalidates this list.
    queryKey: ['enrolments', 'upcoming'],
    queryFn: async () => (await api.get('/account/upcoming-exams')).items,
    // The system keeps the reminders, and a stored list could be older than they are.
    persister: undefined,
    enabled: isEnabled,
  }).data;
}

/** Keeps the scheduled reminders equal to the upcoming exams of all the account's students. */
export function useExamReminders(): void {
  const { t } = useTranslation();
  const { services, clock } = useRuntime();
  const students = useAccount(state => state.account?.students);
  const examDeadline = useRunningExamDeadline();
  const exams = useUpcomingExams(examDeadline === null);

  useEffect(() => {
    if (!exams || !students) {
      return;
    }
    const namesByStudentId = new Map(
      students
        .filter(student => student.notifyEnabled)
        .map(({ id, name }) => [id, name]),
    );
    const nowMs = clock.getTime();
    const deviceOffsetMs = services.deviceClock.getWallTime() - nowMs;
    const reminders = listReminderTimes(
      exams.filter(({ studentId }) => namesByStudentId.has(studentId)),
      examDeadline ? Date.parse(examDeadline) : nowMs,
    ).map(time => ({
      ...describeReminder(
        t,
        time,
        namesByStudentId.get(time.exam.studentId) ?? '',
      ),
      showAtMs: Math.round(time.serverTimeMs + deviceOffsetMs),
    }));
    services.notifier.replaceReminders(reminders).catch(logNotificationFailure);
  }, [exams, students, examDeadline, services, clock, t]);
}

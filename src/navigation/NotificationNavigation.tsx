import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useIsTestOpen } from '../hooks/useIsTestOpen';
import { useRuntime } from '../hooks/useRuntime';
import type { NotificationTarget } from '../platform/Notifier';
import { invalidateNoticeQueries } from '../services/query/queryClient';
import type { RootStackParamList } from './types';

/** Opens a tapped notification as the student whom it concerns. A tap during a test waits until the test closes. */
export function NotificationNavigation({
  navigationRef,
}: {
  navigationRef: NavigationContainerRef<RootStackParamList>;
}): null {
  const { services, queryClient } = useRuntime();
  const [target, setTarget] = useState<NotificationTarget | null>(null);
  const students = useAccount(state => state.account?.students);
  const activeStudentId = useAccount(state => state.activeStudent?.id);
  const selectStudent = useAccount(state => state.selectStudent);
  const isTestOpen = useIsTestOpen();

  useEffect(() => services.pushGateway.onOpen(setTarget), [services]);
  useEffect(() => services.notifier.onOpen(setTarget), [services]);

  useEffect(() => {
    if (!target || !students || isTestOpen) {
      return;
    }
    const recipients = students.filter(
      ({ id, pendingDeletion }) =>
        target.studentIds.includes(id) && !pendingDeletion,
    );
    const student =
      recipients.find(({ id }) => id === activeStudentId) ?? recipients[0];
    if (student && student.id !== activeStudentId) {
      // The switch resets the navigator, and then this effect runs again.
      selectStudent(student.id);
      return;
    }
    setTarget(null);
    if (!student) {
      return;
    }
    invalidateNoticeQueries(queryClient);
    if ('noticeId' in target) {
      navigationRef.navigate('NoticeDetail', { noticeId: target.noticeId });
    } else {
      navigationRef.navigate('PreExam', { enrolmentId: target.enrolmentId });
    }
  }, [
    target,
    students,
    activeStudentId,
    isTestOpen,
    selectStudent,
    queryClient,
    navigationRef,
  ]);
  return null;
}

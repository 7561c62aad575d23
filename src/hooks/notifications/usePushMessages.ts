import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateNoticeQueries } from '../../services/query/queryClient';
import { useAccount } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { logNotificationFailure } from './logNotificationFailure';
import { useRunningExamDeadline } from './useRunningExamDeadline';

/** Shows the account's messages that arrive while the app is open, except during an exam. */
export function usePushMessages(): void {
  const { t } = useTranslation();
  const { services, queryClient } = useRuntime();
  const students = useAccount(state => state.account?.students);
  const isExamRunning = useRunningExamDeadline() !== null;

  useEffect(
    () =>
      services.pushGateway.onMessage(({ title, body, ...target }) => {
        invalidateNoticeQueries(queryClient);
        // The gateway buffers a message that arrives after a sign-out, so it may be the previous account's.
        const isRecipient = students?.some(({ id }) =>
          target.studentIds.includes(id),
        );
        if (isRecipient && !isExamRunning) {
          services.notifier
            .showMessage({
              id: target.noticeId,
              title,
              body,
              target,
              channel: { id: 'notices', name: t('notices.channels.notices') },
            })
            .catch(logNotificationFailure);
        }
      }),
    [services, queryClient, students, isExamRunning, t],
  );
}

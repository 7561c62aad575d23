import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateNoticeQueries } from '../../services/query/queryClient';
import { useRuntime } from '../useRuntime';
import { logNotificationFailure } from './logNotificationFailure';
import { useRunningExamDeadline } from './useRunningExamDeadline';

/** Shows each message that arrives while the app is open, except during an exam. */
export function usePushMessages(): void {
  const { t } = useTranslation();
  const { services, queryClient } = useRuntime();
  const isExamRunning = useRunningExamDeadline() !== null;

  useEffect(
    () =>
      services.pushGateway.onMessage(({ title, body, ...target }) => {
        invalidateNoticeQueries(queryClient);
        if (!isExamRunning) {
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
    [services, queryClient, isExamRunning, t],
  );
}

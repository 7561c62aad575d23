import { useEffect, type ReactElement } from 'react';
import { logNotificationFailure } from '../../hooks/notifications/logNotificationFailure';
import { useExamReminders } from '../../hooks/notifications/useExamReminders';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { usePushMessages } from '../../hooks/notifications/usePushMessages';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';

function PermittedSync(): null {
  usePushRegistration();
  useExamReminders();
  return null;
}

function SignedInSync(): ReactElement | null {
  const isPermitted = useNotificationPermission()?.status === 'granted';
  // A subscription ends with its session, so the next sign-in must register again.
  const isSessionExpired = useAccount(state => state.isSessionExpired);
  usePushMessages();
  return isPermitted && !isSessionExpired ? <PermittedSync /> : null;
}

function SignedOutCleanup(): null {
  const { pushGateway, notifier } = useServices();
  useEffect(() => {
    pushGateway.unregister().catch(logNotificationFailure);
    notifier.clearNotifications().catch(logNotificationFailure);
  }, [pushGateway, notifier]);
  return null;
}

/** Keeps the push subscription and the reminders consistent with the signed-in account. */
export function NotificationSync(): ReactElement {
  const isSignedIn = useAccount(state => state.account !== null);
  const studentId = useAccount(state => state.activeStudent?.id);
  // Switching students empties the query cache, so the queries below must start again.
  return isSignedIn ? <SignedInSync key={studentId} /> : <SignedOutCleanup />;
}

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { hasErrorCode } from '../api/ApiError';
import { currentStaffQueryOptions } from '../api/queryClient';
import { LoadFailurePage } from '../components/QueryView';
import { CurrentStaffContext } from '../hooks/useCurrentStaff';
import { SessionExpiredDialog } from '../pages/auth/SessionExpiredDialog';
import { Shell } from './Shell';
import { StartupLayout, StartupLoader } from './startupPages';

/** When the session expires, the page stays mounted under a sign-in dialog, so that no typed text is lost. */
export function SignedInLayout(): ReactElement {
  const { pathname, search } = useLocation();
  const staffQuery = useQuery(currentStaffQueryOptions);
  const isSignedOut = hasErrorCode(staffQuery.error, 'unauthenticated');
  if (staffQuery.data) {
    return (
      <CurrentStaffContext value={staffQuery.data}>
        <Shell />
        {isSignedOut && <SessionExpiredDialog />}
      </CurrentStaffContext>
    );
  }
  if (isSignedOut) {
    return (
      <Navigate
        to="/sign-in"
        state={{ returnPath: pathname + search }}
        replace
      />
    );
  }
  return staffQuery.isError ? (
    <StartupLayout>
      <LoadFailurePage query={staffQuery} />
    </StartupLayout>
  ) : (
    <StartupLoader />
  );
}

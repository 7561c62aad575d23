import type { AccountState } from '../store/accountStore';

export type EntryRouteName =
  'SignIn' | 'ProfileSetup' | 'PendingDeletion' | 'Tabs';

/** Returns the route at the bottom of the root stack, which decides the routes above it. */
export function selectEntryRouteName({
  account,
  activeStudent,
}: AccountState): EntryRouteName {
  if (!account) {
    return 'SignIn';
  }
  if (account.pendingDeletion || activeStudent?.pendingDeletion) {
    return 'PendingDeletion';
  }
  return activeStudent ? 'Tabs' : 'ProfileSetup';
}

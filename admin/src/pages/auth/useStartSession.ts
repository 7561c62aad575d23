import { useQueryClient } from '@tanstack/react-query';
import { currentStaffQueryOptions } from '../../api/queryClient';
import type { Schemas } from '../../api/types';

/** Returns the function that records who has just signed in. */
export function useStartSession(): (staff: Schemas['Staff']) => void {
  const queryClient = useQueryClient();
  return staff => {
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.setQueryData(currentStaffQueryOptions.queryKey, staff);
  };
}

import { createContext, useContext } from 'react';
import type { Schemas } from '../api/types';

export const CurrentStaffContext = createContext<Schemas['Staff'] | null>(null);

export function useCurrentStaff(): Schemas['Staff'] {
  const staff = useContext(CurrentStaffContext);
  if (!staff) {
    throw new Error('useCurrentStaff was called outside CurrentStaffContext');
  }
  return staff;
}

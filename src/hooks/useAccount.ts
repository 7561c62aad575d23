import { useState } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../services/api';
import type { AccountState } from '../store/accountStore';
import { useRuntime } from './useRuntime';

export function useAccount<Selection>(
  selector: (state: AccountState) => Selection,
): Selection {
  return useStore(useRuntime().accountStore, selector);
}

/** For screens that mount only with a Student. One that is closing after sign-out keeps the last. */
export function useActiveStudent(): Schemas['Student'] {
  const activeStudent = useAccount(state => state.activeStudent);
  const [lastStudent, setLastStudent] = useState(activeStudent);
  if (activeStudent && activeStudent !== lastStudent) {
    setLastStudent(activeStudent);
  }
  const student = activeStudent ?? lastStudent;
  if (!student) {
    throw new Error('useActiveStudent was called while activeStudent is null');
  }
  return student;
}

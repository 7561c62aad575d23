import { useStore } from 'zustand';
import { hasUnsentAnswers, type Upload } from '../services/sync/uploads';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

function useAccountUploads<Selection>(
  selector: (uploads: Upload[]) => Selection,
): Selection {
  const students = useAccount(state => state.account?.students);
  return useStore(useRuntime().uploadQueue.store, ({ uploads }) =>
    selector(
      uploads.filter(({ studentId }) =>
        students?.some(({ id }) => id === studentId),
      ),
    ),
  );
}

/** Selects from the active Student's uploads. `selector` must return a primitive. */
export function useStudentUploads<Selection>(
  selector: (uploads: Upload[]) => Selection,
): Selection {
  const activeStudentId = useAccount(state => state.activeStudent?.id);
  return useAccountUploads(uploads =>
    selector(uploads.filter(({ studentId }) => studentId === activeStudentId)),
  );
}

/** Also true when only a submit waits for upload. */
export function useHasUnsentAnswers(): boolean {
  return useAccountUploads(hasUnsentAnswers);
}

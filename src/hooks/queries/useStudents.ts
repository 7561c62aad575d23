import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { RequestBody, Schemas } from '../../services/api';
import { useAccount, useActiveStudent } from '../useAccount';
import { useApi, useRuntime } from '../useRuntime';

type Student = Schemas['Student'];

/** Returns a function that adds or replaces a student in the stored account. */
function useStoreStudent(): (student: Student) => void {
  const { accountStore } = useRuntime();
  return student => {
    const { account, setAccount } = accountStore.getState();
    if (account?.id === student.authUserId) {
      const studentsById = new Map(
        [...account.students, student].map(member => [member.id, member]),
      );
      setAccount({ ...account, students: [...studentsById.values()] });
    }
  };
}

/** The new student becomes the active one. */
export function useCreateStudent(): UseMutationResult<
  Student,
  Error,
  RequestBody<'/students', 'post'>
> {
  const api = useApi();
  const storeStudent = useStoreStudent();
  const selectStudent = useAccount(state => state.selectStudent);
  return useMutation({
    mutationFn: body => api.post('/students', { body }),
    onSuccess(student) {
      storeStudent(student);
      selectStudent(student.id);
    },
  });
}

export function useUpdateStudent(): UseMutationResult<
  Student,
  Error,
  RequestBody<'/students/{id}', 'patch'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const storeStudent = useStoreStudent();
  const { id } = useActiveStudent();
  return useMutation({
    mutationFn: body => api.patch('/students/{id}', { params: { id }, body }),
    onSuccess(student) {
      storeStudent(student);
      // The profile decides the exams, papers, enrolments and leaderboard names that the server returns.
      queryClient.invalidateQueries();
    },
  });
}

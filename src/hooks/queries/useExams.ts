import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import type { ExamSchedule } from '../../services/exams/nextSession';
import { useActiveStudent } from '../useAccount';
import { useApi } from '../useRuntime';
import { combineQueries, type QueryState } from './combineQueries';
import { useEnrolments } from './useEnrolments';

export interface Catalogue extends ExamSchedule {
  exams: Schemas['Exam'][];
}

export function useExams(): UseQueryResult<Schemas['Exam'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['exams'],
    queryFn: async () => (await api.get('/exams')).items,
  });
}

function useSessions(): UseQueryResult<Schemas['ExamSession'][]> {
  const api = useApi();
  const { classLevel } = useActiveStudent();
  return useQuery({
    queryKey: ['sessions', classLevel],
    queryFn: async () => (await api.get('/sessions')).items,
  });
}

export function useCatalogue(): QueryState<Catalogue> {
  return combineQueries({
    exams: useExams(),
    sessions: useSessions(),
    enrolments: useEnrolments(),
  });
}

export function useSyllabus(
  examId: string,
  classLevel: number,
): UseQueryResult<Schemas['Syllabus']> {
  const api = useApi();
  return useQuery({
    queryKey: ['syllabus', examId, classLevel],
    queryFn: () =>
      api.get('/exams/{id}/syllabus', {
        params: { id: examId },
        query: { classLevel },
      }),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import {
  countMistakes,
  readUnsentAnswers,
  removeAnsweredMistakes,
  saveUnsentAnswer,
  syncMistakes,
} from '../../services/results/practiceAnswers';
import { defineStatsQuery } from '../../services/results/resultQueries';
import { useActiveStudent } from '../useAccount';
import { useApi, useRuntime } from '../useRuntime';

type MistakeSet = Schemas['MistakeSet'];

function useUnsentAnswers(): UseQueryResult<Schemas['PracticeAnswer'][]> {
  const { records } = useRuntime();
  const studentId = useActiveStudent().id;
  return useQuery({
    queryKey: ['unsentPracticeAnswers'],
    queryFn: () => readUnsentAnswers(records, studentId),
    persister: undefined,
  });
}

/** Stores each set's questions and images for use offline, once per result version. */
function usePrefetchMistakes(mistakeSets: MistakeSet[] = []): void {
  const { queryClient, paperImages, records, services } = useRuntime();
  const studentId = useActiveStudent().id;
  const api = useApi();

  // An update of the app empties the query cache.
  const buildMarker = (resultVersion: number | null): string =>
    `${services.device.appVersion}/${resultVersion}`;

  async function storeQuestions(): Promise<true> {
    const downloads = mistakeSets.map(({ attemptId, resultVersion }) => ({
      markerKey: `storedResult/${attemptId}`,
      marker: buildMarker(resultVersion),
      // Resolving the options now fixes the Student, who may be switched during the downloads.
      options: queryClient.defaultQueryOptions({
        ...defineStatsQuery(api, attemptId),
        staleTime: ({ state }) =>
          state.data?.resultVersion === resultVersion ? Infinity : 0,
      }),
    }));
    for (const { markerKey, marker, options } of downloads) {
      if ((await records.readRecord(markerKey)) !== marker) {
        const stats = await queryClient.fetchQuery(options);
        await paperImages.downloadImages(studentId, stats.questions);
        // The persister can return an earlier version, which must not be marked as the current one.
        records.writeRecord(markerKey, buildMarker(stats.resultVersion));
      }
    }
    return true;
  }

  useQuery({
    queryKey: [
      'storedMistakes',
      mistakeSets.map(({ attemptId, resultVersion }) => [
        attemptId,
        resultVersion,
      ]),
    ],
    queryFn: storeQuestions,
    staleTime: Infinity,
    persister: undefined,
    retry: false,
    notifyOnChangeProps: [],
  });
}

/** The questions to try again, by paper, without those just answered correctly on this device. */
export function useMistakeSets(examId?: string): UseQueryResult<MistakeSet[]> {
  const { records } = useRuntime();
  const studentId = useActiveStudent().id;
  const api = useApi();
  const unsentAnswers = useUnsentAnswers().data ?? [];
  const query = useQuery({
    queryKey: ['results', 'mistakes'],
    queryFn: () => syncMistakes(api, records, studentId),
    select: mistakeSets =>
      removeAnsweredMistakes(mistakeSets, unsentAnswers).filter(
        mistakeSet => !examId || mistakeSet.examId === examId,
      ),
  });
  usePrefetchMistakes(query.data);
  return query;
}

export function useMistakeCount(examId?: string): number | undefined {
  const { data } = useMistakeSets(examId);
  return data && countMistakes(data);
}

/** Returns the function that takes a correctly answered question off the list, online or not. */
export function useResolveMistake(): (
  answer: Schemas['PracticeAnswer'],
) => void {
  const { records } = useRuntime();
  const studentId = useActiveStudent().id;
  const unsentAnswersQuery = useUnsentAnswers();
  const mistakesQuery = useMistakeSets();
  return answer => {
    saveUnsentAnswer(records, studentId, answer);
    unsentAnswersQuery.refetch();
    mistakesQuery.refetch();
  };
}

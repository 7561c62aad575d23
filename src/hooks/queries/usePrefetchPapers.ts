import { useQueries, type QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import {
  definePaperQuery,
  defineSolutionsQuery,
  type QueryDefinition,
} from '../../services/papers/paperQueries';
import { useActiveStudent } from '../useAccount';
import { useApi, useRuntime } from '../useRuntime';

type PaperReference = Pick<Schemas['PaperSummary'], 'id' | 'kind' | 'version'>;

async function fetchVersion<Data extends { version: number }>(
  queryClient: QueryClient,
  query: QueryDefinition<Data>,
  version: number,
): Promise<Data> {
  // Resolving the options now fixes the Student, who may be switched while this waits.
  const options = queryClient.defaultQueryOptions(query);
  const cached = await queryClient.ensureQueryData(options);
  return cached.version >= version
    ? cached
    : queryClient.fetchQuery({ ...options, staleTime: 0 });
}

/** Stores practice papers, with their images and sample solutions, for use offline. */
export function usePrefetchPapers(papers: PaperReference[] = []): void {
  const { queryClient, paperImages } = useRuntime();
  const studentId = useActiveStudent().id;
  const api = useApi();

  async function storePaper({
    id,
    kind,
    version,
  }: PaperReference): Promise<true> {
    const [paper] = await Promise.all([
      fetchVersion(queryClient, definePaperQuery(api, id), version),
      kind === 'sample' &&
        fetchVersion(queryClient, defineSolutionsQuery(api, id), version),
    ]);
    await paperImages.downloadImages(studentId, paper.questions);
    return true;
  }

  useQueries({
    queries: papers.map(paper => ({
      queryKey: ['storedPaper', paper.id, paper.version],
      queryFn: () => storePaper(paper),
      staleTime: Infinity,
      persister: undefined,
      retry: false,
      notifyOnChangeProps: [],
    })),
  });
}

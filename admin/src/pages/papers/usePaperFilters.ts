import { z } from 'zod';
import {
  classLevelFilterSchema,
  useUrlFilters,
  type Filters,
} from '../../hooks/useUrlFilters';
import { PAPER_KINDS } from './paperLabels';

const FILTER_SCHEMAS = {
  search: z.string().max(120),
  examId: z.uuid(),
  classLevel: classLevelFilterSchema,
  kind: z.enum(PAPER_KINDS),
  status: z.enum(['draft', 'published']),
};

type PaperFilters = Filters<typeof FILTER_SCHEMAS>;

export function usePaperFilters(): [
  PaperFilters,
  (changes: PaperFilters) => void,
] {
  return useUrlFilters(FILTER_SCHEMAS);
}

import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import type { QuestionValues } from './questionValues';

const PREVIEW_DEBOUNCE_MS = 400;

/** Has the server render the TeX that is being typed. */
export function useLivePreview(
  values: QuestionValues,
  savedFormulas: Schemas['Formulas'],
): Schemas['QuestionPreview'] {
  const [{ text, options, explanation }] = useDebouncedValue(
    values,
    PREVIEW_DEBOUNCE_MS,
  );
  const hasTex = [text, ...options, explanation].some(value =>
    value.includes('$'),
  );
  const { data } = api.useQuery(
    'post',
    '/admin/question-previews',
    { body: { text, options, explanation } },
    { enabled: hasTex, staleTime: 'static', placeholderData: keepPreviousData },
  );
  return {
    formulas: { ...savedFormulas, ...data?.formulas },
    problems: hasTex && data ? data.problems : [],
  };
}

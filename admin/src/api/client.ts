import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import type { paths } from '../../../src/services/api/schema';
import { ApiError } from './ApiError';

export const API_PREFIX = '/api/v1';
export const MAX_PAGE_SIZE = 200;

async function readApiError(response: Response): Promise<ApiError> {
  const contentType = response.headers.get('Content-Type');
  if (contentType?.startsWith('application/problem+json')) {
    return new ApiError(await response.json());
  }
  return new ApiError({
    title: response.statusText,
    status: response.status,
    code: 'unexpected_response',
    detail: `status ${response.status} has Content-Type ${contentType}`,
  });
}

/** Every failed request rejects with an ApiError. */
export const fetchClient = createFetchClient<paths>({ baseUrl: API_PREFIX });

fetchClient.use({
  async onResponse({ response }) {
    if (!response.ok) {
      throw await readApiError(response);
    }
  },
  onError: ({ error }) =>
    new ApiError({
      title: 'Network error',
      status: 0,
      code: 'network_error',
      detail: String(error),
    }),
});

/** Typed react-query hooks: `api.useQuery('get', '/admin/exams')`. */
export const api = createQueryHooks(fetchClient);

import { AxiosError } from 'axios';
import { createHttpClient } from '../../platform/httpClient';
import { createApiClient, createTransport } from './apiClient';
import { isRefusal } from './ApiError';

function createClient({ status = 200, data = {}, headers = {} } = {}) {
  const adapter = jest.fn(async config => {
    const response = { config, status, data, headers };
    if (status >= 400) {
      throw new AxiosError(
        'Request failed',
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  });
  const httpClient = createHttpClient('https://padak.example/').create({
    adapter,
  });
  return {
    api: createApiClient(createTransport(httpClient)),
    getRequest: () => adapter.mock.calls[0][0],
    getUrl: () => httpClient.getUri(adapter.mock.calls[0][0]),
  };
}

function getError(reply) {
  return createClient(reply)
    .api.get('/time')
    .catch(error => error);
}

it('encodes path and query parameters', async () => {
  const { api, getUrl } = createClient();

  await api.get('/exams/{id}/syllabus', {
    params: { id: '../a b' },
    query: { classLevel: 6 },
  });

  expect(getUrl()).toBe(
    'https://padak.example/api/v1/exams/..%2Fa%20b/syllabus?classLevel=6',
  );
});

it('times out after 15 seconds', async () => {
  const { api, getRequest } = createClient();

  await api.get('/time');

  expect(getRequest().timeout).toBe(15_000);
});

it('downloads an origin-relative URL as base64', async () => {
  const { api, getUrl } = createClient({
    data: Uint8Array.from([1, 2, 3]).buffer,
  });

  expect(await api.download('/api/v1/papers/1/images/2')).toBe('AQID');
  expect(getUrl()).toBe('https://padak.example/api/v1/papers/1/images/2');
});

it('reads the code and Retry-After of a problem', async () => {
  const error = await getError({
    status: 503,
    data: { code: 'overloaded' },
    headers: { 'retry-after': '7' },
  });

  expect(error).toMatchObject({
    name: 'ApiError',
    status: 503,
    code: 'overloaded',
    retryAfterMs: 7000,
  });
});

it('reads the code of a refused download', async () => {
  const data = new TextEncoder().encode('{"code":"rate_limited"}').buffer;
  const { api } = createClient({ status: 429, data });

  await expect(api.download('/account/export')).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

it('rejects a Wi-Fi sign-in page', async () => {
  const error = await getError({
    data: '<html>',
    headers: { 'content-type': 'text/html; charset=utf-8' },
  });

  expect(error.code).toBe('unexpected_response');
});

it.each([
  [409, { code: 'attempt_finalized' }, true],
  [404, 'Not Found', false],
  [401, { code: 'unauthenticated' }, false],
  [429, { code: 'rate_limited' }, false],
  [500, { code: 'internal_error' }, false],
])(
  'classifies status %i with body %j as a refusal: %s',
  async (status, data, expected) => {
    expect(isRefusal(await getError({ status, data }))).toBe(expected);
  },
);

import { globalAgent } from 'node:http';
import supertest, { type Test } from 'supertest';
import { API_PREFIX } from '../../src/http/openApi.ts';

type SendRequest = (path: string, body?: object) => Test;

/** Each method returns a supertest request for a path under /api/v1. */
export interface ApiClient {
  headers: Record<string, string>;
  get: SendRequest;
  post: SendRequest;
  put: SendRequest;
  patch: SendRequest;
  delete: SendRequest;
}

export function createApiClient(
  origin: string,
  headers: Record<string, string> = {},
): ApiClient {
  function bindMethod(
    method: Exclude<keyof ApiClient, 'headers'>,
  ): SendRequest {
    return (path, body) =>
      supertest(origin + API_PREFIX)
        [method](path)
        // Without an agent, each request opens a connection.
        .agent(globalAgent)
        .set(headers)
        .send(body);
  }

  return {
    headers,
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

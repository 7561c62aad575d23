import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { fromByteArray } from 'base64-js';
import { API_PATH_PREFIX } from '../../platform/httpClient';
import { ApiError, toApiError } from './ApiError';
import type { ApiMethod, HttpMethod } from './types';

export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> } & {
  /** Resolves to the base64 body. `url` may include the `/api/v1` prefix. */
  download(url: string): Promise<string>;
};

export type ApiRequest = AxiosRequestConfig & { url: string };

/** Resolves to the response body, or rejects with an ApiError. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

interface UntypedOptions {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

export function createTransport(httpClient: AxiosInstance): Transport {
  return async request => {
    const { status, headers, data } = await httpClient
      .request(request)
      .catch(error => Promise.reject(toApiError(error)));
    // A Wi-Fi sign-in page answers 200 too, and must not count as an acknowledgement.
    if (String(headers['content-type']).startsWith('text/html')) {
      throw new ApiError(
        'unexpected_response',
        `${request.url} returned an HTML page`,
        { status },
      );
    }
    return status === 204 ? undefined : data;
  };
}

export function createApiClient(sendRequest: Transport): ApiClient {
  function createMethod<Method extends HttpMethod>(
    method: Method,
  ): ApiMethod<Method> {
    const callApi = (
      path: string,
      { params = {}, query, body }: UntypedOptions = {},
    ): Promise<unknown> =>
      sendRequest({
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name: string) =>
          encodeURIComponent(String(params[name])),
        ),
        params: query,
        data: body,
      });
    return callApi as ApiMethod<Method>;
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    async download(url) {
      const body = await sendRequest({
        url: url.replace(API_PATH_PREFIX, ''),
        responseType: 'arraybuffer',
      });
      return fromByteArray(new Uint8Array(body as ArrayBuffer));
    },
  };
}

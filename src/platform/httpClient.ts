import axios, { type AxiosInstance } from 'axios';

export const API_PATH_PREFIX = '/api/v1';

const REQUEST_TIMEOUT_MS = 15_000;

/** An empty `serverOrigin` addresses the origin that served the page. */
export function createHttpClient(serverOrigin: string): AxiosInstance {
  return axios.create({
    baseURL: serverOrigin.replace(/\/+$/, '') + API_PATH_PREFIX,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    // The server sets no XSRF cookie. To read one, axios delays each request and times it with `setTimeout`.
    withXSRFToken: false,
  });
}

export function requireHttpsOrigin(serverOrigin: string | undefined): string {
  if (!serverOrigin || !/^https:\/\/[^\s/]+\/?$/.test(serverOrigin)) {
    throw new Error(
      `API_URL must be an https:// origin in a release build, received "${serverOrigin}"`,
    );
  }
  return serverOrigin;
}

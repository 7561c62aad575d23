import { isAxiosError, type AxiosResponse } from 'axios';
import type { Schemas } from './types';

interface ApiErrorDetails {
  status?: number;
  problem?: Schemas['Problem'];
  retryAfterMs?: number;
}

/**
 * A failed request. `code` is the server's problem code, or one of the client's own:
 * `network_error`, `unexpected_response` (a reply that is not a problem) and `session_expired`.
 */
export class ApiError extends Error {
  readonly code: string;
  readonly status?: number;
  readonly problem?: Schemas['Problem'];
  readonly retryAfterMs?: number;

  constructor(code: string, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.problem = details.problem;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error');
}

/** True when the API itself rejected the request, so that repeating it cannot succeed. */
export function isRefusal(
  error: unknown,
): error is ApiError & { status: number } {
  return (
    error instanceof ApiError &&
    error.problem !== undefined &&
    error.status !== undefined &&
    error.status < 500 &&
    ![401, 408, 426, 429].includes(error.status)
  );
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string'
  );
}

/** A download receives its problem details as bytes. Their `code` is ASCII, so Latin-1 decoding suffices. */
function decodeBody({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(data)));
  } catch {
    return data;
  }
}

/** Converts an axios failure. Any other error is returned unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError('network_error', error.message);
  }
  const { status, headers } = error.response;
  const data = decodeBody(error.response);
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  return isProblem(data)
    ? new ApiError(data.code, data.detail ?? data.code, {
        status,
        problem: data,
        retryAfterMs,
      })
    : new ApiError('unexpected_response', error.message, {
        status,
        retryAfterMs,
      });
}

import type { Schemas } from './types';

type Problem = Schemas['Problem'];

/** The problem details of a failed request. The client's own codes are `network_error` and `unexpected_response`. */
export class ApiError extends Error implements Problem {
  readonly type = 'about:blank';
  readonly title: string;
  readonly status: number;
  readonly code: string;
  readonly detail: string;
  readonly errors: NonNullable<Problem['errors']>;

  constructor(problem: Omit<Problem, 'type'>) {
    super(`${problem.code}: ${problem.detail}`);
    this.title = problem.title;
    this.status = problem.status;
    this.code = problem.code;
    this.detail = problem.detail;
    this.errors = problem.errors ?? [];
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The server refused the request, so repeating it unchanged cannot succeed. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

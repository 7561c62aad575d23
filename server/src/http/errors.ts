export interface FieldError {
  field: string;
  message: string;
}

/** An error that the client receives as RFC 9457 problem details. `code` is stable, and the app translates it. */
export class HttpError extends Error {
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

export class ValidationError extends HttpError {
  constructor(fieldErrors: FieldError[], code = 'invalid_request') {
    super(
      400,
      code,
      fieldErrors
        .map(({ field, message }) => `${field}: ${message}`)
        .join('; '),
    );
    this.fieldErrors = fieldErrors;
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: string, detail: string) {
    super(401, code, detail);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: string, detail: string) {
    super(403, code, detail);
  }
}

/** Also the answer for a resource that exists but belongs to someone else. */
export class NotFoundError extends HttpError {
  constructor(resource: string, id: string) {
    super(404, 'not_found', `${resource} ${id} was not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, detail: string) {
    super(409, code, detail);
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(code: string, detail: string, retryAfterSeconds: number) {
    super(429, code, detail);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(code: string, detail: string, retryAfterSeconds: number) {
    super(503, code, detail);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

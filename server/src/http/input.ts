import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';
import { HttpError, ValidationError } from './errors.ts';

/** One required file in a multipart body. */
export interface Upload {
  field: string;
  maxBytes: number;
}

export type UploadedFile = Pick<Express.Multer.File, 'buffer' | 'originalname'>;

/** Fills `request.body`, and returns the file of a route that takes an upload. */
type BodyReader = (
  request: Request,
  response: Response,
) => Promise<UploadedFile | undefined>;

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;
const MAX_MULTIPART_FIELD_COUNT = 20;
const MAX_REPORTED_ISSUE_COUNT = 20;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function findUnstorableText(value: unknown, path: string[]): string[] | null {
  if (typeof value === 'string') {
    return UNSTORABLE_CHARACTER.test(value) ? path : null;
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      const childPath = findUnstorableText(child, [...path, key]);
      if (childPath) {
        return childPath;
      }
    }
  }
  return null;
}

export function parseInput(
  schema: z.ZodType | undefined,
  input: unknown,
): unknown {
  if (!schema) {
    return undefined;
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new ValidationError(
      issues.map(issue => ({
        field: issue.path.join('.') || 'body',
        message: issue.message,
      })),
    );
  }
  const unstorablePath = findUnstorableText(result.data, []);
  if (unstorablePath) {
    throw new ValidationError([
      {
        field: unstorablePath.join('.'),
        message: 'contains a NUL character or an unpaired surrogate',
      },
    ]);
  }
  return result.data;
}

function createTooLargeError(field: string, maxBytes: number): HttpError {
  const message = `exceeds the limit of ${maxBytes} bytes`;
  const error = new HttpError(413, 'payload_too_large', `${field}: ${message}`);
  error.fieldErrors = [{ field, message }];
  return error;
}

function createJsonReader(maxBytes: number): BodyReader {
  const parseJson = promisify(express.json({ limit: maxBytes }));
  return async (request, response) => {
    try {
      await parseJson(request, response);
      return undefined;
    } catch (error) {
      if (
        error instanceof Error &&
        'type' in error &&
        error.type === 'entity.too.large'
      ) {
        throw createTooLargeError('body', maxBytes);
      }
      throw new ValidationError([
        { field: 'body', message: 'expected a JSON object in UTF-8' },
      ]);
    }
  };
}

function createMultipartReader({ field, maxBytes }: Upload): BodyReader {
  const limits = {
    fileSize: maxBytes,
    files: 1,
    fields: MAX_MULTIPART_FIELD_COUNT,
    fieldSize: DEFAULT_MAX_BODY_BYTES,
  };
  const parseMultipart = promisify(
    multer({ limits, defParamCharset: 'utf8' }).single(field),
  );
  return async (request, response) => {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      if (
        error instanceof multer.MulterError &&
        error.code === 'LIMIT_FILE_SIZE'
      ) {
        throw createTooLargeError(field, maxBytes);
      }
      throw new ValidationError([
        { field, message: `malformed multipart body (${String(error)})` },
      ]);
    }
    if (!request.file) {
      throw new ValidationError([
        { field, message: 'expected a file in a multipart/form-data body' },
      ]);
    }
    return request.file;
  };
}

export function createBodyReader({
  upload,
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
}: {
  upload?: Upload;
  maxBodyBytes?: number;
}): BodyReader {
  return upload
    ? createMultipartReader(upload)
    : createJsonReader(maxBodyBytes);
}

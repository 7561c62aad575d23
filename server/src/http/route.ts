import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { authorizeRequest, type Access, type Caller } from './access.ts';
import {
  createBodyReader,
  parseInput,
  type Upload,
  type UploadedFile,
} from './input.ts';
import { assertCapacity, type Priority } from './overload.ts';
import { sendJson } from './sendJson.ts';

/** What the router and the OpenAPI document know about a route. */
interface RouteContract {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Relative to /api/v1, with Express parameters: `/attempts/:id`. */
  path: string;
  summary: string;
  access: Access;
  /** Under overload, lower priorities are refused first. Default: normal. */
  priority?: Priority;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body, or with `upload` the other fields of the multipart body. */
  body?: z.ZodType;
  /** The limit of a JSON body. Default: 100 KB. */
  maxBodyBytes?: number;
  upload?: Upload;
  /** The JSON response. Without it and without `produces`, the route answers 204. */
  response?: z.ZodType;
  /** The status of a JSON response. Default: 200. */
  status?: number;
  /** The media type of a response that the handler writes itself. `response` then only documents it. */
  produces?: string;
}

export interface Route extends RouteContract {
  handleRequest(
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ): Promise<void>;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RequestContext<Params, Query, Body, RouteUpload> {
  dependencies: Dependencies;
  /** The clock, read once per request. */
  now: Date;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  file: RouteUpload extends Upload ? UploadedFile : undefined;
  request: Request;
  response: Response;
}

type HandlerResult<ResponseSchema, Produces> = Produces extends string
  ? void
  : ResponseSchema extends z.ZodType
    ? z.input<ResponseSchema>
    : void;

/** Declares a route once, for authorization, validation, handler types and OpenAPI. */
export function defineRoute<
  const RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  RouteUpload extends Upload | undefined = undefined,
  ResponseSchema extends z.ZodType | undefined = undefined,
  Produces extends string | undefined = undefined,
>(
  definition: Pick<
    RouteContract,
    | 'operationId'
    | 'method'
    | 'path'
    | 'summary'
    | 'priority'
    | 'maxBodyBytes'
    | 'status'
  > & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    upload?: RouteUpload;
    response?: ResponseSchema;
    produces?: Produces;
    handle(
      context: RequestContext<Params, Query, Body, RouteUpload> &
        Caller<RouteAccess>,
    ): Promise<NoInfer<HandlerResult<ResponseSchema, Produces>>>;
  },
): Route {
  const { handle, ...contract } = definition;
  const readBody = createBodyReader(contract);

  async function handleRequest(
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ): Promise<void> {
    assertCapacity(dependencies.database, contract.priority);
    // Authorization precedes the body, so that no body is buffered for an unknown caller.
    const caller = await authorizeRequest(
      dependencies,
      request,
      contract.access,
    );
    const file =
      contract.body || contract.upload
        ? await readBody(request, response)
        : undefined;
    const context = {
      ...caller,
      dependencies,
      // Read after the body has arrived: a request that is sent slowly must not count as early.
      now: dependencies.clock.getNow(),
      params: parseInput(contract.params, request.params),
      query: contract.query && parseInput(contract.query, request.query),
      body: parseInput(contract.body, request.body ?? {}),
      file,
      request,
      response,
    };
    const result = await handle(context as Parameters<typeof handle>[0]);
    if (contract.produces) {
      return;
    }
    if (contract.response) {
      // Parsing strips every field that the schema does not declare.
      sendJson(
        request,
        response.status(contract.status ?? 200),
        contract.response.parse(result),
      );
    } else {
      response.status(204).end();
    }
  }

  return { ...contract, handleRequest };
}

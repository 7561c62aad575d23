import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type Operation<
  Path extends keyof paths,
  Method extends HttpMethod,
> = NonNullable<paths[Path][Method]>;

type Body<Message> = Message extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : Message extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : undefined;

export type PathParameters<
  Path extends keyof paths,
  Method extends HttpMethod,
> =
  Operation<Path, Method> extends { parameters: { path: infer Parameters } }
    ? Parameters
    : undefined;

export type QueryParameters<
  Path extends keyof paths,
  Method extends HttpMethod,
> =
  Operation<Path, Method> extends {
    parameters: infer Parameters extends { query?: unknown };
  }
    ? Parameters['query']
    : undefined;

export type RequestBody<Path extends keyof paths, Method extends HttpMethod> =
  Operation<Path, Method> extends infer Request extends {
    requestBody?: unknown;
  }
    ? Body<Request['requestBody']>
    : undefined;

export type ResponseBody<Path extends keyof paths, Method extends HttpMethod> =
  Operation<Path, Method> extends { responses: infer Responses }
    ? Body<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** A property that is optional when its type includes undefined. */
type Property<Name extends string, Value> = undefined extends Value
  ? { [Key in Name]?: Value }
  : { [Key in Name]: Value };

type RequestOptions<
  Path extends keyof paths,
  Method extends HttpMethod,
> = Property<'params', PathParameters<Path, Method>> &
  Property<'query', QueryParameters<Path, Method>> &
  Property<'body', RequestBody<Path, Method>>;

export type ApiMethod<Method extends HttpMethod> = <
  Path extends ApiPath<Method>,
>(
  path: Path,
  ...options: object extends RequestOptions<Path, Method>
    ? [options?: RequestOptions<Path, Method>]
    : [options: RequestOptions<Path, Method>]
) => Promise<ResponseBody<Path, Method>>;

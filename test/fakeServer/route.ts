import type {
  ApiPath,
  HttpMethod,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Schemas,
} from '../../src/services/api/types';
import type { FakeAccount, FakeState } from './state';

export type Access = 'public' | 'account' | 'student';

interface Callers {
  public: object;
  account: { account: FakeAccount };
  student: { account: FakeAccount; student: Schemas['Student'] };
}

export interface FakeRoute {
  method: HttpMethod;
  path: string;
  access: Access;
  handle(context: object): unknown;
}

/** A route throws this to reply with problem details. */
export class FakeProblem extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds?: number;
  errors?: Schemas['Problem']['errors'];

  constructor(status: number, code: string, retryAfterSeconds?: number) {
    super(code);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A 400 problem that names one field of the request. */
export class FakeFieldProblem extends FakeProblem {
  constructor(field: string, code: string) {
    super(400, code);
    this.errors = [{ field, message: code }];
  }
}

export function findOrRefuse<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): Item {
  const item = items.find(isMatch);
  if (!item) {
    throw new FakeProblem(404, 'not_found');
  }
  return item;
}

type Reply<Body> = [Body] extends [undefined] ? Uint8Array | void : Body;

/** Types the handler from the OpenAPI file. `now` is an ISO instant. */
export function defineFakeRoute<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
  RouteAccess extends Access,
>(
  method: Method,
  path: Path,
  access: RouteAccess,
  handle: (
    context: Callers[RouteAccess] & {
      state: FakeState;
      now: string;
      params: PathParameters<Path, Method>;
      query: NonNullable<QueryParameters<Path, Method>>;
      body: RequestBody<Path, Method>;
    },
  ) => Reply<ResponseBody<Path, Method>>,
): FakeRoute {
  return { method, path, access, handle };
}

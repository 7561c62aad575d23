import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { applyDueChanges } from './attemptRules';
import { authorizeCaller } from './authRoutes';
import { createFixtures, type Fixtures } from './fixtures';
import { FakeProblem, type FakeRoute } from './route';
import { routes } from './routes';
import { createFakeState, type FakeState } from './state';

/** 10:00 IST on Sunday 17 January. */
export const FAKE_START_TIME = '2027-01-17T04:30:00.000Z';

export interface FakeRequest {
  /** The method and the path template, such as `POST /attempts/{id}/submit`. */
  route: string;
  studentId?: string;
  params: Record<string, string>;
  body: unknown;
}

export interface FakeServer {
  state: FakeState;
  fixtures: Fixtures;
  /** Starts at FAKE_START_TIME. */
  clock: { getTime(): number; setTime(instant: string | number): void };
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  setDelay(delayMs: number): void;
  setOffline(isOffline: boolean): void;
  /** Invalidates every access and refresh token. */
  revokeSessions(): void;
  /** Answers `route` with a problem until the returned function is called. */
  refuseRoute(
    route: string,
    status: number,
    code: string,
    retryAfterSeconds?: number,
  ): () => void;
  /** Processes `route` but loses its replies, until the returned function is called. */
  dropReplies(route: string): () => void;
}

function matchRoute({ method, url = '' }: InternalAxiosRequestConfig): {
  route: FakeRoute;
  params: Record<string, string>;
} {
  for (const route of routes) {
    const pattern = route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = route.method === method && url.match(`^${pattern}$`);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  throw new Error(`The fake server has no route for ${method} ${url}`);
}

function createResponse(
  config: InternalAxiosRequestConfig,
  body: unknown,
): AxiosResponse {
  const isJson = body !== undefined && !(body instanceof Uint8Array);
  return {
    config,
    status: body === undefined ? 204 : 200,
    statusText: '',
    headers: {},
    data: isJson ? JSON.stringify(body) : body,
  };
}

function createProblemError(
  config: InternalAxiosRequestConfig,
  { status, code, errors, retryAfterSeconds }: FakeProblem,
): AxiosError {
  const problem = {
    type: 'about:blank',
    title: code,
    detail: code,
    status,
    code,
    errors,
  };
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, {
    ...createResponse(config, problem),
    status,
    headers: { 'retry-after': retryAfterSeconds?.toString() },
  });
}

/** A constant `getBaseTime` stops the clock. */
export function createFakeServer(
  getBaseTime = (): number => Date.now(),
): FakeServer {
  const state = createFakeState();
  const requests: FakeRequest[] = [];
  const refusals = new Map<string, FakeProblem>();
  const droppedRoutes = new Set<string>();
  const switches = { delayMs: 0, isOffline: false };
  let clockOffsetMs = Date.parse(FAKE_START_TIME) - getBaseTime();

  const clock: FakeServer['clock'] = {
    getTime: () => getBaseTime() + clockOffsetMs,
    setTime(instant) {
      clockOffsetMs = new Date(instant).getTime() - getBaseTime();
    },
  };

  function handleRequest(config: InternalAxiosRequestConfig): AxiosResponse {
    const { route, params } = matchRoute(config);
    const request: FakeRequest = {
      route: `${route.method.toUpperCase()} ${route.path}`,
      studentId: config.headers['X-Student-Id'],
      params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const refusal = refusals.get(request.route);
    if (refusal) {
      throw refusal;
    }
    const accessToken = String(config.headers.Authorization).replace(
      'Bearer ',
      '',
    );
    const now = new Date(clock.getTime()).toISOString();
    applyDueChanges(state, now);
    const body = route.handle({
      ...request,
      ...authorizeCaller(state, route.access, accessToken, request.studentId),
      state,
      now,
      query: config.params ?? {},
    });
    if (droppedRoutes.has(request.route)) {
      throw new AxiosError('The reply was lost', AxiosError.ERR_NETWORK);
    }
    return createResponse(config, body);
  }

  async function simulateNetwork(timeoutMs = Infinity): Promise<void> {
    const { delayMs } = switches;
    if (delayMs > 0) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, Math.min(delayMs, timeoutMs)),
      );
    }
    if (delayMs >= timeoutMs) {
      throw new AxiosError('The request timed out', AxiosError.ECONNABORTED);
    }
    if (switches.isOffline) {
      throw new AxiosError('The server is offline', AxiosError.ERR_NETWORK);
    }
  }

  return {
    state,
    clock,
    requests,
    fixtures: createFixtures(state, clock.getTime),
    async adapter(config) {
      await simulateNetwork(config.timeout);
      try {
        return handleRequest(config);
      } catch (error) {
        throw error instanceof FakeProblem
          ? createProblemError(config, error)
          : error;
      }
    },
    setDelay(delayMs) {
      switches.delayMs = delayMs;
    },
    setOffline(isOffline) {
      switches.isOffline = isOffline;
    },
    revokeSessions() {
      state.accessTokens.clear();
      state.refreshTokens.clear();
    },
    refuseRoute(route, ...problem) {
      refusals.set(route, new FakeProblem(...problem));
      return () => refusals.delete(route);
    },
    dropReplies(route) {
      droppedRoutes.add(route);
      return () => droppedRoutes.delete(route);
    },
  };
}

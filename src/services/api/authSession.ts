import type { TokenStorage } from '../../platform/TokenStorage';
import {
  createApiClient,
  type ApiClient,
  type ApiRequest,
  type Transport,
} from './apiClient';
import { ApiError, hasErrorCode } from './ApiError';

export interface SessionTokens {
  accessToken: string;
  refreshToken?: string;
}

export interface AuthSession {
  /** Returns a client that authorizes its requests and names `studentId` in them. */
  createApi(studentId?: string): ApiClient;
  startSession(tokens: SessionTokens, rememberMe?: boolean): Promise<void>;
  /** Continues the session in TokenStorage; the first request fetches an access token. */
  resumeSession(): void;
  /** Forgets the tokens and asks the server, without waiting, to revoke them. */
  endSession(): Promise<void>;
  /** Repeats the revocation of a session that ended offline. */
  revokeEndedSession(): Promise<void>;
  subscribeToExpiry(listener: () => void): void;
}

interface Credentials extends Partial<SessionTokens> {
  pendingRefresh?: Promise<void>;
}

const PUBLIC_PATH =
  /^\/(auth\/(?!logout-all)|time$|certificates\/|app-config$|deletion-requests\/status$)/;

function createExpiryError(): ApiError {
  return new ApiError('session_expired', 'No valid refresh token', {
    status: 401,
  });
}

export function createAuthSession(
  sendRequest: Transport,
  tokenStorage: TokenStorage,
): AuthSession {
  const publicApi = createApiClient(sendRequest);
  const expiryListeners = new Set<() => void>();
  // Replaced at each sign-in and sign-out, so that a late refresh can detect both.
  let currentCredentials: Credentials | null = null;
  let unrevokedSession: { refreshToken?: string } | null = null;

  async function revokeEndedSession(): Promise<void> {
    // After a new sign-in, a browser's request would carry the new session's cookie.
    if (!unrevokedSession || currentCredentials) {
      return;
    }
    try {
      await publicApi.post('/auth/logout', { body: unrevokedSession });
      unrevokedSession = null;
    } catch {
      // Sign-out works offline. A token that is never revoked expires on the server.
    }
  }

  async function rotateTokens(credentials: Credentials): Promise<void> {
    try {
      const refreshToken =
        credentials.refreshToken ?? (await tokenStorage.getRefreshToken());
      const tokens = await publicApi.post('/auth/refresh', {
        body: { refreshToken },
      });
      Object.assign(credentials, tokens);
      if (credentials === currentCredentials) {
        await saveTokens(tokens);
      }
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_refresh_token')) {
        throw error;
      }
      if (credentials === currentCredentials) {
        currentCredentials = null;
        expiryListeners.forEach(listener => listener());
      }
      throw createExpiryError();
    }
  }

  /** Concurrent callers share one request. */
  function refreshTokens(credentials: Credentials): Promise<void> {
    credentials.pendingRefresh ??= rotateTokens(credentials).finally(() => {
      credentials.pendingRefresh = undefined;
    });
    return credentials.pendingRefresh;
  }

  async function saveTokens(
    { refreshToken }: SessionTokens,
    rememberMe?: boolean,
  ): Promise<void> {
    try {
      await tokenStorage.saveSession({ refreshToken, rememberMe });
    } catch (error) {
      // The tokens in memory keep a running exam uploading.
      console.warn('Could not store the refresh token', error);
    }
  }

  async function sendAuthorized(
    request: ApiRequest,
    studentId: string | undefined,
  ): Promise<unknown> {
    const credentials = currentCredentials;
    if (!credentials) {
      throw createExpiryError();
    }
    const sendWithToken = (): Promise<unknown> =>
      sendRequest({
        ...request,
        headers: {
          ...request.headers,
          Authorization: `Bearer ${credentials.accessToken}`,
          'X-Student-Id': studentId,
        },
      });

    if (!credentials.accessToken) {
      await refreshTokens(credentials);
    }
    const sentToken = credentials.accessToken;
    try {
      return await sendWithToken();
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) {
        throw error;
      }
      if (credentials.accessToken === sentToken) {
        await refreshTokens(credentials);
      }
      return sendWithToken();
    }
  }

  return {
    createApi: studentId =>
      createApiClient(request =>
        PUBLIC_PATH.test(request.url)
          ? sendRequest(request)
          : sendAuthorized(request, studentId),
      ),

    async startSession({ accessToken, refreshToken }, rememberMe) {
      currentCredentials = { accessToken, refreshToken };
      await saveTokens({ accessToken, refreshToken }, rememberMe);
    },

    resumeSession() {
      currentCredentials = {};
    },

    async endSession() {
      const credentials = currentCredentials;
      currentCredentials = null;
      const refreshToken =
        credentials?.refreshToken ?? (await tokenStorage.getRefreshToken());
      await tokenStorage.clearSession();
      unrevokedSession = { refreshToken };
      revokeEndedSession();
    },

    revokeEndedSession,

    subscribeToExpiry(listener) {
      expiryListeners.add(listener);
    },
  };
}

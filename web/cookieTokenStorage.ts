import { API_PATH_PREFIX } from '../src/platform/httpClient';
import type { TokenStorage } from '../src/platform/TokenStorage';

const MARKER_NAME = 'padak_signed_in';
const MARKER_COOKIE = `${MARKER_NAME}=1`;
const COOKIE_ATTRIBUTES = 'Path=/; SameSite=Strict';
const SESSION_ID_COOKIE = 'padak_session_id';

/**
 * The server sets the refresh token as an HttpOnly cookie. A marker with the same
 * lifetime tells the app at start-up, offline too, whether the sign-in still lasts.
 */
export const cookieTokenStorage: TokenStorage = {
  usesCookie: true,

  hasSession: async () =>
    localStorage.getItem(MARKER_NAME) !== null ||
    document.cookie.split('; ').includes(MARKER_COOKIE),

  getRefreshToken: async () => undefined,

  async saveSession({ rememberMe }) {
    document.cookie = `${MARKER_COOKIE}; ${COOKIE_ATTRIBUTES}`;
    if (rememberMe === true) {
      localStorage.setItem(MARKER_NAME, '1');
    } else if (rememberMe === false) {
      localStorage.removeItem(MARKER_NAME);
    }
  },

  async clearSession() {
    // The HttpOnly cookie outlasts an offline sign-out, but the server refuses it without this one.
    document.cookie = `${SESSION_ID_COOKIE}=; Max-Age=0; Path=${API_PATH_PREFIX}/auth`;
    document.cookie = `${MARKER_NAME}=; Max-Age=0; ${COOKIE_ATTRIBUTES}`;
    localStorage.removeItem(MARKER_NAME);
  },
};

/** Holds the refresh token. In a browser it is an HttpOnly cookie, which the app cannot read. */
export interface TokenStorage {
  usesCookie: boolean;
  /** False after `clearSession`, and after a browser without `rememberMe` was closed. */
  hasSession(): Promise<boolean>;
  getRefreshToken(): Promise<string | undefined>;
  /** An omitted `rememberMe` keeps the current lifetime. */
  saveSession(session: {
    refreshToken?: string;
    rememberMe?: boolean;
  }): Promise<void>;
  clearSession(): Promise<void>;
}

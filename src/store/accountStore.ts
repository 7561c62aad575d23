import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../platform/Services';
import type { Schemas } from '../services/api';
import type { AuthSession, SessionTokens } from '../services/api/authSession';
import { retryRequest } from '../services/api/retry';
import { eraseAccountData } from '../services/storage/localData';
import type { RecordStorage } from '../services/storage/recordStorage';

const ACCOUNT_KEY = 'account';

type Account = Schemas['Account'];

interface StoredAccount {
  account: Account;
  activeStudentId?: string;
}

interface SessionOptions {
  deviceId: string;
  useCookie: boolean;
  rememberMe: boolean;
}

export interface AccountState {
  /** Null while signed out. */
  account: Account | null;
  activeStudent: Schemas['Student'] | null;
  /** The server refused the refresh token. Local data stays until a sign-in or sign-out. */
  isSessionExpired: boolean;
  /** Reads the stored account at start-up, without the network. */
  restoreAccount(): Promise<void>;
  /** The fields that every request which issues tokens must carry. */
  getSessionOptions(rememberMe?: boolean): SessionOptions;
  signIn(credentials: {
    identifier: string;
    password: string;
    rememberMe?: boolean;
  }): Promise<void>;
  startSession(
    tokens: SessionTokens & { account: Account },
    rememberMe?: boolean,
  ): Promise<void>;
  setAccount(account: Account): void;
  reloadAccount(): Promise<void>;
  selectStudent(studentId: string): void;
  signOut(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

interface AccountDependencies {
  services: Services;
  authSession: AuthSession;
  records: RecordStorage;
  deviceId: string;
}

export function createAccountStore({
  services: { tokenStorage, fileStorage, fileSharer, connectivity },
  authSession,
  records,
  deviceId,
}: AccountDependencies): AccountStore {
  const api = authSession.createApi();

  return createStore<AccountState>((set, get) => {
    function saveAccount(account: Account, studentId?: string): void {
      const activeStudent =
        account.students.find(({ id }) => id === studentId) ??
        account.students[0] ??
        null;
      records.writeRecord(ACCOUNT_KEY, {
        account,
        activeStudentId: activeStudent?.id,
      } satisfies StoredAccount);
      set({ account, activeStudent });
    }

    async function clearAccount(): Promise<void> {
      set({ account: null, activeStudent: null, isSessionExpired: false });
      await eraseAccountData(records, fileStorage);
      await fileSharer.removeSharedFiles();
    }

    /** A browser's tabs share the cookie and the stored account, but not their state in memory. */
    async function hasOtherTabEndedSession(): Promise<boolean> {
      const stored = await records.readRecord<StoredAccount>(ACCOUNT_KEY);
      return (
        (stored !== undefined && stored.account.id !== get().account?.id) ||
        !(await tokenStorage.hasSession())
      );
    }

    return {
      account: null,
      activeStudent: null,
      isSessionExpired: false,

      async restoreAccount() {
        const stored = await records.readRecord<StoredAccount>(ACCOUNT_KEY);
        if (stored && (await tokenStorage.hasSession())) {
          authSession.resumeSession();
          saveAccount(stored.account, stored.activeStudentId);
          set({ isSessionExpired: false });
        } else {
          await clearAccount();
        }
      },

      getSessionOptions: (rememberMe = false) => ({
        deviceId,
        useCookie: tokenStorage.usesCookie,
        rememberMe,
      }),

      async signIn({ identifier, password, rememberMe }) {
        const body = {
          identifier,
          password,
          ...get().getSessionOptions(rememberMe),
        };
        const tokens = await retryRequest(
          () => api.post('/auth/login', { body }),
          connectivity.isOnline,
        );
        await get().startSession(tokens, rememberMe);
      },

      async startSession(tokens, rememberMe = false) {
        const previousAccount = get().account;
        if (previousAccount && previousAccount.id !== tokens.account.id) {
          await clearAccount();
        }
        await authSession.startSession(tokens, rememberMe);
        saveAccount(tokens.account, get().activeStudent?.id);
        set({ isSessionExpired: false });
      },

      setAccount(account) {
        // A reply may arrive after its account signed out.
        if (account.id === get().account?.id) {
          saveAccount(account, get().activeStudent?.id);
        }
      },

      async reloadAccount() {
        if (tokenStorage.usesCookie && (await hasOtherTabEndedSession())) {
          return get().restoreAccount();
        }
        get().setAccount(await api.get('/account'));
      },

      selectStudent(studentId) {
        const { account } = get();
        if (account?.students.some(({ id }) => id === studentId)) {
          saveAccount(account, studentId);
        }
      },

      async signOut() {
        await Promise.all([authSession.endSession(), clearAccount()]);
      },
    };
  });
}

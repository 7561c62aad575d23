import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import type { Services } from '../platform/Services';
import { createTransport } from '../services/api/apiClient';
import {
  createAuthSession,
  type AuthSession,
} from '../services/api/authSession';
import { createAttemptLoader } from '../services/attempts/attemptLoader';
import { createAttemptStorage } from '../services/attempts/attemptStorage';
import {
  createPaperImages,
  type PaperImages,
} from '../services/papers/paperImages';
import { createQueryClient } from '../services/query/queryClient';
import { createServerClock, type ServerClock } from '../services/serverClock';
import { loadDeviceId } from '../services/storage/localData';
import {
  createRecordStorage,
  type RecordStorage,
} from '../services/storage/recordStorage';
import {
  createUploadQueue,
  type UploadQueue,
} from '../services/sync/uploadQueue';
import { createUploadSender } from '../services/sync/uploadSender';
import {
  createAccountStore,
  type AccountState,
  type AccountStore,
} from './accountStore';
import { createAttemptStore, type AttemptStore } from './attemptStore';

interface RuntimeParts {
  services: Services;
  deviceId: string;
  records: RecordStorage;
  authSession: AuthSession;
  clock: ServerClock;
  queryClient: QueryClient;
  paperImages: PaperImages;
  uploadQueue: UploadQueue;
  accountStore: AccountStore;
  attemptStore: AttemptStore;
}

/** The stores and services of one run of the app. It has no dependency on React. */
export interface Runtime extends RuntimeParts {
  dispose(): void;
}

async function createParts(services: Services): Promise<RuntimeParts> {
  const { httpClient, tokenStorage, fileStorage, connectivity } = services;
  const records = createRecordStorage(services.keyValueStorage);
  const deviceId = await loadDeviceId(records);
  const device = { deviceId, deviceModel: services.device.model };

  const authSession = createAuthSession(
    createTransport(httpClient),
    tokenStorage,
  );
  const clock = createServerClock(
    authSession.createApi(),
    services.deviceClock,
    records,
  );
  const accountStore = createAccountStore({
    services,
    authSession,
    records,
    deviceId,
  });
  const queryClient = createQueryClient(
    services,
    () => accountStore.getState().activeStudent?.id,
  );
  const paperImages = createPaperImages(fileStorage, authSession.createApi);
  const attemptStorage = createAttemptStorage(records, fileStorage);
  const shared = { authSession, attemptStorage, queryClient, clock, device };

  const sender = createUploadSender({ ...shared, fileStorage });
  const uploadQueue = createUploadQueue(records, sender, clock);
  const loader = createAttemptLoader({ ...shared, uploadQueue, connectivity });
  const parts = { services, deviceId, clock, paperImages, uploadQueue };
  const attemptStore = createAttemptStore({ ...parts, loader, attemptStorage });

  return {
    ...parts,
    records,
    authSession,
    queryClient,
    accountStore,
    attemptStore,
  };
}

function listAuthorizedStudents({
  account,
  isSessionExpired,
}: AccountState): string[] {
  return account && !isSessionExpired
    ? account.students.map(({ id }) => id)
    : [];
}

/** Catches up with the server at start-up, on reconnecting and on returning to the app. */
function synchronizeAccount({ accountStore, uploadQueue }: RuntimeParts): void {
  const state = accountStore.getState();
  uploadQueue.setAuthorizedStudents(listAuthorizedStudents(state));
  if (state.account) {
    // The stored account serves until a reload succeeds.
    state.reloadAccount().catch(() => {});
  }
}

function subscribeToAccount({
  accountStore,
  attemptStore,
  queryClient,
  uploadQueue,
}: RuntimeParts): () => void {
  return accountStore.subscribe((state, previous) => {
    uploadQueue.setAuthorizedStudents(listAuthorizedStudents(state));
    if (
      state.account?.id !== previous.account?.id ||
      state.activeStudent?.id !== previous.activeStudent?.id
    ) {
      queryClient.getQueryCache().clear();
      attemptStore.getState().switchStudent(state.activeStudent?.id);
    } else if (previous.isSessionExpired && !state.isSessionExpired) {
      queryClient.invalidateQueries();
    }
  });
}

/** Resolves once local state is restored, without waiting for the network. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const parts = await createParts(services);
  const { accountStore, attemptStore, authSession, clock, uploadQueue } = parts;

  authSession.subscribeToExpiry(() =>
    accountStore.setState({ isSessionExpired: true }),
  );
  await clock.restoreTime();
  await uploadQueue.loadUploads();
  await accountStore.getState().restoreAccount();
  await attemptStore
    .getState()
    .switchStudent(accountStore.getState().activeStudent?.id);

  const subscriptions = [
    subscribeToAccount(parts),
    services.connectivity.subscribe(isOnline => {
      onlineManager.setOnline(isOnline);
      if (isOnline) {
        clock.synchronizeTime();
        authSession.revokeEndedSession();
        synchronizeAccount(parts);
      }
    }),
    services.appState.subscribe(isForeground => {
      focusManager.setFocused(isForeground);
      clock.setForeground(isForeground);
      if (isForeground) {
        synchronizeAccount(parts);
      } else {
        // The system may suspend or kill the app before a batch delay ends.
        uploadQueue.sendPendingUploads();
      }
    }),
  ];
  onlineManager.setOnline(services.connectivity.isOnline());
  focusManager.setFocused(true);
  synchronizeAccount(parts);

  return {
    ...parts,
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      attemptStore.getState().switchStudent(undefined);
      uploadQueue.dispose();
      parts.records.dispose();
      parts.queryClient.clear();
    },
  };
}

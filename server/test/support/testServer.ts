import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addYears } from 'date-fns';
import {
  createFakeGateways,
  type SentMessage,
} from '../../dev/fakeGateways.ts';
import { createFixtures, type Fixtures } from '../../dev/fixtures.ts';
import {
  createSettableClock,
  type SettableClock,
} from '../../dev/settableClock.ts';
import { createDevApp } from '../../dev/devApp.ts';
import { configSchema, parseConfig } from '../../src/config.ts';
import {
  connectDatabase,
  definePreparedQuery,
  type Database,
} from '../../src/db/database.ts';
import type { StaffRole } from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createDiskStorage } from '../../src/gateways/fileStorage.ts';
import { startHttpServer } from '../../src/http/listen.ts';
import { runJobsOnce } from '../../src/jobs/worker.ts';
import { createLogger } from '../../src/logger.ts';
import { signAccessToken } from '../../src/modules/auth/accessToken.ts';
import { createAccountSession } from '../../src/modules/auth/accountSessions.ts';
import { createPasswordHasher } from '../../src/modules/auth/passwordHasher.ts';
import {
  createStaffSession,
  STAFF_SESSION_COOKIE,
} from '../../src/modules/staff/staffSession.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { createTestDatabase } from './testDatabase.ts';

// The servers of one process share its threads. At a low priority, a sign-in would wait for the other test workers.
const passwordHasher = createPasswordHasher({ niceIncrement: 0 });

export interface TestServerOptions {
  /** Default: a clock that ticks from the real time. */
  clock?: SettableClock;
  environment?: Record<string, string>;
  /** Replaces the fake gateways or the temporary disk storage. */
  dependencies?: Partial<Dependencies>;
}

export interface TestServer {
  origin: string;
  dependencies: Dependencies;
  clock: SettableClock;
  fixtures: Fixtures;
  sentMessages: SentMessage[];
  anonymousClient: ApiClient;
  /** A client whose credentials stay valid however far a test advances the clock. */
  signInStudent(student: { id: string; accountId: string }): Promise<ApiClient>;
  signInNewStudent(
    values?: Parameters<Fixtures['createStudent']>[0],
  ): Promise<ApiClient>;
  signInStaff(role?: StaffRole): Promise<ApiClient>;
  runJobs(): Promise<void>;
  deleteAllRows(): Promise<void>;
  close(): Promise<void>;
}

/** One statement, so that foreign keys are checked only after every table is empty. */
async function buildDeleteAllSql({ $client }: Database): Promise<string> {
  const { rows } = await $client.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname = 'public' or tablename = '_private_jobs'`,
  );
  const deletions = rows.map(
    ({ name }, index) => `deletion_${index} as (delete from ${name})`,
  );
  return `with ${deletions.join(', ')} select`;
}

/** The real app on a loopback port, with a database and a storage directory of its own. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'padak-test-'));
  const config = parseConfig(configSchema, {
    DATABASE_URL: testDatabase.url,
    PUBLIC_URL: 'http://localhost',
    TOKEN_SECRET: 'test-secret-of-at-least-32-characters',
    STORAGE_DIRECTORY: storageDirectory,
    LOG_LEVEL: 'error',
    ...options.environment,
  });
  const logger = createLogger(config.LOG_LEVEL);
  const clock = options.clock ?? createSettableClock(Date.now);
  const database = connectDatabase(config.DATABASE_URL, logger);
  const sentMessages: SentMessage[] = [];
  const dependencies: Dependencies = {
    config,
    clock,
    logger,
    database,
    fileStorage: createDiskStorage(storageDirectory),
    passwordHasher,
    ...createFakeGateways(message => sentMessages.push(message)),
    ...options.dependencies,
  };
  const httpServer = await startHttpServer(
    createDevApp(dependencies, { clock, sentMessages }),
    '127.0.0.1',
    0,
  );
  const origin = `http://127.0.0.1:${httpServer.port}`;
  config.PUBLIC_URL = options.environment?.PUBLIC_URL ?? origin;
  const fixtures = createFixtures(dependencies);
  const deleteAllRows = definePreparedQuery<[]>(
    'delete_all_rows',
    await buildDeleteAllSql(database),
  );

  const server: TestServer = {
    origin,
    dependencies,
    clock,
    fixtures,
    sentMessages,
    anonymousClient: createApiClient(origin),
    async signInStudent(student) {
      const signedInAt = addYears(clock.getNow(), 5);
      const session = await createAccountSession(
        database,
        { accountId: student.accountId, isPersistent: true },
        signedInAt,
      );
      const accessToken = signAccessToken(
        config.TOKEN_SECRET,
        session,
        signedInAt,
      );
      return createApiClient(origin, {
        Authorization: `Bearer ${accessToken}`,
        'X-Student-Id': student.id,
      });
    },
    signInNewStudent: async values =>
      server.signInStudent(await fixtures.createStudent(values)),
    async signInStaff(role = 'administrator') {
      const staff = await fixtures.createStaff({ role });
      const sessionToken = await createStaffSession(
        database,
        staff.id,
        addYears(clock.getNow(), 5),
      );
      return createApiClient(origin, {
        Cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}`,
      });
    },
    runJobs: () => runJobsOnce(dependencies),
    async deleteAllRows() {
      await deleteAllRows(database);
    },
    async close() {
      await httpServer.close();
      await database.$client.end();
      await testDatabase.drop();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
  return server;
}

import { afterAll, beforeEach } from 'vitest';
import { createSettableClock } from '../../dev/settableClock.ts';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer.ts';

/** Starts a server for one test file. Each test begins with empty tables and a stopped clock at 2027-01-17T04:30:00Z. */
export async function setUpServer(
  options: Omit<TestServerOptions, 'clock'> = {},
): Promise<TestServer> {
  const server = await startTestServer({
    ...options,
    clock: createSettableClock(() => 0),
  });
  beforeEach(async () => {
    server.clock.setTime('2027-01-17T04:30:00Z');
    server.sentMessages.length = 0;
    await server.deleteAllRows();
  });
  afterAll(() => server.close());
  return server;
}

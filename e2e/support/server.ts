import path from 'node:path';
import {
  startTestServer,
  type TestServer,
} from '../../server/test/support/testServer.ts';
import { OUTPUT_DIRECTORY } from './buildApps.ts';

/** The real app with both production builds on one origin. */
export function startServer(): Promise<TestServer> {
  return startTestServer({
    environment: {
      WEB_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'web'),
      ADMIN_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'admin'),
    },
  });
}

import { once } from 'node:events';
import { runEntry } from '../../src/cli/runEntry.ts';
import { startTestServer } from './testServer.ts';

// For the app's tests, which run in another process: prints the server's origin, and stops when standard input closes.
await runEntry(async () => {
  const server = await startTestServer();
  console.log(server.origin);
  await once(process.stdin.resume(), 'end');
  await server.close();
});

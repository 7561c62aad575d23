// The app's Jest tests fork this file and control a test server through its IPC channel.
import { createSettableClock } from '../../dev/settableClock.ts';
import { runEntry } from '../../src/cli/runEntry.ts';
import { startTestServer } from './testServer.ts';

interface Call {
  callId: number;
  name: string;
  argumentsJson: string;
}

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

function parseArguments(json: string): never[] {
  return JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' && ISO_INSTANT.test(value)
      ? new Date(value)
      : value,
  );
}

await runEntry(async () => {
  const server = await startTestServer({ clock: createSettableClock(() => 0) });
  const procedures: Record<string, (...values: never[]) => unknown> = {
    ...server.fixtures,
    setTime: server.clock.setTime,
    runJobs: server.runJobs,
    deleteAllRows: server.deleteAllRows,
    listSentMessages: () => server.sentMessages,
    async postAsAdministrator(path: string, body: object) {
      const client = await server.signInStaff();
      return (await client.post(path, body)).status;
    },
  };

  process.on('message', async ({ callId, name, argumentsJson }: Call) => {
    try {
      const procedure = procedures[name];
      if (!procedure) {
        throw new Error(`the server process has no procedure ${name}`);
      }
      const result = await procedure(...parseArguments(argumentsJson));
      process.send?.({ callId, result });
    } catch (error) {
      process.send?.({ callId, error: String(error) });
    }
  });
  // Also fires when the parent is killed, so the database is always dropped.
  process.on('disconnect', () => server.close().finally(() => process.exit()));
  process.send?.({ callId: 0, result: server.origin });
});

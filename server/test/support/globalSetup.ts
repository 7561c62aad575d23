import { runOnMaintenanceDatabase } from '../../dev/databaseSetup.ts';
import { runEntry } from '../../src/cli/runEntry.ts';

/** Ends the run with one message, in place of a failure per test, when PostgreSQL refuses the connection. */
export default function checkDatabaseConnection(): Promise<void> {
  return runEntry(() =>
    runOnMaintenanceDatabase(client => client.query('select 1')),
  );
}

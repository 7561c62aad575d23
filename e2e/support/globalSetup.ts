import checkDatabaseConnection from '../../server/test/support/globalSetup.ts';
import { buildApps } from './buildApps.ts';

export default async function setUpTestRun(): Promise<void> {
  await checkDatabaseConnection();
  await buildApps();
}

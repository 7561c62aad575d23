import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const APP_NAMES = ['web', 'admin'];

/** Holds the builds and the test results. Concurrent runs each need their own. */
export const OUTPUT_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.E2E_OUTPUT_DIRECTORY ?? 'build/e2e',
);

async function buildApp(appName: string): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, appName);
  await promisify(exec)(
    `npx vite build ${appName} --outDir "${outputDirectory}" --emptyOutDir`,
    { cwd: ROOT_DIRECTORY },
  );
}

/** Makes the production builds. E2E_BUILD=web or admin makes one, and E2E_BUILD=none reuses both. */
export async function buildApps(): Promise<void> {
  const { E2E_BUILD } = process.env;
  const appNames = APP_NAMES.filter(
    appName => !E2E_BUILD || E2E_BUILD === appName,
  );
  await Promise.all(appNames.map(buildApp));
}

import { StartupError } from '../config.ts';

/** Runs an entry point. A StartupError ends the process with its message alone, without a stack trace. */
export async function runEntry(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
